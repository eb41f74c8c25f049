import { DAY } from '@hereabouts/contract';
import { sql } from 'kysely';
import type { RoomRecord } from '../../facts/rooms';
import type { Transaction } from '../../platform/context';
import { anyId, batchOf } from '../../platform/database/sql';
import type { Row } from '../../platform/database/tables';

/** Something that earns points. The caller leaves out guests, and rooms that were explored before. */
export type Deed = { userId: string; kind: Row<'pointEvents'>['kind']; room: RoomRecord };

const POINTS = { room_created: 10, message_sent: 1, room_explored: 5 };
const ROOMS_A_DAY = 5;
const MESSAGES_A_DAY = 100;

export const dayOf = (time: Date): number => Math.floor(time.getTime() / DAY);
/** The epoch was a Thursday, three days into its week. */
export const weekOf = (time: Date): number => Math.floor((dayOf(time) + 3) / 7);

const events = batchOf('event', { userId: 'uuid', kind: 'text', roomId: 'uuid', points: 'int' });
const totals = batchOf('total', {
  userId: 'uuid',
  points: 'int',
  week: 'int',
  weeklyPoints: 'int',
  day: 'int',
  roomsToday: 'int',
  messagesToday: 'int',
});

/** Pays for deeds within the daily caps, in the commit that does them. Their users must be locked. */
export async function awardPoints(tx: Transaction, deeds: Deed[], now: Date): Promise<void> {
  if (deeds.length === 0) return;
  const [day, week] = [dayOf(now), weekOf(now)];
  const ids = anyId(deeds.map((deed) => deed.userId));
  const stored = await tx.db.selectFrom('scores').selectAll().where('userId', '=', ids).execute();
  const scores = new Map(stored.map((score) => [score.userId, score]));
  const changed = new Set<Row<'scores'>>();
  const paid = [];
  for (const { userId, kind, room } of deeds) {
    const score = scores.get(userId) ?? {
      userId,
      points: 0,
      week,
      weeklyPoints: 0,
      day,
      roomsToday: 0,
      messagesToday: 0,
    };
    scores.set(userId, score);
    if (score.day < day) Object.assign(score, { day, roomsToday: 0, messagesToday: 0 });
    if (score.week < week) Object.assign(score, { week, weeklyPoints: 0 });
    if (kind === 'room_created' && score.roomsToday >= ROOMS_A_DAY) continue;
    if (kind === 'message_sent' && score.messagesToday >= MESSAGES_A_DAY) continue;
    if (kind === 'room_created') score.roomsToday++;
    if (kind === 'message_sent') score.messagesToday++;
    score.points += POINTS[kind];
    score.weeklyPoints += POINTS[kind];
    changed.add(score);
    paid.push({ userId, kind, roomId: room.id, points: POINTS[kind] });
  }
  if (paid.length === 0) return;
  await sql`
    with logged as (
      insert into point_events (user_id, kind, room_id, points, created_at)
      select user_id, kind, room_id, points, ${now} from ${events(paid)})
    insert into scores (user_id, points, week, weekly_points, day, rooms_today, messages_today)
    select user_id, points, week, weekly_points, day, rooms_today, messages_today from ${totals([...changed])}
    on conflict (user_id) do update
    set (points, week, weekly_points, day, rooms_today, messages_today) = (excluded.points, excluded.week,
      excluded.weekly_points, excluded.day, excluded.rooms_today, excluded.messages_today)`.execute(tx.db);
}
