import { sql } from 'kysely';
import type { Context } from '../../../platform/context';
import type { Row } from '../../../platform/database/tables';
import { Refusal } from '../../../platform/errors';
import { pageOf, type Cursor } from './paging';

const MESSAGES_AROUND = 6;
/** What the author typed, before the filter. */
const AS_WRITTEN = sql<string | null>`coalesce(messages.unmasked, messages.body)`.as('text');

const reports = ({ db }: Context) =>
  db
    .selectFrom('reports')
    .innerJoin('users as target', 'target.id', 'targetUserId')
    .innerJoin('users as reporter', 'reporter.id', 'reporterId')
    .leftJoin('rooms', 'rooms.id', 'reports.roomId')
    .leftJoin('messages', 'messages.id', 'messageId')
    .selectAll('reports')
    .select(['target.username as targetName', 'reporter.username as reporterName', 'rooms.name as roomName'])
    .select(['messages.seq', 'messages.reported as hidden', AS_WRITTEN]);

export async function findReport(context: Context, id: string) {
  return reports(context)
    .where('reports.id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}
export type Report = Awaited<ReturnType<typeof findReport>>;

export const listReports = (context: Context, state: Row<'reports'>['state'], after?: Cursor) =>
  pageOf(reports(context).where('state', '=', state), 'reports', state === 'open' ? 'oldest' : 'newest', after);

export const reportsAgainst = (context: Context, userId: string, after?: Cursor) =>
  pageOf(reports(context).where('targetUserId', '=', userId), 'reports', 'newest', after);

/** The reported message with what was said around it, oldest first. Nothing else in a room is open to operators. */
export async function messagesAround({ db }: Context, { roomId, seq }: Report) {
  if (roomId === null || seq === null) return [];
  const said = db
    .selectFrom('messages')
    .innerJoin('users', 'users.id', 'userId')
    .select(['messages.id', 'userId', 'username', 'messages.createdAt', AS_WRITTEN])
    .where('roomId', '=', roomId)
    .where('kind', '=', 'text');
  const upTo = await said
    .where('seq', '<=', seq)
    .orderBy('seq', 'desc')
    .limit(MESSAGES_AROUND + 1)
    .execute();
  const since = await said.where('seq', '>', seq).orderBy('seq').limit(MESSAGES_AROUND).execute();
  return [...upTo.reverse(), ...since];
}
export type Said = Awaited<ReturnType<typeof messagesAround>>[number];
