import { sql, type RawBuilder } from 'kysely';

/** The right side of `=` for a list of ids. Unlike `in`, it keeps a statement's text the same for every list. */
export const anyId = (ids: Iterable<string>) => sql<string>`any(${[...ids]}::uuid[])`;

type SqlType = 'uuid' | 'uuid[]' | 'text' | 'int' | 'float8' | 'boolean' | 'timestamptz' | 'jsonb';

export const snakeCase = (name: string) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/**
 * Declares a table made of many objects, to write or look up all of them in one statement. The result turns the objects
 * into a `from` item named `alias`, with the listed properties as its columns, in that order, and `place` counting from 1.
 */
export function batchOf<Column extends string>(alias: string, columns: Record<Column, SqlType>) {
  const names = Object.keys(columns) as Column[];
  const types = names.map((name) => `"${name}" ${columns[name]}`);
  const tail = sql.raw(
    `as (${types.join(', ')})) with ordinality as ${alias} (${names.map(snakeCase).join(', ')}, place)`,
  );
  return (items: readonly Partial<Record<Column, unknown>>[]): RawBuilder<unknown> => {
    const rows = items.map((item) => {
      const row: Partial<Record<Column, unknown>> = {};
      for (const name of names) row[name] = item[name];
      return row;
    });
    return sql`rows from (json_to_recordset(${JSON.stringify(rows)}) ${tail}`;
  };
}
