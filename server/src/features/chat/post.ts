import { randomUUID } from 'node:crypto';
import type { Message } from '@hereabouts/contract';
import { sql } from 'kysely';
import type { RoomRecord } from '../../facts/rooms';
import type { User } from '../../platform/caller';
import type { Transaction } from '../../platform/context';
import { batchOf } from '../../platform/database/sql';
import { toPerson } from '../../rules/people';
import { deliver } from './deliver';
import { toMessage } from './present-message';

type Content = { body: string; unmasked?: string | null; clientId?: string | null };
export type Draft = { message: Message; userId: string } & Content;

/** Gives a message the next place in its room, which must be locked, and moves `room.lastSeq` on. */
export function draft(room: RoomRecord, author: User, kind: Message['kind'], content: Content, now: Date): Draft {
  const { body, unmasked = null, clientId = null } = content;
  const stored = { id: randomUUID(), roomId: room.id, seq: ++room.lastSeq, kind, body, clientId, createdAt: now };
  const message = toMessage({ ...stored, filtered: unmasked !== null }, toPerson(author));
  return { message, userId: author.id, body, unmasked };
}

export const draftLine = (room: RoomRecord, subject: User, line: NonNullable<Message['line']>, now: Date): Draft =>
  draft(room, subject, 'system', { body: line }, now);

const drafted = batchOf('draft', {
  roomId: 'uuid',
  seq: 'int',
  id: 'uuid',
  userId: 'uuid',
  kind: 'text',
  body: 'text',
  unmasked: 'text',
  clientId: 'text',
});

/** Stores drafts, all of one kind, and tells their rooms after the commit. Only text counts as a room's activity. */
export async function post(tx: Transaction, drafts: Draft[], now: Date): Promise<void> {
  if (drafts.length === 0) return;
  const rows = drafts.map(({ message, userId, body, unmasked }) => {
    const { roomId, seq, id, kind, clientId } = message;
    return { roomId, seq, id, userId, kind, body, unmasked, clientId };
  });
  await sql`
    with stored as (
      insert into messages (room_id, seq, id, user_id, kind, body, unmasked, client_id, created_at)
      select room_id, seq, id, user_id, kind, body, unmasked, client_id, ${now} from ${drafted(rows)}
      returning room_id, seq, kind, created_at)
    update rooms set last_seq = added.seq, last_activity_at = greatest(last_activity_at, added.text_at)
    from (
      select room_id, max(seq) as seq, max(created_at) filter (where kind = 'text') as text_at
      from stored group by room_id) added
    where rooms.id = added.room_id`.execute(tx.db);
  await deliver(
    tx,
    drafts.map(({ message }) => message),
    now,
  );
}
