import { existsSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { hasPostgres, startPostgres } from '../../../scripts/services/postgres';
import { newPlace, outcome, signUp } from '../support';
import { chatUntilCut, wholeHistory } from '../support/chatter';
import { hereabouts, testFolder } from '../support/process';

async function busyServer(database: string) {
  const env: Record<string, string> = { MESSAGE_RATE_LIMIT: '1000000' };
  if (database === 'PostgreSQL') {
    const postgres = await startPostgres({ durable: true });
    onTestFinished(postgres.stop);
    env.DATABASE_URL = postgres.url;
  }
  const folder = testFolder();
  const first = hereabouts(folder, env);
  let url = await first.serving();
  const at = newPlace();
  const people = await Promise.all([1, 2, 3].map(() => signUp(() => url, { at })));
  const room = await people[0].createRoom();
  await Promise.all(people.map((person) => person.join(room)));
  const locked = await people[0].createRoom({ password: 'secret' });
  for (let tries = 0; tries < 5; tries++) await outcome(people[1].join(locked, { password: 'nope' }));

  const chat = chatUntilCut(people, room);
  await expect.poll(() => chat.acknowledged.length, { timeout: 60_000 }).toBeGreaterThan(100);
  return {
    first,
    people,
    room,
    locked,
    chat,
    restart: async () => void (url = await hereabouts(folder, env).serving()),
  };
}

describe.each(hasPostgres() ? ['the embedded database', 'PostgreSQL'] : ['the embedded database'])(
  'on %s',
  (database) => {
    test('kill -9 under load loses nothing acknowledged, doubles nothing resent, and keeps tokens and lock-outs', async () => {
      const { first, people, room, locked, chat, restart } = await busyServer(database);
      const { accessToken } = people[0].tokens;
      await first.stop('SIGKILL');
      await chat.ended;
      await restart();

      expect(await wholeHistory(people[0], room)).toEqual(expect.arrayContaining(chat.acknowledged));
      await Promise.all(people.map((person) => person.ping()));
      for (const { person, body } of chat.unsure) await person.send(room, body, body);
      const bodies = (await wholeHistory(people[0], room)).map((message) => message.body);
      expect([bodies.length, new Set(bodies).size]).toEqual([chat.sent(), chat.sent()]);
      expect(people[0].tokens.accessToken).toBe(accessToken);
      expect(await outcome(people[1].join(locked, { password: 'secret' }))).toBe('locked');
    });

    test('SIGTERM answers every send that it commits, and lets clients reconnect', async () => {
      const { first, people, room, chat, restart } = await busyServer(database);
      const { closed } = await people[0].socket();
      expect((await first.stop('SIGTERM')).status).toBe(0);
      await chat.ended;
      expect(await closed).toBe('transport close');
      await restart();
      expect(await wholeHistory(people[0], room)).toEqual(chat.acknowledged.toSorted((a, b) => a.seq - b.seq));
    });
  },
);

test('a kill during the first start leaves a folder that opens', async () => {
  const folder = testFolder();
  const first = hereabouts(folder);
  await expect
    .poll(() => existsSync(path.join(folder, '.hereabouts/database.new')), { interval: 2, timeout: 60_000 })
    .toBe(true);
  await first.stop('SIGKILL');
  expect((await fetch(`${await hereabouts(folder).serving()}/health`)).status).toBe(200);
});
