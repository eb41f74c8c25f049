import { crc32 } from 'node:zlib';
import { DAY } from '@hereabouts/contract';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { restoreUser, suspendUser } from '../src/features/account/suspension';
import { outcome, refusal } from './support';
import { databaseText } from './support/database-text';
import { roomScene, suiteServer } from './support/suite';

const server = suiteServer();
const picture = (width: number, height: number, background = 'teal') =>
  sharp({ create: { width, height, channels: 4, background } });
const download = async (path: string | null) => Buffer.from(await (await fetch(server.url + path)).arrayBuffer());

describe('an avatar', () => {
  test('from a 12-megapixel photo is a small upright square with no metadata', async () => {
    const ana = await server.signUp();
    const leftHalf = { input: await picture(2000, 3000, 'red').png().toBuffer(), left: 0, top: 0 };
    const photo = await picture(4000, 3000, 'blue')
      .composite([leftHalf])
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
      .jpeg()
      .toBuffer();
    expect((await sharp(photo).metadata()).exif).toBeDefined();
    const avatar = await download((await ana.call('setAvatar', { body: photo })).avatarUrl);
    const { width, height, exif, xmp } = await sharp(avatar).metadata();
    expect([width, height, exif, xmp]).toEqual([256, 256, undefined, undefined]);
    const [red, , blue] = await sharp(avatar).extract({ left: 250, top: 5, width: 1, height: 1 }).raw().toBuffer();
    expect(red).toBeGreaterThan(blue + 200);
  });

  test('that is transparent is laid on white', async () => {
    const body = await picture(40, 20, 'transparent').png().toBuffer();
    const { avatarUrl } = await (await server.signUp()).call('setAvatar', { body });
    const { channels } = await sharp(await download(avatarUrl)).stats();
    expect(channels.map(({ min }) => min)).toEqual([255, 255, 255]);
  });

  test('that is no photo, or has too many pixels, is refused with the reason, and the old one stays', async () => {
    const ana = await server.signUp();
    const png = await picture(40, 20, 'transparent').png().toBuffer();
    const { avatarUrl } = await ana.call('setAvatar', { body: png });
    const vast = Buffer.from(png);
    vast.writeUInt32BE(30_000, 16);
    vast.writeUInt32BE(30_000, 20);
    vast.writeUInt32BE(crc32(vast.subarray(12, 29)), 29);
    const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');

    const reasons = [];
    for (const body of [Buffer.from('hello'), Buffer.alloc(0), svg, png.subarray(0, 60), vast]) {
      reasons.push((await refusal(ana.call('setAvatar', { body }))).problems?.image);
    }
    expect(reasons).toEqual(['not_an_image', 'not_an_image', 'not_an_image', 'not_an_image', 'too_many_pixels']);
    expect((await ana.call('me')).avatarUrl).toBe(avatarUrl);

    expect((await ana.call('removeAvatar')).avatarUrl).toBeNull();
    expect((await fetch(server.url + avatarUrl)).status).toBe(404);
  });
});

test("Nearby shows a creator's current avatar, and their rooms keep no copy of it or of the name once they are deleted", async () => {
  const { at, creator } = await roomScene(server);
  const viewer = await server.signUp({ at });
  const listed = async () => (await viewer.call('nearby', { body: at })).rooms.map((room) => room.creator);
  const { id, username, avatarUrl } = await creator.call('setAvatar', { body: await picture(9, 9).png().toBuffer() });
  await creator.createRoom();
  expect(await listed()).toEqual(Array(2).fill({ id, username, avatarUrl }));
  await creator.call('removeAvatar');
  expect(await listed()).toEqual(Array(2).fill({ id, username, avatarUrl: null }));

  await creator.call('setAvatar', { body: await picture(9, 9).png().toBuffer() });
  await creator.call('deleteMe');
  const copies = server.context.db.selectFrom('rooms').select(['creatorName', 'creatorAvatarId']);
  expect(await copies.where('creatorId', '=', id).execute()).toEqual(
    Array(2).fill({ creatorName: null, creatorAvatarId: null }),
  );
});

