import { sql } from 'kysely';
import type { Logger } from 'pino';
import { codeOf, SetupError } from '../errors';
import type { Settings } from '../settings';
import { connectPool, type Db } from './pool';

export type Database = {
  db: Db;
  embedded: boolean;
  /** Does what PostgreSQL's background workers would, where there are none. */
  tidy(): Promise<void>;
  close(): Promise<void>;
};

async function openEmbedded(dataDir: string | null, log: Logger): Promise<Database> {
  // Loaded on demand, so that a node on PostgreSQL does not hold it in memory.
  const { startEmbeddedDatabase } = await import('./embedded');
  const embedded = await startEmbeddedDatabase(dataDir);
  // All connections would share its one session and see each other's transactions, so there is exactly one.
  const db = connectPool({ host: embedded.socketFolder, port: 5432, user: 'postgres', ssl: false, max: 1 }, log);
  return {
    db,
    embedded: true,
    async tidy() {
      await sql`vacuum`.execute(db);
      await sql`checkpoint`.execute(db);
    },
    async close() {
      await db.destroy();
      await embedded.close();
    },
  };
}

async function openPostgres(connectionString: string, log: Logger): Promise<Database> {
  const db = connectPool({ connectionString, max: 10, application_name: 'hereabouts' }, log);
  try {
    await sql`select`.execute(db);
  } catch (error) {
    await db.destroy();
    const reason = (error instanceof Error && error.message) || codeOf(error);
    throw new SetupError(`Cannot open the database at DATABASE_URL: ${reason}`);
  }
  return { db, embedded: false, tidy: async () => {}, close: () => db.destroy() };
}

export const openDatabase = ({ databaseUrl, dataDir }: Settings, log: Logger): Promise<Database> =>
  databaseUrl ? openPostgres(databaseUrl, log) : openEmbedded(dataDir, log);
