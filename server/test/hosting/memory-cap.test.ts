import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';
import { LIMITS, ROUTES } from '@hereabouts/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { newPlace, refusal, signUp } from '../support';
import { hereabouts, testFolder } from '../support/process';

/** A small file whose header claims 900 megapixels. */
async function vastPicture() {
  const png = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  for (const offset of [16, 20]) png.writeUInt32BE(30_000, offset);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

test('on a small heap, whatever is oversize is refused and the server goes on serving', async () => {
  const url = await hereabouts(testFolder(), { NODE_OPTIONS: '--max-old-space-size=128' }).serving();
  const ana = await signUp(() => url, { at: newPlace() });
  const room = await ana.createRoom();

  /** The body is never ended, and holds nothing past the byte that is refused: unread data would reset the connection. */
  async function begin({ method, path }, bytes: number, declared = {}) {
    const headers = { authorization: `Bearer ${ana.tokens.accessToken}`, 'content-type': 'application/json' };
    const upload = request(url + path, { method, headers: { ...headers, ...declared }, agent: false });
    upload.on('error', () => {}).flushHeaders();
    upload.write(Buffer.alloc(bytes, ' '));
    const [response] = await once(upload, 'response');
    return [response.statusCode, (await json(response)).error.code];
  }
  for (const [route, limit] of [
    [ROUTES.createRoom, LIMITS.jsonBytes],
    [ROUTES.setAvatar, LIMITS.avatar.bytes],
  ] as const) {
    expect(await begin(route, 0, { 'content-length': 2 ** 30 })).toEqual([413, 'too_large']);
    expect(await begin(route, limit + 1)).toEqual([413, 'too_large']);
  }

  expect(await refusal(ana.call('setAvatar', { body: await vastPicture() }))).toMatchObject({
    code: 'too_large',
    problems: { image: 'too_many_pixels' },
  });

  const { socket } = await ana.socket();
  const closed = new Promise((resolve) => socket.on('disconnect', (_reason, details) => resolve(details)));
  socket.emit('message:send', { roomId: room.id, body: 'x'.repeat(2 ** 20) });
  // WebSocket's code for a message that is too big.
  expect(await closed).toHaveProperty('context.code', 1009);

  expect((await ana.send(room, 'Still here')).body).toBe('Still here');
});
