import { sql } from 'kysely';
import { memberIdsOf, type RoomRecord } from '../../facts/rooms';
import type { User } from '../../platform/caller';
import type { Transaction } from '../../platform/context';
import { readersInsideSince } from '../../rules/reading';
import { earlier } from '../../rules/time';
import { closeLockedRoom } from './close-room';
import { endMembership } from './leave-room';
import { forgetPingOf } from './record-ping';

// Both take the user's rooms, locked with the user.

/** Closes a suspended user's rooms and ends their reading. They stay a member of the others, in case they are restored. */
export async function withdrawSuspended(tx: Transaction, userId: string, rooms: RoomRecord[]): Promise<void> {
  for (const room of rooms) if (room.creatorId === userId) await closeLockedRoom(tx, room, 'operator');
  const lapsed = earlier(readersInsideSince(tx.clock.now()), 1);
  await tx.db
    .updateTable('memberships')
    .set({ insideAt: lapsed })
    .where('userId', '=', userId)
    .where('leftAt', 'is', null)
    .where('insideAt', '>', lapsed)
    .execute();
  await forgetPingOf(tx, userId);
}

/** Takes a deleted user, whose name is already erased, out of every room, and erases where they were. */
export async function withdrawDeleted(tx: Transaction, user: User, rooms: RoomRecord[]): Promise<void> {
  for (const room of rooms) await endMembership(tx, room, user, 'left');
  await forgetPingOf(tx, user.id);
  // A centre may be the creator's exact spot. A tenth of a degree names only the area.
  await tx.db
    .updateTable('rooms')
    .set({ centerLat: sql`round(center_lat * 10) / 10`, centerLng: sql`round(center_lng * 10) / 10` })
    .where('creatorId', '=', user.id)
    .execute();

  const visited = await tx.db
    .selectFrom('memberships')
    .innerJoin('rooms', 'rooms.id', 'roomId')
    .select('roomId')
    .where('userId', '=', user.id)
    .where('checkAt', 'is not', null)
    .execute();
  for (const { roomId } of visited) tx.tell(await memberIdsOf(tx, roomId), 'history:changed', { roomId });
}
