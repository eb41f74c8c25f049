import type { Me } from '@hereabouts/contract';
import type { Context, Transaction } from '../../platform/context';
import { weekOf } from './award-points';

export async function scoreOf(
  { db, clock }: Context,
  userId: string,
): Promise<Pick<Me, 'points' | 'weeklyPoints' | 'title'>> {
  const score = await db.selectFrom('scores').selectAll().where('userId', '=', userId).executeTakeFirst();
  const weeklyPoints = score?.week === weekOf(clock.now()) ? score.weeklyPoints : 0;
  return { points: score?.points ?? 0, weeklyPoints, title: null };
}

export async function forgetRewardsOf({ db }: Transaction, userId: string): Promise<void> {
  await db.deleteFrom('pointEvents').where('userId', '=', userId).execute();
  await db.deleteFrom('scores').where('userId', '=', userId).execute();
}
