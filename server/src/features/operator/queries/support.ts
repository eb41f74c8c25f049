import { sql } from 'kysely';
import type { Context } from '../../../platform/context';
import type { Row } from '../../../platform/database/tables';
import { pageOf, type Cursor } from './paging';

export function listRequests({ db }: Context, state: Row<'supportRequests'>['state'], after?: Cursor) {
  const requests = db
    .selectFrom('supportRequests')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('supportRequests')
    .select(['username', 'status'])
    .where('state', '=', state);
  return pageOf(requests, 'supportRequests', state === 'open' ? 'oldest' : 'newest', after);
}
export type SupportRequest = Awaited<ReturnType<typeof listRequests>>['items'][number];

export const MOST_COUNTED = 99;

/** How many wait in each queue, counted to one past MOST_COUNTED. */
export async function countWaiting({ db }: Context) {
  const open = (table: string) =>
    sql<number>`(select count(*)::int from (
      select from ${sql.table(table)} where state = 'open' limit ${sql.lit(MOST_COUNTED + 1)}) waiting)`;
  return db
    .selectNoFrom([open('reports').as('reports'), open('supportRequests').as('support')])
    .executeTakeFirstOrThrow();
}
