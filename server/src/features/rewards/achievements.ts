import type { Achievement } from '@hereabouts/contract';
import { sql } from 'kysely';
import { present } from '../../platform/collections';
import type { Context, Transaction } from '../../platform/context';
import { batchOf } from '../../platform/database/sql';
import { notify } from '../notices/notify';
import { badgeUrlOf } from './badges';
import { ACHIEVEMENTS, ACHIEVEMENTS_BY_ID } from './catalogue';
import { emptyScore, tallyOf } from './earn';

type Award = { userId: string; achievementId: string };

const awards = batchOf('award', { userId: 'uuid', achievementId: 'text' });

/** Grants those that are not yet held, each with a notice. */
export async function grantAchievements(tx: Transaction, due: Award[], now: Date): Promise<void> {
  if (due.length === 0) return;
  const { rows } = await sql<Award>`
    insert into user_achievements (user_id, achievement_id, earned_at)
    select user_id, achievement_id, ${now} from ${awards(due)}
    on conflict do nothing returning user_id, achievement_id`.execute(tx.db);
  await notify(
    tx,
    rows.map(({ userId, achievementId }) => {
      const { id, name } = present(ACHIEVEMENTS_BY_ID.get(achievementId));
      return { userId, kind: 'achievement', achievement: { id, name } };
    }),
  );
}

/** What a user holds, the last earned first. */
export const awardsOf = ({ db }: Context, userId: string) =>
  db
    .selectFrom('userAchievements')
    .select(['achievementId', 'earnedAt'])
    .where('userId', '=', userId)
    .orderBy('earnedAt', 'desc')
    .orderBy('achievementId')
    .execute();

export async function listAchievements(context: Context, userId: string): Promise<Achievement[]> {
  const score = await context.db.selectFrom('scores').selectAll().where('userId', '=', userId).executeTakeFirst();
  const tally = tallyOf(score ?? emptyScore(userId));
  const earned = new Map((await awardsOf(context, userId)).map((award) => [award.achievementId, award.earnedAt]));
  return ACHIEVEMENTS.map(({ id, name, description, kind, threshold }) => ({
    id,
    name,
    description,
    threshold,
    progress: earned.has(id) ? threshold : Math.min(threshold, tally[kind]),
    earnedAt: earned.get(id)?.toISOString() ?? null,
    badgeUrl: badgeUrlOf(id),
    lockedBadgeUrl: badgeUrlOf(id, true),
  }));
}
