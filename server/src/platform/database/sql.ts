import { sql, type RawBuilder } from 'kysely';

/** The right side of `=` for a list of ids. Unlike `in`, it keeps a statement's text the same for every list. */
export const anyId = (ids: Iterable<string>) => sql<string>`any(${[...ids]}::uuid[])`;

type SqlType = 'uuid' | 'text' | 'int' | 'float8' | 'boolean' | 'timestamptz' | 'jsonb';

export const snakeCase = (name: string) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/**
 * Declares a table made of many objects, to write or look up all of them in one statement. The result turns the objects
 * into a `from` item named `alias`, with the listed properties as its columns, in that order, and `place` counting from 1.
 */
export function batchOf<Column extends string>(alias: string, columns: Record<Column, SqlType>) {
  const names = Object.keys(columns) as Column[];
  const tail = sql.raw(`as ${alias} (${names.map(snakeCase).join(', ')}, place)`);
  const types = names.map((name) => [name, sql.raw(`${columns[name]}[]`)] as const);
  return (items: readonly Partial<Record<Column, unknown>>[]): RawBuilder<unknown> => {
    // One array a column, which PostgreSQL reads several times faster than JSON.
    const arrays = types.map(([name, type]) => sql`${items.map((item) => item[name])}::${type}`);
    // The limit drops nothing. It has the planner expect one row, and so look each up by key in a table of any size.
    return sql`(select * from unnest(${sql.join(arrays)}) with ordinality limit ${items.length}) ${tail}`;
  };
}
