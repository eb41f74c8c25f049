import type { RoomDetail } from '@hereabouts/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { call, queryClient, queryKeys } from '../api';
import { withFreshPing } from '../position';
import { followRoom } from './follow-room';

const amongMyRooms = (id: string) =>
  queryClient.getQueryData<{ rooms: RoomDetail[] }>(queryKeys.myRooms)?.rooms.find((room) => room.id === id);

/**
 * A room with your standing in it, kept live. Once the room is hidden from you, `error` is `not_found` and `data` is
 * what you last saw.
 */
export function useRoom(id: string) {
  useEffect(() => followRoom(id), [id]);
  return useQuery({
    queryKey: queryKeys.room(id),
    queryFn: () => withFreshPing(() => call('room', { params: { id } })),
    initialData: () => amongMyRooms(id),
    initialDataUpdatedAt: 0,
  });
}

/** Records the server's answer to a join, a creation or a change, and has the lists that show the room catch up. */
export function rememberRoom(room: RoomDetail) {
  // A read that began before the change would otherwise undo it.
  void queryClient.cancelQueries({ queryKey: queryKeys.room(room.id) }, { revert: true });
  queryClient.setQueryData(queryKeys.room(room.id), room);
  void queryClient.invalidateQueries({ queryKey: queryKeys.myRooms });
  void queryClient.invalidateQueries({ queryKey: queryKeys.nearby });
}
