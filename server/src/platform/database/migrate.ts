import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';
import { SetupError } from '../errors';
import { MIGRATIONS_FOLDER } from '../folders';
import type { Db } from './pool';

export const knownMigrations = (): string[] =>
  readdirSync(MIGRATIONS_FOLDER)
    .filter((file) => file.endsWith('.sql'))
    .sort();

export async function appliedMigrations(db: Db): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`select name from migrations order by name`.execute(db);
  return rows.map((row) => row.name);
}

/** Applies the missing migrations, all or none. Nodes that start together take turns at the lock. */
export async function migrate(db: Db, wanted = knownMigrations()): Promise<void> {
  const run = async (tx: Db) => {
    await sql`select pg_advisory_xact_lock(hashtext('hereabouts migrations'))`.execute(tx);
    await sql`create table if not exists migrations (name text primary key)`.execute(tx);
    const applied = await appliedMigrations(tx);
    const unknown = applied.find((name) => !wanted.includes(name));
    if (unknown) {
      throw new SetupError(
        `The database is from a newer release of Hereabouts (it has ${unknown}). Upgrade to open it.`,
      );
    }
    for (const name of wanted.filter((file) => !applied.includes(file))) {
      await sql.raw(readFileSync(path.join(MIGRATIONS_FOLDER, name), 'utf8')).execute(tx);
      await sql`insert into migrations values (${name})`.execute(tx);
    }
  };
  await (db.isTransaction ? run(db) : db.transaction().execute(run));
}
