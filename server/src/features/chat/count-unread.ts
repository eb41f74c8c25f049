import { LIMITS } from '@hereabouts/contract';
import { sql } from 'kysely';
import type { User } from '../../platform/caller';
import type { Context } from '../../platform/context';
import { anyId } from '../../platform/database/sql';
import { MOST_SCANNED, shownTo } from './visible-messages';

/** By room, how many of other people's messages a member has not had on screen. */
export async function countUnread(
  { db }: Context,
  reader: User,
  roomIds: string[],
  now: Date,
): Promise<Map<string, number>> {
  const { rows } = await sql<{ roomId: string; unread: number }>`
    select m.room_id, (
      select count(*)::int from (
        select from messages
        where room_id = m.room_id and seq > m.read_seq
          and seq <= m.read_seq + ${MOST_SCANNED}
          and kind = 'text' and user_id <> m.user_id and ${shownTo(reader, sql.ref('m.lines_after_seq'), now)}
        limit ${LIMITS.unreadCount}) unseen) as unread
    from memberships m
    where m.user_id = ${reader.id} and m.room_id = ${anyId(roomIds)} and m.left_at is null
      and not exists (select from views where (room_id, user_id) = (m.room_id, m.user_id))`.execute(db);
  return new Map(rows.map((row) => [row.roomId, row.unread]));
}
