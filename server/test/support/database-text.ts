import { sql } from 'kysely';
import type { TestServer } from './server';

/** Every row of every table, as text, by table. */
export async function databaseText(server: TestServer): Promise<Record<string, string>> {
  const tables = await server.sql<{
    name: string;
  }>`select tablename as name from pg_tables where schemaname = 'public' order by 1`;
  const text: Record<string, string> = {};
  for (const { name } of tables) {
    const rows = await server.sql<{ row: string }>`select t::text as row from ${sql.table(name)} t order by 1`;
    text[name] = rows.map(({ row }) => row).join('\n');
  }
  return text;
}
