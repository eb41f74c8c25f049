import type { Message } from '@hereabouts/contract';
import type { Transaction } from '../../platform/context';
import { anyId } from '../../platform/database/sql';
import { notify, type Notice } from './notify';

/** Tells the members who asked for it of the last join or leave that they may see in each room. */
export async function noticeLines(
  tx: Transaction,
  linesByRoom: Map<string, Message[]>,
  visibleTo: (userId: string, lines: Message[]) => Message[],
): Promise<void> {
  const listeners = await tx.db
    .selectFrom('memberships')
    .innerJoin('notificationPrefs', 'notificationPrefs.userId', 'memberships.userId')
    .select(['memberships.roomId', 'memberships.userId'])
    .where('roomId', '=', anyId(linesByRoom.keys()))
    .where('leftAt', 'is', null)
    .where((row) => row.ref('joinLeave'))
    .execute();
  const notices = listeners.flatMap(({ roomId, userId }): Notice[] => {
    const last = visibleTo(userId, linesByRoom.get(roomId) ?? []).findLast((line) => line.author.id !== userId);
    return last?.line ? [{ userId, roomId, kind: last.line, actorId: last.author.id }] : [];
  });
  await notify(tx, notices);
}
