// The app's own socket, outbox and catch-up code against the real server, over a link that keeps failing.
import { randomUUID } from 'node:crypto';
import { SECOND } from '@hereabouts/contract';
import { QueryClient, QueryObserver } from '@tanstack/react-query';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { startDelivery } from '../../app/src/features/chat/model/delivery';
import { manualClock, storageOn } from '../../app/src/features/chat/test/samples';
import { ApiError } from '../../app/src/shared/api/api-error';
import { createListeners } from '../../app/src/shared/listeners';
import { createConnection } from '../../app/src/shared/realtime/create-connection';
import { newPlace, type TestPerson } from './support';
import { suiteServer } from './support/suite';

const server = suiteServer();
const PEOPLE = 4;
const ROUNDS = 4;
const PATIENCE = { timeout: 60_000 };

/** One person's device. `faults` holds how many of the next few of each thing go wrong. */
function deviceOf(person: TestPerson, roomId: string, clock: ReturnType<typeof manualClock>) {
  const faults = { acknowledgement: 0, broadcast: 0, page: 0 };
  const seen = { acknowledgement: 0, broadcast: 0, page: 0 };
  const strikes = (fault) => faults[fault] > 0 && (faults[fault]--, ++seen[fault] > 0);
  const disk = new Map<string, string>();
  const pingReplies = createListeners();
  const underWay = new Set();
  const track = (work) => (underWay.add(work), work.finally(() => underWay.delete(work)));
  const tokens = { accessToken: () => person.tokens.accessToken, renew: () => person.call('me') };
  const connection = createConnection({ url: server.url, tokens, timeout: PATIENCE.timeout });
  const ping = () => track(person.ping().then(pingReplies.notify));

  function launch() {
    const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false, gcTime: Infinity } } });
    const delivery = startDelivery({
      queryClient,
      clock,
      ping,
      keyOf: (id) => ['messages', id],
      storage: storageOn(disk),
      newId: randomUUID,
      isConnected: connection.isConnected,
      onConnected: (handler) => connection.onChange((connected) => connected && handler()),
      onPingReply: pingReplies.add,
      onRefused: () => {},
      onStoredByOtherTab: () => () => {},
      onServerEvent: (event, handler) =>
        connection.onEvent(event, (payload) => ('throughSeq' in payload && strikes('broadcast')) || handler(payload)),
      async fetchPage(id, query) {
        // Small pages, so that every reading takes several.
        const page = await track(person.history({ id }, { ...query, limit: 15 }));
        if (strikes('page')) throw new ApiError('offline');
        return page;
      },
      async send(payload) {
        const answer = await track(connection.ask('message:send', payload));
        if (strikes('acknowledgement')) throw new ApiError('offline');
        return answer;
      },
    });
    const chat = new QueryObserver(queryClient, delivery.history.options(roomId));
    const leaveScreen = chat.subscribe(() => {});
    return { ...delivery, chat, quit: () => (leaveScreen(), delivery.stop()) };
  }

  let app = launch();
  connection.open();
  return {
    ...{ person, faults, seen, connection, ping },
    typed: [] as string[],
    app: () => app,
    timeline: () => app.chat.getCurrentResult().data,
    unsent: () => app.outbox.store.getState().entries,
    isIdle: () => underWay.size === 0 && !app.chat.getCurrentResult().isFetching,
    relaunch() {
      app.quit();
      app = launch();
    },
  };
}

const anyone = fc.nat(PEOPLE - 1);
const weighted = (weight, what, count = fc.constant(1)) => ({
  weight,
  arbitrary: fc.record({ what: fc.constant(what), who: anyone, other: anyone, count, wait: fc.nat(SECOND) }),
});
const few = fc.integer({ min: 1, max: 4 });
const anyStep = fc.oneof(
  weighted(10, 'say', few),
  weighted(2, 'disconnect'),
  weighted(4, 'reconnect'),
  weighted(1, 'relaunch'),
  weighted(3, 'acknowledgement', few),
  weighted(4, 'broadcast', few),
  weighted(1, 'page'),
  weighted(1, 'block'),
  weighted(2, 'unblock'),
  weighted(1, 'scrollBack'),
);