describe('deletion', () => {
  test('leaves no trace of the number, name, birth year, avatar or position in any table', async () => {
    const { at, room, creator } = await roomScene(server);
    await creator.call('setNoticePrefs', { body: { joinLeave: true } });
    const spot = { lat: at.lat + 0.000_123_456, lng: at.lng + 0.000_654_321 };
    const ana = await server.signUp({ username: 'Vanishing_Ana', birthYear: 1937, at: spot });
    const { avatarUrl } = await ana.call('setAvatar', { body: await picture(9, 9).png().toBuffer() });
    await ana.call('setPushToken', { body: { token: 'device-of-ana' } });
    await ana.call('askSupport', { body: { message: `I am Vanishing_Ana, call ${ana.phone}` } });
    await ana.join(room);
    await ana.send(room, 'Hello');
    await creator.join(await ana.createRoom());
    await creator.call('report', { body: { targetUserId: ana.id, reason: 'spam' } });
    const [socket, watcher] = [await ana.socket(), await creator.socket()];

    const traces = [
      ana.phone.slice(1),
      'Vanishing',
      ',1937,',
      avatarUrl!.split('/').at(-1)!,
      'device-of-ana',
      String(spot.lat).slice(0, 9),
      String(spot.lng).slice(0, 11),
    ];
    const found = async () => {
      const text = JSON.stringify(await databaseText(server));
      return traces.filter((trace) => text.includes(trace));
    };
    expect(await found()).toEqual(traces);
    await ana.call('deleteMe');
    expect(await found()).toEqual([]);
    expect(await server.sql`select 1 from former_accounts where user_id = ${ana.id}`).toEqual([]);

    await socket.closed;
    expect(await outcome(ana.call('me'))).toBe('unauthorized');
    expect((await creator.history(room)).messages.slice(1).map(({ author, body }) => [author.username, body])).toEqual([
      ['deleted user', 'deleted user joined'],
      ['deleted user', 'Hello'],
      ['deleted user', 'deleted user left'],
    ]);
    expect(JSON.stringify([await creator.call('inbox'), await creator.call('myRooms')])).not.toContain('Vanishing');
    await watcher.settle();
    expect(watcher.heard('history:changed')).toContainEqual({ roomId: room.id });
    const again = await server.signUp({ phone: ana.phone, username: 'Vanishing_Ana' });
    expect([again.id === ana.id, (await again.call('me')).points]).toEqual([false, 0]);
  });

  test('does not shake off a ban or a block', async () => {
    const { at, room, creator, member, visitor } = await roomScene(server);
    await creator.call('ban', { params: { id: room.id, userId: member.id } });
    await visitor.call('block', { params: { userId: member.id } });
    const theirs = await visitor.createRoom();
    await member.call('deleteMe');
    await server.sweep();
    const again = await server.signUp({ phone: member.phone, at });
    expect([await outcome(again.join(room)), await outcome(again.join(theirs))]).toEqual(['banned', 'not_found']);
  });

  test('shows nobody what was said behind a block, and that block keeps no hash of the blocked number', async () => {
    const { room, creator, member, visitor } = await roomScene(server);
    await visitor.join(room);
    await member.call('block', { params: { userId: visitor.id } });
    await member.send(room, 'Not for everyone');
    await member.call('deleteMe');
    const sees = async (person) => JSON.stringify(await person.history(room)).includes('Not for everyone');
    expect([await sees(creator), await sees(visitor)]).toEqual([true, false]);

    await visitor.call('deleteMe');
    expect(await server.sql`select 1 from former_accounts where user_id = ${visitor.id}`).toEqual([]);
  });

  test('keeps the hash of a number only while something stands against it, and for 30 days at most', async () => {
    const [blocker, blocked, soon, late] = await Promise.all([1, 2, 3, 4].map(() => server.signUp()));
    await blocker.call('block', { params: { userId: blocked.id } });
    for (const person of [soon, late]) await suspendUser(server.context, person.id);
    for (const person of [blocked, soon, late]) await person.call('deleteMe');
    await blocker.call('unblock', { params: { userId: blocked.id } });
    server.clock.advance(30 * DAY - 1);
    await server.sweep();
    expect(await server.sql`select 1 from former_accounts where user_id = ${blocked.id}`).toEqual([]);
    const statusAfterReturn = async ({ phone }) => (await (await server.signUp({ phone })).call('me')).status;
    expect(await statusAfterReturn(soon)).toBe('suspended');
    server.clock.advance(1);
    expect(await statusAfterReturn(late)).toBe('active');
  });
});

test("suspension cuts sockets, closes the user's rooms, leaves support working, and can be undone", async () => {
  const { room, creator, member } = await roomScene(server);
  const own = await member.createRoom();
  await creator.join(own);
  const socket = await member.socket();
  await suspendUser(server.context, member.id);
  await socket.closed;
  expect([await outcome(member.connect()), await outcome(member.history(room))]).toEqual(['suspended', 'suspended']);
  expect(await creator.room(own)).toMatchObject({ state: 'closed', closeReason: 'operator' });
  expect(await outcome(member.call('askSupport', { body: { message: 'Why?' } }))).toBe('ok');

  await restoreUser(server.context, member.id);
  await member.ping();
  expect(await outcome(member.send(room, 'Back'))).toBe('ok');
});
