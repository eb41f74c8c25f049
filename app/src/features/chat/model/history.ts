import type { Message, MessagePage, MessageRange } from '@hereabouts/contract';
import { queryOptions, type Query, type QueryClient, type QueryKey } from '@tanstack/react-query';
import type { Clock } from './clock';
import type { PageQuery } from './paging';
import { createRoomSync, type Need, type RoomSync } from './room-sync';
import { isBehind, trimmedTo, withNewer, withoutMessage, type Timeline } from './timeline';

export type HistoryDependencies = {
  queryClient: QueryClient;
  keyOf: (roomId: string) => QueryKey;
  fetchPage: (roomId: string, query: PageQuery) => Promise<MessagePage>;
  clock: Clock;
};

/** An acknowledgement or a ping's reply often just overtakes a broadcast, which then closes the gap for free. */
const GAP_GRACE_MS = 300;
const KEPT_WHILE_FOLLOWING = { least: 300, most: 600 };

type Loaded = { roomId: string; query: Query<Timeline>; sync: RoomSync; awaitsGap: boolean };

/**
 * Keeps each loaded room's timeline in the query cache. Fetching goes through the query, so a room that is not on
 * screen only notes what it needs, and a failure is retried and shown like any other.
 */
export function createHistory({ queryClient, keyOf, fetchPage, clock }: HistoryDependencies) {
  const cache = queryClient.getQueryCache();
  // Bound to the cache entry, so that an answer which outlives it (after a sign-out, say) is written nowhere.
  const entries = new WeakMap<object, Loaded>();

  const scrolledBack = new Set<string>();

  const queryOf = (roomId: string) => cache.find<Timeline>({ queryKey: keyOf(roomId) });

  function loaded(roomId: string): Loaded | undefined {
    const query = queryOf(roomId);
    return query && entries.get(query);
  }

  function load(roomId: string): Loaded {
    const query = cache.build<Timeline>(queryClient, options(roomId));
    const room = entries.get(query) ?? {
      roomId,
      query,
      awaitsGap: false,
      sync: createRoomSync({
        read: () => query.state.data,
        write: (timeline) => query.setData(timeline, { manual: true }),
        fetchPage: (page) => fetchPage(roomId, page),
        keepsPlace: () => scrolledBack.has(roomId),
      }),
    };
    entries.set(query, room);
    return room;
  }

  function settle(roomId: string): Promise<Timeline> {
    const { query, sync } = load(roomId);
    if (query.state.isInvalidated) sync.need('reread');
    return sync.settle();
  }

  function options(roomId: string) {
    // Settling costs nothing when nothing is needed, so the query is always stale.
    return queryOptions({
      queryKey: keyOf(roomId),
      queryFn: () => settle(roomId),
      staleTime: 0,
      structuralSharing: false,
    });
  }

  function request({ roomId, sync }: Loaded, need: Need): Promise<void> {
    sync.need(need);
    return queryClient.refetchQueries({ queryKey: keyOf(roomId), type: 'active' });
  }

  function advance(roomId: string, lastSeq: number, change = (held: Timeline) => held) {
    const room = loaded(roomId);
    if (!room) return;
    // A need that is still there is a reading that failed, and this is a chance to try again.
    const lacksSome = () => !room.query.state.data || isBehind(room.query.state.data) || room.sync.hasNeeds();
    room.sync.update(change, lastSeq);
    if (!lacksSome() || room.awaitsGap) return;
    room.awaitsGap = true;
    clock.after(GAP_GRACE_MS, () => {
      room.awaitsGap = false;
      if (lacksSome()) void request(room, 'newer');
    });
  }

  const allLoaded = () => cache.getAll().flatMap((query) => entries.get(query) ?? []);

  const receive = (roomId: string, range: MessageRange) =>
    advance(roomId, range.throughSeq, (held) => withNewer(held, range));

  return {
    options,
    receive,
    receiveOwn: (message: Message) =>
      receive(message.roomId, { messages: [message], afterSeq: message.seq - 1, throughSeq: message.seq }),

    /** For a room just joined, where what was held from an earlier stay may no longer be right. */
    prefetch(roomId: string): Promise<void> {
      loaded(roomId)?.sync.need('reread');
      return queryClient.prefetchQuery(options(roomId));
    },

    loadOlder: (roomId: string) => request(load(roomId), 'older'),
    catchUpTo: (roomId: string, lastSeq: number) => advance(roomId, lastSeq),
    /** Notes messages that cannot be read from here. The next ping fetches them. */
    noteUnreadable: (roomId: string, lastSeq: number) => loaded(roomId)?.sync.update((held) => held, lastSeq),

    hide(roomId: string, messageId: string) {
      const sync = loaded(roomId)?.sync;
      sync?.update((held) => withoutMessage(held, messageId));
      // A page on its way may still hold it.
      if (sync?.isFetching()) sync.need('reread');
    },

    /** After time offline, when blocks and hidden messages may have been missed as well as new ones. */
    rereadAll: () => allLoaded().forEach((room) => void request(room, 'reread')),

    /** What may be seen has changed. Rooms off screen are dropped, so that a blocked person never flashes by. */
    replace(roomId: string | null) {
      for (const room of allLoaded()) {
        if (roomId !== null && room.roomId !== roomId) continue;
        if (room.query.isActive()) void request(room, 'reread');
        else queryClient.removeQueries({ queryKey: keyOf(room.roomId) });
      }
    },

    /** Holds back any jump to the newest page while the reader is further up. Returns its own undoing. */
    keepPlace(roomId: string) {
      scrolledBack.add(roomId);
      return () => {
        scrolledBack.delete(roomId);
        const room = loaded(roomId);
        if (room?.query.state.data && isBehind(room.query.state.data)) void request(room, 'newer');
      };
    },

    /** Bounds the memory of a chat that is left open at its end. */
    trim(roomId: string) {
      const room = loaded(roomId);
      const count = room?.query.state.data?.messages.length ?? 0;
      if (!room || room.sync.isFetching() || count <= KEPT_WHILE_FOLLOWING.most) return;
      room.sync.update((held) => trimmedTo(held, KEPT_WHILE_FOLLOWING.least));
    },
  };
}
