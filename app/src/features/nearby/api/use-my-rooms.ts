import type { ServerPayloads } from '@hereabouts/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { call, queryClient, queryKeys, type Reply } from '@/shared/api';
import { onPingReply } from '@/shared/position';
import { onConnected, useServerEvent } from '@/shared/realtime';
import { useMe } from '@/shared/session';
import { withArrivals } from '../model/unread';
import { useRefetcher } from './use-refetcher';

const knownRooms = () => queryClient.getQueryData<Reply<'myRooms'>>(queryKeys.myRooms)?.rooms ?? [];
const knownRoom = (roomId: string) => knownRooms().find(({ id }) => id === roomId);

/** The user's own rooms with their unread counts, kept live while `inView`. It needs no position. */
export function useMyRooms(inView: boolean) {
  const myId = useMe().id;
  const refetcher = useRefetcher(queryKeys.myRooms);
  const query = useQuery({
    queryKey: queryKeys.myRooms,
    queryFn: () => call('myRooms'),
    enabled: inView,
    // The new socket sets off that refetch, spread out.
    refetchOnReconnect: false,
  });

  // Counted here, since a request from every member for every message would swamp a busy room.
  function countArrivals({ roomId, ...range }: ServerPayloads['message:new']) {
    // Under another screen the room's own chat may be open. Coming back refetches.
    if (!inView) return;
    const known = knownRoom(roomId);
    const counted = known && withArrivals(known, range, myId);
    if (!counted || queryClient.isFetching({ queryKey: queryKeys.myRooms })) refetcher.spread();
    if (!counted) return;
    const rooms = knownRooms().map((room) => (room === known ? counted : room));
    queryClient.setQueryData<Reply<'myRooms'>>(queryKeys.myRooms, { rooms });
  }

  useServerEvent('message:new', countArrivals);
  useServerEvent('system:line', countArrivals);
  useServerEvent('room:activity', refetcher.spread);
  useServerEvent('room:changed', refetcher.spread);
  useServerEvent('room:closed', refetcher.spread);
  useServerEvent('history:changed', refetcher.spread);
  useServerEvent('member:removed', refetcher.soon);
  useEffect(() => onConnected(refetcher.spread), [refetcher]);
  useEffect(
    () =>
      onPingReply(({ rooms }) => {
        if (rooms.some(({ roomId, lastSeq }) => lastSeq > (knownRoom(roomId)?.lastSeq ?? -1))) refetcher.spread();
      }),
    [refetcher],
  );

  return query;
}
