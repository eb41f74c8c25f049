import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { expect, test } from 'vitest';
import { startTestServer } from '../support';

test('closing answers a request under way, ends its connection, and cuts off one that has stalled', async () => {
  const server = await startTestServer();
  async function begin() {
    const headers = { 'content-type': 'application/json' };
    const post = request(`${server.url}/auth/code`, { method: 'POST', headers, agent: new Agent({ keepAlive: true }) });
    post.write('{"phone":');
    await once(server.http.server, 'request');
    return post;
  }
  const [underWay, stalled] = [await begin(), await begin()];
  const cutOff = once(stalled, 'error');

  const closed = server.close();
  await expect.poll(() => server.http.server.listening).toBe(false);
  const [answer] = await once(underWay.end('""}'), 'response');
  expect([answer.resume().statusCode, answer.headers.connection]).toEqual([400, 'close']);
  await closed;
  expect(await cutOff).toMatchObject([{ code: 'ECONNRESET' }]);
});
