import { SECOND, type RoomDetail } from '@hereabouts/contract';
import { useEffect } from 'react';
import { queryClient, queryKeys, refreshQuery } from '@/shared/api';
import { onConnected, onServerEvent } from '@/shared/realtime';

/** Every member hears of every join, so the larger the room, the longer each waits before reading again. */
const WAIT_PER_MEMBER_MS = 30;
const LONGEST_WAIT = 30 * SECOND;

/** Keeps a room's member count and member list current as people come, go, and are muted or blocked. */
export function useRoomHeadcount(roomId: string) {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const refetchList = () => void refreshQuery(queryKeys.members(roomId));

    function refetchSoon() {
      const members = queryClient.getQueryData<RoomDetail>(queryKeys.room(roomId))?.memberCount ?? 0;
      const wait = Math.min(members * WAIT_PER_MEMBER_MS, LONGEST_WAIT) * (0.5 + Math.random() / 2);
      timer ??= setTimeout(() => {
        timer = undefined;
        refetchList();
        void refreshQuery(queryKeys.room(roomId));
      }, wait);
    }

    const stops = [
      onServerEvent('system:line', (event) => event.roomId === roomId && refetchSoon()),
      onServerEvent('member:muted', (event) => event.roomId === roomId && refetchList()),
      onServerEvent('history:changed', (event) => (event.roomId ?? roomId) === roomId && refetchList()),
      onConnected(refetchList),
    ];
    return () => {
      clearTimeout(timer);
      stops.forEach((stop) => stop());
    };
  }, [roomId]);
}
