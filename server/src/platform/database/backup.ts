// A backup is gzipped text that both databases write and read. Its first line is a JSON header, each line after is a
// table's name, a tab and a row as JSON, and the last is END. Unlogged tables, which hold positions, are left out.
import { createReadStream, createWriteStream, existsSync, renameSync, rmSync } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { sql } from 'kysely';
import { z } from 'zod';
import { codeOf, SetupError } from '../errors';
import { appliedMigrations, knownMigrations, migrate } from './migrate';
import type { Db } from './pool';

const ROWS_AT_ONCE = 500;
const END = 'END';

const headerSchema = z.object({
  hereaboutsBackup: z.literal(1),
  migrations: z.array(z.string()),
  sequences: z.array(z.object({ name: z.string(), value: z.string() })),
});

/** In the order of their creation, which puts each after those that it refers to. */
async function loggedTables(db: Db): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select relname as name from pg_class
    where relnamespace = current_schema()::regnamespace and relkind = 'r' and relpersistence = 'p' order by oid`.execute(
    db,
  );
  return rows.map((row) => row.name);
}

async function* dump(tx: Db): AsyncGenerator<string> {
  const { rows: sequences } = await sql<{ name: string; value: string }>`
    select sequencename as name, last_value::text as value from pg_sequences
    where schemaname = current_schema() and last_value is not null`.execute(tx);
  yield `${JSON.stringify({ hereaboutsBackup: 1, migrations: await appliedMigrations(tx), sequences })}\n`;
  for (const table of await loggedTables(tx)) {
    if (table === 'migrations') continue;
    await sql`declare dumped no scroll cursor for select row_to_json(t)::text as row from ${sql.table(table)} t`.execute(
      tx,
    );
    for (;;) {
      const { rows } = await sql<{ row: string }>`fetch ${sql.lit(ROWS_AT_ONCE)} from dumped`.execute(tx);
      if (rows.length === 0) break;
      yield rows.map(({ row }) => `${table}\t${row}\n`).join('');
    }
    await sql`close dumped`.execute(tx);
  }
  yield `${END}\n`;
}

/** Writes one moment of the database, so a server on PostgreSQL can keep running. */
export async function writeBackup(db: Db, file: string): Promise<void> {
  if (existsSync(file)) throw new SetupError(`${file} exists already. Choose another name.`);
  if (!(await loggedTables(db)).includes('migrations')) {
    throw new SetupError('There is nothing to back up here. Check DATA_DIR or DATABASE_URL.');
  }
  const draft = `${file}.part`;
  try {
    await db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute((tx) => pipeline(dump(tx), createGzip(), createWriteStream(draft, { mode: 0o600, flush: true })));
    renameSync(draft, file);
  } catch (error) {
    rmSync(draft, { force: true });
    throw codeOf(error).startsWith('E') ? new SetupError(`Cannot write ${file} (${codeOf(error)}).`) : error;
  }
}

/** Not `readline`, which in newer Node also breaks at U+2028, as a row may hold. */
async function* linesOf(file: string): AsyncGenerator<string> {
  try {
    const input = createGunzip();
    // A failure to read destroys `input`, which ends the lines with that error.
    pipeline(createReadStream(file), input).catch(() => {});
    let rest = '';
    for await (const text of input.setEncoding('utf8')) {
      const lines = `${rest}${text}`.split('\n');
      rest = lines.pop() ?? '';
      yield* lines;
    }
  } catch (error) {
    throw new SetupError(`Cannot read ${file} as a backup (${codeOf(error)}).`);
  }
}

function readHeader(line: string | undefined, file: string) {
  try {
    return headerSchema.parse(JSON.parse(line ?? ''));
  } catch {
    throw new SetupError(`${file} is not a Hereabouts backup.`);
  }
}

async function loadRows(tx: Db, lines: AsyncIterable<string>): Promise<boolean> {
  let [table, rows] = ['', [] as string[]];
  for await (const line of lines) {
    const [name = '', row = ''] = line.split('\t', 2);
    if (rows.length > 0 && (name !== table || rows.length >= ROWS_AT_ONCE)) {
      await sql`
        insert into ${sql.table(table)} overriding system value
        select * from json_populate_recordset(null::${sql.table(table)}, ${`[${rows.join(',')}]`})`.execute(tx);
      rows = [];
    }
    if (line === END) return true;
    table = name;
    rows.push(row);
  }
  return false;
}

/** Fills an empty database, all or nothing: first the tables as the backup knew them, then its rows, then newer migrations. */
export async function restoreBackup(db: Db, file: string): Promise<void> {
  const lines = linesOf(file);
  const { migrations, sequences } = readHeader((await lines.next()).value, file);
  if (!migrations.every((name) => knownMigrations().includes(name))) {
    throw new SetupError(`${file} is from a newer release of Hereabouts. Upgrade to restore it.`);
  }
  await db.transaction().execute(async (tx) => {
    if ((await loggedTables(tx)).includes('migrations')) {
      throw new SetupError('A backup is restored only into an empty database: a new DATA_DIR, or a new DATABASE_URL.');
    }
    await migrate(tx, migrations);
    const tables = (await loggedTables(tx)).filter((table) => table !== 'migrations').map((table) => sql.table(table));
    await sql`truncate ${sql.join(tables)}`.execute(tx);
    // What the triggers would derive from the rows is in the backup too.
    for (const table of tables) await sql`alter table ${table} disable trigger user`.execute(tx);
    if (!(await loadRows(tx, lines))) throw new SetupError(`${file} is cut short. Nothing was restored.`);
    for (const table of tables) await sql`alter table ${table} enable trigger user`.execute(tx);
    for (const { name, value } of sequences) await sql`select setval(${name}, ${value})`.execute(tx);
    await migrate(tx);
  });
  await sql`analyze`.execute(db);
}
