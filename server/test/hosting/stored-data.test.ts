import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createTestClock, httpClient, outcome, refusal, startTestServer } from '../support';
import { hereabouts, testFolder } from '../support/process';
import { embeddedFormat, FIXTURES_FOLDER, migrationChecksums } from '../support/release';

test.each(readdirSync(FIXTURES_FOLDER))('what release %s stored opens whole', async (version) => {
  const release = JSON.parse(readFileSync(path.join(FIXTURES_FOLDER, version, 'release.json'), 'utf8'));
  expect(migrationChecksums(), 'a released migration was edited').toMatchObject(release.migrations);

  const env = { DATA_DIR: testFolder() };
  const restore = hereabouts(testFolder(), env, 'restore', path.join(FIXTURES_FOLDER, version, 'database.gz'));
  expect(await restore.ended).toMatchObject({ status: 0 });
  expect(embeddedFormat(env.DATA_DIR), "this PGlite cannot open that release's folders").toBe(release.embeddedFormat);

  const clock = createTestClock();
  clock.freeze(release.savedAt);
  const server = await startTestServer({ env, clock });
  onTestFinished(server.close);
  const { accessToken } = await server.call('refresh', { body: { refreshToken: release.refreshToken } });
  const ana = httpClient(
    () => server.url,
    () => accessToken,
  );
  const returning = (last: number) => server.signUp({ phone: `+1201555010${last}`, at: { lat: 51.5, lng: -0.125 } });
  const [ben, cleo, dev, gone] = await Promise.all([1, 2, 3, 4].map(returning));

  const me = await ana('me');
  expect(me).toMatchObject({ username: 'ana', points: 11, weeklyPoints: 11, title: 'World Champion', adult: true });
  expect((await fetch(server.url + me.avatarUrl)).headers.get('content-type')).toBe('image/webp');
  expect((await ana('achievements')).achievements).toContainEqual(
    expect.objectContaining({ name: 'First Room', earnedAt: expect.any(String) }),
  );
  expect((await ben.call('leaderboard')).me).toMatchObject({ rank: 2, points: 6 });

  const [room] = await dev.nearby();
  expect(room).toMatchObject({
    name: 'Café "Zoë"',
    description: 'Two\nlines',
    venue: 'Hall',
    memberCount: 3,
    creator: { avatarUrl: me.avatarUrl },
  });
  const texts = ({ messages }) =>
    messages.filter(({ kind }) => kind === 'text').map(({ author, body }) => `${author.username}: ${body}`);
  const said = ['ana: Tab\tand \\ and 😀', 'Ben: oh ****', 'deleted user: Bye'];
  expect([texts(await ana('messages', { params: room })), texts(await cleo.history(room))]).toEqual([
    said,
    [said[0], said[2]],
  ]);
  expect((await cleo.room(room)).myRole).toBe('guest');
  expect([await outcome(ben.send(room, 'Hi')), await outcome(gone.join(room))]).toEqual(['muted', 'banned']);
  expect((await refusal(dev.join(room, { password: 'wrong' }))).triesLeft).toBe(3);
  expect((await dev.join(room, { password: 'secret' })).myRole).toBe('member');

  expect((await ben.call('noticePrefs')).joinLeave).toBe(true);
  expect((await ben.call('inbox')).entries.map(({ kind }) => kind)).toContain('muted');
  expect(await server.sql`select note as text from reports union all select message from support_requests`).toEqual([
    { text: 'Rude' },
    { text: 'What is the password?' },
  ]);
});
