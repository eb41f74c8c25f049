import { DAY } from '@hereabouts/contract';
import { beforeEach, expect, test } from 'vitest';
import { ACHIEVEMENTS } from '../../src/features/rewards/catalogue';
import { newPlace, north } from '../support';
import { drawSvgs } from '../support/draw-svg';
import { roomScene, suiteServer } from '../support/suite';

const server = suiteServer({ env: { MESSAGE_RATE_LIMIT: '1000', REQUEST_RATE_LIMIT: '100000' } });

let mondays = 0;
beforeEach(() => server.clock.freeze(new Date(Date.parse('2035-01-01T09:00Z') + mondays++ * 140 * DAY)));

const achievementOf = async (person, id) =>
  (await person.call('achievements')).achievements.find((achievement) => achievement.id === id);

/** Someone who acts through the API, goes to bed when a cap is reached, and counts what they have done. */
async function newPlayer() {
  const at = newPlace();
  const [person, host] = [await server.signUp({ at }), await server.signUp({ at })];
  const done = { rooms: 0, messages: 0, joins: 0, days: 0 };
  let today = { rooms: 0, messages: 0, room: null };

  async function sleep(days = 1) {
    server.clock.advance(days * DAY);
    today = { rooms: 0, messages: 0, room: null };
    await person.ping(at);
  }
  async function create() {
    if (today.rooms === 5) await sleep();
    today.room = await person.createRoom();
    today.rooms++;
    done.rooms++;
  }
  async function say(most) {
    if (today.messages === 100) await sleep();
    if (!today.room) return create();
    const count = Math.min(most, 100 - today.messages);
    await Promise.all(Array.from({ length: count }, () => person.send(today.room, 'hello')));
    today.messages += count;
    done.messages += count;
  }
  async function join(place) {
    await Promise.all([host.ping(place), person.ping(place)]);
    const room = await host.createRoom();
    await person.join(room);
    await host.leave(room);
    done.joins++;
  }
  async function turnUp(afterDays) {
    await sleep(afterDays);
    await create();
    done.days++;
  }
  const points = () => done.rooms * 10 + done.messages;
  const score = (most) => (most >= 10 && today.rooms < 5 ? create() : say(most));

  // For each kind of rule: the figure so far, and an action that raises it by `most` at most.
  const ways = {
    roomsCreated: [() => done.rooms, create],
    messagesSent: [() => done.messages, say],
    roomsExplored: [() => done.joins, () => join(at)],
    cities: [() => done.joins, () => join(north(at, done.joins * 60_000))],
    points: [points, score],
    bestWeek: [points, score],
    activeDays: [() => done.days, () => turnUp(done.days % 5 === 0 ? 2 : 1)],
    bestStreak: [() => done.days, () => turnUp(1)],
  };
  async function reach(kind, target) {
    const [figure, act] = ways[kind];
    while (figure() < target) await act(target - figure());
  }
  return { at, person, reach, join, turnUp, sleep };
}

test.each([...new Set(ACHIEVEMENTS.map((rule) => rule.kind))])(
  'each achievement for %s is locked one step short, and earned by the next',
  async (kind) => {
    const { person, reach } = await newPlayer();
    for (const { id, threshold } of ACHIEVEMENTS.filter((rule) => rule.kind === kind)) {
      await reach(kind, threshold - 1);
      expect(await achievementOf(person, id), id).toMatchObject({ earnedAt: null, progress: threshold - 1 });
      await reach(kind, threshold);
      const earnedAt = server.clock.now().toISOString();
      expect(await achievementOf(person, id), id).toMatchObject({ earnedAt, progress: threshold });
    }
  },
);

test('there are at least 31 achievements, each with its own name and a badge that draws unlike any other', async () => {
  const { achievements } = await (await server.signUp()).call('achievements');
  expect(achievements.length).toBeGreaterThanOrEqual(31);
  expect(achievements).toContainEqual(expect.objectContaining({ name: 'First Room', threshold: 1 }));
  expect(achievements).toContainEqual(expect.objectContaining({ name: 'Globetrotter', threshold: 10 }));
  expect(new Set(achievements.map(({ name }) => name)).size).toBe(achievements.length);

  const svgs = [];
  for (const path of achievements.flatMap(({ badgeUrl, lockedBadgeUrl }) => [badgeUrl, lockedBadgeUrl])) {
    const response = await fetch(server.url + path);
    expect(response.headers.get('content-type')).toContain('image/svg+xml');
    svgs.push(await response.text());
  }
  const pictures = new Set(drawSvgs(svgs).map((png) => png.toString('base64')));
  expect(pictures.size).toBe(2 * achievements.length);
  expect((await fetch(`${server.url}/badges/unknown.svg`)).status).toBe(404);
});

test('a city is new only at 50 km or more from every one counted before', async () => {
  const { at, person, join } = await newPlayer();
  const counts = [];
  for (const metres of [0, 49_900, 50_100, 99_000, -30_000, -50_100]) {
    await join(north(at, metres));
    counts.push((await achievementOf(person, 'globetrotter')).progress);
  }
  expect(counts).toEqual([1, 1, 2, 2, 2, 3]);
});

test('a missed day starts a streak again, and keeps the best one', async () => {
  const { person, turnUp } = await newPlayer();
  for (const afterDays of [1, 1, 2, 1]) await turnUp(afterDays);
  expect(await achievementOf(person, 'spark')).toMatchObject({ earnedAt: null, progress: 2 });
});

test("points from two weeks do not add up to one week's achievement", async () => {
  const { person, reach, sleep } = await newPlayer();
  await reach('points', 60);
  await sleep(7);
  await reach('points', 120);
  expect(await achievementOf(person, 'good-week')).toMatchObject({ earnedAt: null, progress: 60 });
});

test('an achievement makes one notice, and none with its category off', async () => {
  const { room, creator, visitor } = await roomScene(server);
  await creator.createRoom();
  const earnedBy = async (person) =>
    (await person.call('inbox')).entries.filter(({ category }) => category === 'achievement');
  expect(await earnedBy(creator)).toMatchObject([{ achievement: { id: 'first-room', name: 'First Room' } }]);

  await visitor.call('setNoticePrefs', { body: { achievement: false } });
  await visitor.join(room);
  expect((await achievementOf(visitor, 'first-steps')).earnedAt).not.toBeNull();
  expect(await earnedBy(visitor)).toEqual([]);
});

test('a profile shows the six badges earned last', async () => {
  const { person, reach, join, sleep } = await newPlayer();
  await reach('messagesSent', 100);
  await sleep();
  await join(newPlace());
  const profile = await (await server.signUp()).call('profile', { params: { id: person.id } });
  expect(profile).toMatchObject({ username: person.username, points: 115, badgeCount: 7 });
  expect(profile.badges).toHaveLength(6);
  expect(profile.badges[0]).toEqual({ id: 'first-steps', name: 'First Steps', badgeUrl: '/badges/first-steps.svg' });
});
