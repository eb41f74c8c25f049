import { sql, type Expression } from 'kysely';
import type { Context } from '../platform/context';
import { anyId } from '../platform/database/sql';

/** SQL for the ids of everyone with a block, either way, between them and a user. */
export const blockedWith = (userId: string | Expression<string>) =>
  sql<string>`(select blocked_id from blocks where blocker_id = ${userId}
    union all select blocker_id from blocks where blocked_id = ${userId})`;

/** SQL for whether there is a block, either way, between two users. The offset keeps the planner from hashing all blocks. */
export const blockBetween = (a: string | Expression<string>, b: string | Expression<string>) =>
  sql<boolean>`(exists (select from blocks where blocker_id = ${a} and blocked_id = ${b} offset 0)
    or exists (select from blocks where blocker_id = ${b} and blocked_id = ${a} offset 0))`;

/** For each person with a block either way against any of these users, which of these users. */
export async function blocksAround({ db }: Context, userIds: Iterable<string>): Promise<Map<string, Set<string>>> {
  const ids = anyId(userIds);
  const { rows } = await sql<{ person: string; hidden: string }>`
    select blocked_id as person, blocker_id as hidden from blocks where blocker_id = ${ids}
    union all select blocker_id, blocked_id from blocks where blocked_id = ${ids}`.execute(db);
  const hiddenFrom = new Map<string, Set<string>>();
  for (const { person, hidden } of rows)
    hiddenFrom.set(person, (hiddenFrom.get(person) ?? new Set<string>()).add(hidden));
  return hiddenFrom;
}
