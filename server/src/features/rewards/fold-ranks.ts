import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/pool';
import type { Row } from '../../platform/database/tables';
import { weekOf } from './earn';
import { ALL_TIME, placesOn, TOP_KEY } from './ranking';

const SPAN_SIZE = 1000;

/** A span that has dwindled becomes a move at its first key, which the span above then takes in. */
const dissolveSmallSpans = (db: Db, spanSize: number) =>
  sql`
    with small as (delete from rank_spans where size * 4 <= ${spanSize} and first_key > ${TOP_KEY} returning *)
    insert into rank_moves select board, first_key, size from small`.execute(db);

/** Moves on boards that nobody can ask for any more are dropped. */
const foldMoves = (db: Db, oldestWeek: number) =>
  sql`
    with moved as (delete from rank_moves returning *),
    net as (
      select board, key, sum(change) as change from moved where board = ${ALL_TIME} or board >= ${oldestWeek}
      group by board, key having sum(change) <> 0)
    insert into rank_spans (board, first_key, size)
    select board, coalesce(
      (select max(first_key) from rank_spans where board = net.board and first_key <= net.key), ${TOP_KEY}), sum(change)
    from net group by 1, 2
    on conflict (board, first_key) do update set size = rank_spans.size + excluded.size`.execute(db);

const split = (db: Db, { board, firstKey, size }: Row<'rankSpans'>, spanSize: number) =>
  sql`
    insert into rank_spans (board, first_key, size)
    select ${board}::int, case when piece = 0 then ${firstKey}::bigint else min(key) end, count(*)
    from (
      select key, (row_number() over (order by key) - 1) / ${spanSize} as piece
      from ${placesOn(board)} place where key >= ${firstKey} order by key limit ${size}) numbered
    group by piece
    on conflict (board, first_key) do update set size = excluded.size`.execute(db);

/** Folds the logged moves into the spans and keeps those near `spanSize`, in time that grows with the moves alone. */
export async function foldRanks({ db, clock }: Pick<Context, 'db' | 'clock'>, spanSize = SPAN_SIZE): Promise<void> {
  // Last week stays, for a node whose clock is behind this one's.
  const oldestWeek = weekOf(clock.now()) - 1;
  // In one snapshot, the scores are exactly what the folded moves describe, whatever commits meanwhile.
  await db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (tx) => {
      // Before the snapshot is taken, so that a second sweep sees what the first left. Readers and earners don't wait.
      await sql`lock table rank_spans in share row exclusive mode`.execute(tx);
      await tx.deleteFrom('rankSpans').where('board', '>', ALL_TIME).where('board', '<', oldestWeek).execute();
      await dissolveSmallSpans(tx, spanSize);
      await foldMoves(tx, oldestWeek);
      const large = await tx
        .selectFrom('rankSpans')
        .selectAll()
        .where('size', '>', 2 * spanSize)
        .execute();
      for (const span of large) await split(tx, span, spanSize);
    });
}
