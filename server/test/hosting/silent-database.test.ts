import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { hasPostgres, startPostgres } from '../../../scripts/services/postgres';
import { outcome, startTestServer } from '../support';
import { roomScene } from '../support/suite';

test.skipIf(!hasPostgres())('connections that go silent give unavailable, and are replaced', async () => {
  const postgres = await startPostgres();
  const links: Socket[] = [];
  const relay = createServer((near) => {
    const far = connect(postgres.port, '127.0.0.1');
    for (const link of [near, far]) links.push(link.on('error', () => {}));
    near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const DATABASE_URL = postgres.url.replace(String(postgres.port), String((relay.address() as AddressInfo).port));
  const server = await startTestServer({ env: { DATABASE_URL } });
  onTestFinished(async () => {
    links.forEach((link) => link.destroy());
    await server.close();
    relay.close();
    await postgres.stop();
  });
  const { room, member } = await roomScene(server);
  await member.socket();

  for (const link of links) link.unpipe();
  // As many at once as the pool has connections, so that every silent one is found.
  const checks = await Promise.all(Array.from({ length: 10 }, () => fetch(`${server.url}/health`)));
  expect(checks.map((response) => response.status)).toContain(503);
  expect(await outcome(member.send(room, 'Found'))).toBe('ok');
});
