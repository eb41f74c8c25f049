import { sql } from 'kysely';
import type { Context, Transaction } from '../../platform/context';

/** A board is this, or the number of a week. */
export const ALL_TIME = 0;
/** Below every key. */
export const TOP_KEY = sql<string>`(-9223372036854775807)`;

/** SQL for everyone on a board, as `user_id`, `points` and `key`. The lowest key is first. */
export const placesOn = (board: number) =>
  board === ALL_TIME
    ? sql`(select user_id, points, all_key as key from scores where ranked)`
    : sql`(select user_id, weekly_points as points, week_key as key from scores where ranked and week = ${board})`;

/** SQL for the rows of `rank_moves` by which these rows of `scores` arrive on both their boards, or leave them. */
export const movesOf = (scores: string, change: 1 | -1) =>
  sql.raw(`select board, key, ${change} from ${scores},
    lateral (values (${ALL_TIME}, all_key), (week, week_key)) as place (board, key) where ranked`);

/**
 * An exact rank that never counts a whole board: the sizes of the spans above the user's, the moves above it that the
 * sweep has yet to fold in, and the live rows from the start of that span. One statement, so that all three agree.
 */
export async function placeOf({ db }: Context, board: number, userId: string) {
  const { rows } = await sql<{ rank: number; points: number }>`
    with mine as materialized (
      select points, key, coalesce(
        (select max(first_key) from rank_spans where board = ${board} and first_key <= place.key), ${TOP_KEY}) as span
      from ${placesOn(board)} place where user_id = ${userId})
    select points, (
      (select coalesce(sum(size), 0) from rank_spans where board = ${board} and first_key < mine.span)
      + (select coalesce(sum(change), 0) from rank_moves where board = ${board} and key < mine.span)
      + (select count(*) from ${placesOn(board)} place where key between mine.span and mine.key))::int as rank
    from mine`.execute(db);
  return rows[0] ?? { rank: null, points: 0 };
}

/** Takes a locked user off the leaderboards, or puts them back where their points place them. */
export async function setRanked({ db }: Transaction, userId: string, ranked: boolean): Promise<void> {
  await sql`
    with changed as (
      update scores set ranked = ${ranked} where user_id = ${userId} and ranked <> ${ranked}
      returning all_key, week, week_key, true as ranked)
    insert into rank_moves ${movesOf('changed', ranked ? 1 : -1)}`.execute(db);
}
