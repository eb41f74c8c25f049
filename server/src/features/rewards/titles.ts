import type { Title } from '@hereabouts/contract';
import { sql } from 'kysely';

export const TOP_RANKS = 100;

/** The title for a rank on the all-time board. */
export function titleOf(rank: number | null | undefined): Title | null {
  if (!rank || rank > TOP_RANKS) return null;
  if (rank === 1) return 'World Champion';
  return rank <= 10 ? 'Elite' : 'Contender';
}

/** SQL for the all-time rank of the current row of `scores`, counted only as far as titles go. */
export const TITLE_RANK = sql<number | null>`case when scores.ranked then (
  select count(*)::int + 1 from (
    select from scores above where above.ranked and above.all_key < scores.all_key
    order by above.all_key limit ${sql.lit(TOP_RANKS)}) counted) end`;
