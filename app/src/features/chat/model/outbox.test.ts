import { MINUTE, SECOND } from '@hereabouts/contract';
import storedV1 from '../test/outbox-v1.json';
import { idle, manualClock, message, ROOM_ID } from '../test/samples';
import { createOutbox } from './outbox';
import { decodeOutbox } from './stored-outbox';

async function openOutbox({ stored = null as string | null, connected = true } = {}) {
  const link = { connected, stored };
  const clock = manualClock();
  const wire: string[] = [];
  const refusals: object[] = [];
  const ping = jest.fn(async () => void wire.push('ping'));
  const send = jest.fn(async ({ body, clientId }) => {
    wire.push(body);
    if (refusals.length > 0) throw refusals.shift();
    return { message: message(1, { body, clientId }) };
  });
  const onRefused = jest.fn();
  let ids = 0;
  const outbox = createOutbox({
    storage: { getItem: async () => link.stored, setItem: async (_key, value) => void (link.stored = value) },
    isConnected: () => link.connected,
    newId: () => `c${++ids}`,
    onSent: () => {},
    ...{ send, ping, clock, onRefused },
  });
  await outbox.open();
  await idle();
  return {
    ...{ outbox, link, clock, wire, refusals, ping, send, onRefused },
    states: () => outbox.store.getState().entries.map(({ body, failure }) => [body, failure?.code ?? 'waiting']),
    async say(...bodies) {
      bodies.forEach((body) => outbox.add(ROOM_ID, body));
      await idle();
    },
    async reconnect() {
      link.connected = true;
      outbox.reconnected();
      await idle();
    },
  };
}

test('a queue built offline is stored, and goes out in order after a ping', async () => {
  const { say, link, wire, reconnect } = await openOutbox({ connected: false });
  await say('one', 'two');
  expect(decodeOutbox(link.stored).map(({ body }) => body)).toEqual(['one', 'two']);
  await reconnect();
  expect(wire).toEqual(['ping', 'one', 'two']);
  expect(decodeOutbox(link.stored)).toEqual([]);
});

test('the whole queue waits as long as the rate limit says', async () => {
  const { say, refusals, clock, wire } = await openOutbox();
  refusals.push({ code: 'rate_limited', retryAfter: 20 });
  await say('one');
  await say('two');
  await clock.advance(19 * SECOND);
  expect(wire).toEqual(['one']);
  await clock.advance(SECOND);
  expect(wire).toEqual(['one', 'one', 'two']);
});

test('a send with no answer is repeated under the same id', async () => {
  const { say, refusals, clock, send, states } = await openOutbox();
  refusals.push({ code: 'offline' });
  await say('one');
  await clock.advance(SECOND);
  expect(send.mock.calls.map(([{ clientId }]) => clientId)).toEqual(['c1', 'c1']);
  expect(states()).toEqual([]);
});

test('a stale position is pinged and retried unseen, but only once', async () => {
  const { say, refusals, wire, states, onRefused } = await openOutbox();
  refusals.push({ code: 'position_stale' });
  await say('one');
  expect(onRefused).not.toHaveBeenCalled();
  refusals.push({ code: 'position_stale' }, { code: 'position_stale' });
  await say('two');
  expect(wire).toEqual(['one', 'ping', 'one', 'two', 'ping', 'two']);
  expect(states()).toEqual([['two', 'position_stale']]);
});

test('a message waits for a first fix instead of failing', async () => {
  const { say, refusals, ping, clock, states } = await openOutbox();
  refusals.push({ code: 'position_stale' });
  ping.mockRejectedValueOnce(new Error('no fix'));
  await say('one');
  expect(states()).toEqual([['one', 'waiting']]);
  await clock.advance(SECOND);
  expect(states()).toEqual([]);
});

test('a refused message keeps its text and holds up no other', async () => {
  const { say, refusals, wire, states } = await openOutbox();
  refusals.push({ code: 'outside' });
  await say('one', 'two');
  expect(wire).toEqual(['one', 'two']);
  expect(states()).toEqual([['one', 'outside']]);
});

test('after five minutes a message goes only when the user retries it', async () => {
  const { outbox, say, clock, states, reconnect, wire } = await openOutbox({ connected: false });
  await say('one');
  await clock.advance(5 * MINUTE - 1);
  expect(states()).toEqual([['one', 'waiting']]);
  await clock.advance(1);
  await reconnect();
  expect([states(), wire]).toEqual([[['one', 'expired']], []]);
  outbox.retry('c1');
  await idle();
  expect([states(), wire]).toEqual([[], ['one']]);
});

test.each([6 * MINUTE, -6 * MINUTE])(
  'a clock that jumps by %d ms with no timer firing sends nothing old',
  async (ms) => {
    const { say, clock, reconnect, wire, states } = await openOutbox({ connected: false });
    await say('one');
    clock.jump(ms);
    await reconnect();
    expect([states(), wire]).toEqual([[['one', 'expired']], []]);
  },
);

test('a message that turns up in history leaves the outbox, even after it expired', async () => {
  const { outbox, say, clock, states } = await openOutbox({ connected: false });
  await say('one', 'two');
  await clock.advance(6 * MINUTE);
  outbox.confirm([message(7, { clientId: 'c1' })]);
  expect(states()).toEqual([['two', 'expired']]);
});

test('nothing is sent or stored after sign-out', async () => {
  const { outbox, say, link, refusals, clock, wire } = await openOutbox();
  refusals.push({ code: 'offline' });
  await say('one');
  outbox.close();
  link.stored = null;
  await clock.advance(10 * MINUTE);
  expect([wire, link.stored]).toEqual([['one'], null]);
});

test('an outbox stored by version 1 opens, and only its recent message goes by itself', async () => {
  const { wire, states } = await openOutbox({ stored: JSON.stringify(storedV1) });
  expect(wire).toEqual(['ping', 'Queued a minute ago 🎪']);
  expect(states()).toEqual([
    ['Refused while muted', 'muted'],
    ['Queued six minutes ago', 'expired'],
  ]);
});

test('damaged storage costs only what is damaged', () => {
  expect(decodeOutbox('{"version":1,"entr')).toEqual([]);
  const entries = [{ body: 5 }, ...storedV1.entries];
  expect(decodeOutbox(JSON.stringify({ version: 1, entries }))).toEqual(storedV1.entries);
});
