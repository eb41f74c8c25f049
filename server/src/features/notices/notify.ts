import { NOTICE_KINDS, type NoticeCategory, type NoticeKind, type NoticePrefs } from '@hereabouts/contract';
import { sql } from 'kysely';
import type { Transaction } from '../../platform/context';
import { anyId, batchOf } from '../../platform/database/sql';

export const DEFAULT_PREFS: NoticePrefs = {
  newMessage: true,
  joinLeave: false,
  nearbyRoom: true,
  achievement: true,
  moderation: true,
};

export type Notice = {
  userId: string;
  kind: NoticeKind;
  roomId?: string;
  actorId?: string;
  achievement?: { id: string; name: string };
  until?: Date;
};

/** SQL for the categories about what goes on in a chat. Each has one unread entry a room, and none while it is on screen. */
export const ABOUT_A_CHAT = sql<boolean>`category in ('newMessage', 'joinLeave')`;

const notices = batchOf('notice', {
  userId: 'uuid',
  category: 'text',
  kind: 'text',
  roomId: 'uuid',
  actorId: 'uuid',
  achievement: 'jsonb',
  until: 'timestamptz',
});

/** The one way to the inbox and the push gateway. Pass only people who could see the thing, and a chat's notice once each. */
export async function notify(tx: Transaction, all: Notice[]): Promise<void> {
  if (all.length === 0) return;
  const stored = await tx.db
    .selectFrom('notificationPrefs')
    .selectAll()
    .where('userId', '=', anyId(all.map((notice) => notice.userId)))
    .execute();
  const prefs = new Map(stored.map((row) => [row.userId, row]));
  const wanted = all
    .map((notice) => ({ ...notice, category: NOTICE_KINDS[notice.kind] }))
    .filter(({ userId, category }) => (prefs.get(userId) ?? DEFAULT_PREFS)[category]);
  if (wanted.length === 0) return;

  const { rows } = await sql<{ userId: string; category: NoticeCategory; kind: NoticeKind; roomId: string | null }>`
    insert into inbox (user_id, category, kind, room_id, actor_id, achievement, until, created_at)
    select user_id, category, kind, room_id, actor_id, achievement, until, ${tx.clock.now()}
    from ${notices(wanted)}
    where (select status from users where id = notice.user_id) = 'active'
      and not (${ABOUT_A_CHAT} and exists (select from views where (room_id, user_id) = (notice.room_id, notice.user_id)))
    on conflict (user_id, room_id, category) where not read and ${ABOUT_A_CHAT}
    do update set kind = excluded.kind, actor_id = excluded.actor_id, created_at = excluded.created_at
    returning user_id, category, kind, room_id`.execute(tx.db);

  tx.tell(
    rows.map((row) => row.userId),
    'inbox:changed',
    {},
  );
  for (const { userId, category, kind, roomId } of rows)
    tx.afterCommit(() => tx.push.send(userId, category, { kind, roomId }));
}
