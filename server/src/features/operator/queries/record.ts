import type { Context } from '../../../platform/context';
import { PAGE_SIZE, toPage } from './paging';

type Filter = { userId?: string; reportId?: string; after?: string };

/** What operators did, the latest first. */
export async function listActions({ db }: Context, { userId, reportId, after }: Filter) {
  let query = db
    .selectFrom('operatorActions')
    .leftJoin('users', 'users.id', 'userId')
    .leftJoin('rooms', 'rooms.id', 'roomId')
    .selectAll('operatorActions')
    .select(['username', 'rooms.name as roomName']);
  if (userId) query = query.where('userId', '=', userId);
  if (reportId) query = query.where('reportId', '=', reportId);
  if (after) query = query.where('operatorActions.id', '<', after);
  return toPage(
    await query
      .orderBy('operatorActions.id', 'desc')
      .limit(PAGE_SIZE + 1)
      .execute(),
    (last) => last.id,
  );
}
export type RecordedAction = Awaited<ReturnType<typeof listActions>>['items'][number];
