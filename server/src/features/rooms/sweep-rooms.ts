import { sql } from 'kysely';
import { lockRooms, type RoomRecord } from '../../facts/rooms';
import { transact, type Context, type Transaction } from '../../platform/context';
import { anyId, batchOf } from '../../platform/database/sql';
import { closingOf, isGone, nextClosing } from '../../rules/closing';
import { settleChatNotices } from '../notices/inbox';
import { closeLockedRoom } from './close-room';

const ROOMS_A_COMMIT = 100;

const checks = batchOf('next', { id: 'uuid', checkAt: 'timestamptz' });

/** Ends the memberships of rooms that are gone, so that no user's list grows with their past. Messages stay, for operators. */
async function hideRooms(tx: Transaction, rooms: RoomRecord[], now: Date): Promise<void> {
  if (rooms.length === 0) return;
  const ids = anyId(rooms.map((room) => room.id));
  const members = await tx.db
    .updateTable('memberships')
    .set({ leftAt: now })
    .where('roomId', '=', ids)
    .where('leftAt', 'is', null)
    .returning(['roomId', 'userId'])
    .execute();
  await settleChatNotices(tx, members);
  await tx.db.deleteFrom('passwordTries').where('roomId', '=', ids).execute();
  await tx.db.deleteFrom('bans').where('roomId', '=', ids).execute();
  await tx.db.updateTable('rooms').set({ checkAt: null, passwordHash: null }).where('id', '=', ids).execute();
}

async function sweepSome(tx: Transaction, ids: string[]): Promise<void> {
  const rooms = [...(await lockRooms(tx, ids)).values()];
  const now = tx.clock.now();
  const stillOpen = [];
  for (const room of rooms) {
    const closing = closingOf(room, now);
    if (closing) await closeLockedRoom(tx, room, closing.reason);
    else stillOpen.push({ id: room.id, checkAt: nextClosing(room).at });
  }
  await sql`update rooms set check_at = next.check_at from ${checks(stillOpen)} where rooms.id = next.id`.execute(
    tx.db,
  );
  await hideRooms(
    tx,
    rooms.filter((room) => isGone(room, now)),
    now,
  );
}

/** Records and announces the closings that have come due, and hides rooms a day after. */
export async function sweepRooms(context: Context): Promise<void> {
  const now = context.clock.now();
  for (;;) {
    const due = await context.db
      .selectFrom('rooms')
      .select('id')
      .where('checkAt', '<=', now)
      .orderBy('checkAt')
      .limit(ROOMS_A_COMMIT)
      .execute();
    if (due.length > 0)
      await transact(context, (tx) =>
        sweepSome(
          tx,
          due.map((room) => room.id),
        ),
      );
    if (due.length < ROOMS_A_COMMIT) return;
  }
}
