import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { idle, manualClock, pageOf, range, ROOM_ID, seqs } from '../test/samples';
import { createHistory } from './history';

async function openRoom(lastSeq, visible = (_seq: number) => true) {
  const room = { lastSeq, visible, down: false, gate: Promise.resolve() };
  const clock = manualClock();
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false, gcTime: Infinity } } });
  const fetchPage = jest.fn(async (_roomId, query) => {
    if (room.down) throw new Error('offline');
    const page = pageOf(room.lastSeq, query, room.visible);
    await room.gate;
    return page;
  });
  const history = createHistory({ queryClient, keyOf: (id) => ['messages', id], fetchPage, clock });
  const show = () => new QueryObserver(queryClient, history.options(ROOM_ID)).subscribe(() => {});
  const leaveScreen = show();
  await idle();
  fetchPage.mockClear();
  return {
    room,
    history,
    queryClient,
    show,
    leaveScreen,
    settle: () => clock.advance(1000),
    queries: () => fetchPage.mock.calls.map(([, query]) => query),
    held: () => queryClient.getQueryData(history.options(ROOM_ID).queryKey)?.messages.map(({ seq }) => seq),
    holdAnswers() {
      let release;
      room.gate = new Promise((resolve) => (release = resolve));
      return release;
    },
  };
}

test('broadcasts that only swapped places need no fetch', async () => {
  const { history, settle, held, queries } = await openRoom(3);
  history.receive(ROOM_ID, range(4, 5));
  history.receive(ROOM_ID, range(3, 4));
  await settle();
  expect(held()).toEqual(seqs(1, 5));
  expect(queries()).toEqual([]);
});

test('a gap is fetched from the cursor', async () => {
  const { room, history, settle, held, queries } = await openRoom(3);
  room.lastSeq = 6;
  history.receive(ROOM_ID, range(5, 6));
  expect(held()).toEqual([1, 2, 3]);
  await settle();
  expect(held()).toEqual(seqs(1, 6));
  expect(queries()).toEqual([{ after: 3, limit: 200 }]);
});

test('a reader whose pages stop short of the last message asks once a ping, not in a loop', async () => {
  const { history, settle, queries } = await openRoom(3);
  history.noteUnreadable(ROOM_ID, 9);
  await settle();
  expect(queries()).toHaveLength(0);
  history.catchUpTo(ROOM_ID, 9);
  await settle();
  await settle();
  expect(queries()).toHaveLength(1);
});

test.each([
  ['a ping tells of it', (history) => history.catchUpTo(ROOM_ID, 100_000), 1],
  ['nothing tells of its length', (history) => history.rereadAll(), 4],
])('a long absence ends at the newest page when %s', async (_how, notice, requests) => {
  const { room, history, settle, held, queries } = await openRoom(30);
  room.lastSeq = 100_000;
  notice(history);
  await settle();
  expect(held()).toEqual(seqs(99_951, 100_000));
  expect(queries()).toHaveLength(requests);
});

test.each([
  ['a ping tells of it', (history) => history.catchUpTo(ROOM_ID, 100_000)],
  ['nothing tells of its length', (history) => history.rereadAll()],
])('a reader further up keeps their messages after a long absence when %s, until they come down', async (_, notice) => {
  const { room, history, settle, held } = await openRoom(30);
  const comeDown = history.keepPlace(ROOM_ID);
  room.lastSeq = 100_000;
  notice(history);
  await settle();
  expect(held().slice(0, 30)).toEqual(seqs(1, 30));
  comeDown();
  await settle();
  expect(held()).toEqual(seqs(99_951, 100_000));
});

test('a reader further up and far behind fetches nothing for each new message, and a block still applies', async () => {
  const { room, history, settle, held, queries } = await openRoom(30);
  history.keepPlace(ROOM_ID);
  room.lastSeq = 1000;
  history.receive(ROOM_ID, range(999, 1000));
  await settle();
  expect(queries()).toEqual([]);
  room.visible = (seq) => seq !== 2;
  history.replace(null);
  await settle();
  expect(held().slice(0, 3)).toEqual([1, 3, 4]);
});

test('pages with nothing visible are passed over until there is something to read', async () => {
  const { held } = await openRoom(400, (seq) => seq <= 30);
  expect(held()).toEqual(seqs(1, 30));
});

test('a block removes messages from every loaded page and keeps the rest', async () => {
  const { room, history, settle, held } = await openRoom(150);
  await history.loadOlder(ROOM_ID);
  room.visible = (seq) => seq % 2 === 0;
  history.replace(null);
  await settle();
  expect(held()).toEqual(seqs(51, 150).filter(room.visible));
});

test.each([
  ['a block', (history) => history.replace(null)],
  ['a third report', (history) => history.hide(ROOM_ID, 'm10')],
])('a page read before %s does not bring the message back', async (_what, tell) => {
  const { room, history, settle, held, holdAnswers } = await openRoom(60);
  const release = holdAnswers();
  void history.loadOlder(ROOM_ID);
  await idle();
  room.visible = (seq) => seq !== 10;
  tell(history);
  release();
  await settle();
  expect(held()).toEqual(seqs(1, 60).filter(room.visible));
});

test('a room off screen fetches nothing until it is shown again', async () => {
  const { room, history, leaveScreen, show, settle, held, queries } = await openRoom(3);
  leaveScreen();
  room.lastSeq = 5;
  history.rereadAll();
  await settle();
  expect(queries()).toEqual([]);
  show();
  await settle();
  expect(held()).toEqual(seqs(1, 5));
});

test('a failed reading is made up for at the next ping, even in a silent room', async () => {
  const { room, history, settle, held } = await openRoom(3);
  Object.assign(room, { down: true, visible: (seq) => seq !== 2 });
  history.replace(ROOM_ID);
  await settle();
  room.down = false;
  history.catchUpTo(ROOM_ID, 3);
  await settle();
  expect(held()).toEqual([1, 3]);
});

test('an answer that arrives after sign-out is kept nowhere', async () => {
  const { history, queryClient, leaveScreen, settle, held, holdAnswers } = await openRoom(60);
  const release = holdAnswers();
  void history.loadOlder(ROOM_ID);
  await idle();
  leaveScreen();
  queryClient.clear();
  release();
  await settle();
  expect(held()).toBeUndefined();
});
