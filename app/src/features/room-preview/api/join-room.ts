import { SECOND, type RoomDetail } from '@hereabouts/contract';
import { prefetchHistory } from '@/features/chat/api';
import { call } from '@/shared/api';
import { pingNow } from '@/shared/position';
import { rememberRoom } from '@/shared/rooms';

export type JoinRequest = { asGuest: boolean; password?: string };

/** On a weak network Chat opens anyway, and its history follows. */
const HISTORY_WAIT = 2 * SECOND;

/** Resolves once Chat has something to show. */
function loadHistory(roomId: string): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, HISTORY_WAIT);
    void prefetchHistory(roomId).finally(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** The server makes one membership however often this is repeated. */
export async function joinRoom(id: string, body: JoinRequest): Promise<RoomDetail> {
  await pingNow();
  const room = await call('join', { params: { id }, body });
  await loadHistory(id);
  rememberRoom(room);
  return room;
}
