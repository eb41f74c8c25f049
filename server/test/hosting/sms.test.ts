import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { Webhook } from 'standardwebhooks';
import { expect, onTestFinished, test } from 'vitest';
import { serverTestCode } from '../../src/features/auth/test-code';
import { newPhone, outcome, refusal, startTestServer, TEST_CODE } from '../support';
import { testFolder } from '../support/process';

test('codes go to the signed webhook, a failed send costs nothing, and the database never goes back to the log', async () => {
  const secret = `whsec_${randomBytes(24).toString('base64')}`;
  const delivered: { phone: string; code: string }[] = [];
  let behaviour = 'deliver';
  const gateway = createServer(async (request, response) => {
    const message = new Webhook(secret).verify(await text(request), request.headers as Record<string, string>);
    if (behaviour === 'deliver') delivered.push(message as never);
    if (behaviour !== 'hang') response.writeHead(behaviour === 'fail' ? 500 : 204).end();
  });
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => gateway.close().closeAllConnections());

  const DATA_DIR = testFolder();
  const SMS_WEBHOOK_URL = `http://127.0.0.1:${(gateway.address() as AddressInfo).port}/sms`;
  const server = await startTestServer({
    env: { DATA_DIR, SMS_WEBHOOK_URL, SMS_WEBHOOK_SECRET: secret, NODE_ENV: 'production' },
  });
  const phone = newPhone();
  const ask = () => server.call('requestCode', { body: { phone } });
  const verify = (code: string) => outcome(server.call('verifyCode', { body: { phone, code } }));

  await ask();
  for (behaviour of ['hang', ...Array(10).fill('fail')]) {
    expect(await refusal(ask())).toMatchObject({
      status: 503,
      code: 'unavailable',
      message: expect.stringMatching(/code could not be sent/),
    });
  }
  expect([await verify(TEST_CODE), await verify(delivered[0].code)]).toEqual(['wrong_code', 'ok']);
  behaviour = 'deliver';
  await ask();
  expect(delivered.map((message) => message.phone)).toEqual([phone, phone]);
  expect(server.logs.join()).not.toContain(phone.slice(1));

  await server.close();
  await expect(startTestServer({ env: { DATA_DIR } })).rejects.toThrow('This database has used a real SMS sender');
});

test('the fixed code is only for a server bound to loopback', () => {
  const codeOn = (host: string) => serverTestCode({ sms: { local: true }, settings: { host } } as never);
  expect(['127.0.0.1', 'localhost', '::1', '0.0.0.0', '::'].map(codeOn)).toEqual([
    TEST_CODE,
    TEST_CODE,
    TEST_CODE,
    null,
    null,
  ]);
});
