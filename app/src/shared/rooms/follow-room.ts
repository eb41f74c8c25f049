import type { RoomDetail } from '@hereabouts/contract';
import { queryClient, queryKeys, refreshQuery } from '../api';
import { onPingReply } from '../position';
import { onConnected, onServerEvent } from '../realtime';
import { useSession } from '../session';

/** Everyone looking at a room hears of a change at once, so their reads are spread over this long. */
const SPREAD_MS = 700;

function subscribe(id: string): () => void {
  const queryKey = queryKeys.room(id);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refetchSoon() {
    timer ??= setTimeout(() => {
      timer = undefined;
      void refreshQuery(queryKey);
    }, Math.random() * SPREAD_MS);
  }
  /** Shows what an event says at once, and reads the rest. */
  function apply(change: Partial<RoomDetail>) {
    void queryClient.cancelQueries({ queryKey });
    // An event is no fresh read, so it overrules no refusal that came since the last one.
    const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
    queryClient.setQueryData<RoomDetail>(queryKey, (room) => room && { ...room, ...change }, { updatedAt });
    refetchSoon();
  }
  /** Nobody outside a room gets its events, so whatever changes the Nearby list may have changed it. */
  function refetchUnlessJoined() {
    const state = queryClient.getQueryState<RoomDetail>(queryKey);
    if (!state?.data?.myRole || state.error) refetchSoon();
  }

  const stops = [
    onServerEvent('room:changed', ({ roomId }) => roomId === id && refetchSoon()),
    onServerEvent('room:closed', ({ roomId, reason }) => {
      if (roomId === id) apply({ state: 'closed', closeReason: reason, closesAt: null });
    }),
    onServerEvent('member:muted', ({ roomId, userId, until }) => {
      if (roomId === id && userId === useSession.getState().me?.id) apply({ mutedUntil: until });
    }),
    onServerEvent('member:removed', ({ roomId }) => roomId === id && apply({ myRole: null })),
    onServerEvent('nearby:changed', refetchUnlessJoined),
    // Only members get a room's lines, so one means a join on another device.
    onServerEvent('system:line', ({ roomId }) => roomId === id && refetchUnlessJoined()),
    onPingReply(refetchUnlessJoined),
    onConnected(refetchSoon),
  ];
  return () => {
    clearTimeout(timer);
    for (const stop of stops) stop();
  };
}

const followed = new Map<string, { followers: number; stop: () => void }>();

/** Keeps a room's cache entry live, with one subscription however many screens show it. Returns its own undoing. */
export function followRoom(id: string): () => void {
  const entry = followed.get(id) ?? { followers: 0, stop: subscribe(id) };
  followed.set(id, entry);
  entry.followers++;
  return () => {
    if (--entry.followers > 0) return;
    entry.stop();
    followed.delete(id);
  };
}