test.each([1, 2, 3])(
  'every client ends with exactly the messages it may see, once and in order (seed %d)',
  async (seed) => {
    const at = newPlace();
    const people = await Promise.all(Array.from({ length: PEOPLE }, () => server.signUp({ at })));
    const room = await people[0].createRoom();
    for (const person of people.slice(1)) await person.join(room);
    const clock = manualClock();
    const devices = people.map((person) => deviceOf(person, room.id, clock));
    const blocks = new Set<string>();

    async function pass(ms) {
      server.clock.advance(ms);
      await clock.advance(ms);
    }

    async function take({ what, who, other, count }) {
      const device = devices[who];
      if (what === 'say') {
        for (let i = 0; i < count; i++) {
          device.typed.push(`from ${who}, number ${device.typed.length}`);
          device.app().outbox.add(room.id, device.typed.at(-1));
        }
      }
      if (what === 'disconnect') device.connection.close();
      if (what === 'reconnect') device.connection.open();
      if (what === 'relaunch') device.relaunch();
      if (what === 'scrollBack') void device.app().history.loadOlder(room.id);
      if (what in device.faults) device.faults[what] += count;
      if ((what === 'block' || what === 'unblock') && who !== other) {
        await device.person.call(what, { params: { userId: people[other].id } });
        blocks[what === 'block' ? 'add' : 'delete'](`${device.person.id} ${people[other].id}`);
      }
    }

    const idle = () => vi.waitUntil(() => devices.every((device) => device.isIdle()), { ...PATIENCE, interval: 5 });

    async function drain() {
      const waiting = () => devices.some((device) => device.unsent().some(({ failure }) => !failure));
      for (await idle(); waiting(); await idle()) await pass(5 * SECOND);
    }

    /** The link stops failing. Devices that stayed connected get nothing but their usual ping to mend them. */
    async function recover() {
      for (const { connection, faults } of devices) {
        Object.assign(faults, { acknowledgement: 0, page: 0 });
        connection.open();
      }
      await vi.waitUntil(() => devices.every(({ connection }) => connection.isConnected()), PATIENCE);
      await drain();
      // The last word's broadcast is lost, and no later one shows the gap.
      for (const { faults } of devices) faults.broadcast = 1;
      await take({ what: 'say', who: 0, other: 0, count: 1 });
      await drain();
      await Promise.all(devices.map((device) => device.ping()));
      await pass(SECOND);
      await idle();
    }

    async function check() {
      const stored = await server.sql<{ seq: number; userId: string; body: string }>`
      select seq, user_id, body from messages where room_id = ${room.id} and kind = 'text' order by seq`;
      for (const { person, typed, timeline, unsent, app } of devices) {
        expect(unsent()).toEqual([]);
        expect(stored.filter(({ userId }) => userId === person.id).map(({ body }) => body)).toEqual(typed);

        while (timeline()?.hasOlder) await app().history.loadOlder(room.id);
        const mayRead = ({ userId }) => !blocks.has(`${person.id} ${userId}`) && !blocks.has(`${userId} ${person.id}`);
        const held = () => timeline()?.messages.filter(({ kind }) => kind === 'text');
        await expect
          .poll(() => held()?.map(({ seq, author, body }) => ({ seq, userId: author.id, body })), { timeout: 10_000 })
          .toEqual(stored.filter(mayRead));
      }
    }

    try {
      for (const steps of fc.sample(fc.array(anyStep, { minLength: 50, maxLength: 50 }), {
        seed,
        numRuns: ROUNDS,
        unbiased: true,
      })) {
        for (const step of steps) {
          await take(step);
          await pass(step.wait);
          // Otherwise a slow machine would get little done between one fault and the next.
          if (step.wait > SECOND / 2) await idle();
        }
        await recover();
        await check();
      }
      for (const fault of ['acknowledgement', 'broadcast']) {
        expect(devices.reduce((sum, { seen }) => sum + seen[fault], 0)).toBeGreaterThan(5);
      }
    } finally {
      for (const device of devices) {
        device.app().quit();
        device.connection.close();
      }
      await idle();
    }
  },
  300_000,
);
