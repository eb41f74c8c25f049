import { idInput } from '@hereabouts/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';

export const PAGE_SIZE = 25;

/** `next` is the cursor for the page after, if there is one. */
export type Page<Item> = { items: Item[]; next: string | null };

/** The last row of the page before. Unlike a page number, it skips nothing when rows leave a queue meanwhile. */
export const cursorSchema = z
  .string()
  .transform((cursor) => cursor.split('_'))
  .pipe(z.tuple([z.iso.datetime().regex(/^2/), idInput]));
export type Cursor = z.output<typeof cursorSchema>;

/** Takes one row more than a page holds. */
export function toPage<Item>(rows: Item[], cursorOf: (last: Item) => string): Page<Item> {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return { items: rows.slice(0, PAGE_SIZE), next: last ? cursorOf(last) : null };
}

/** One page of a query, in the order that the rows of `table` were made. */
export async function pageOf<Db, Joined extends keyof Db, Item extends { id: string; createdAt: Date }>(
  query: SelectQueryBuilder<Db, Joined, Item>,
  table: Joined & string,
  first: 'oldest' | 'newest',
  after?: Cursor,
): Promise<Page<Item>> {
  const [time, id] = [sql.ref(`${table}.createdAt`), sql.ref(`${table}.id`)];
  const [direction, beyond] = first === 'oldest' ? (['asc', sql`>`] as const) : (['desc', sql`<`] as const);
  const rest = after ? query.where(sql<boolean>`(${time}, ${id}) ${beyond} (${after[0]}, ${after[1]})`) : query;
  const rows = await rest
    .orderBy(time, direction)
    .orderBy(id, direction)
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(rows, (last) => `${last.createdAt.toISOString()}_${last.id}`);
}
