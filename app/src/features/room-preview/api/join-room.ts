import type { RoomDetail } from '@hereabouts/contract';
import { call } from '@/shared/api';
import { pingNow } from '@/shared/position';
import { rememberRoom } from '@/shared/rooms';

export type JoinRequest = { asGuest: boolean; password?: string };

/** The server makes one membership however often this is repeated. */
export async function joinRoom(id: string, body: JoinRequest): Promise<RoomDetail> {
  await pingNow();
  const room = await call('join', { params: { id }, body });
  rememberRoom(room);
  return room;
}
