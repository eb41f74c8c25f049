import { execFile } from 'node:child_process';
import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { tempFolder } from './cleanup';
import { freePort, LOOPBACK } from './free-port';
import { findProgram, serviceAccount } from './programs';
import { startRestartable, type Restartable } from './service';

export const INSTALL_POSTGRES = 'apt-get install postgresql';

const DEBIAN_ROOT = '/usr/lib/postgresql';
const NOT_DURABLE = { fsync: 'off', synchronous_commit: 'off', full_page_writes: 'off' };

/** The folder of PostgreSQL's programs. Debian keeps them off PATH, in a folder for each version. */
function programFolder(): string | undefined {
  const versions = existsSync(DEBIAN_ROOT) ? readdirSync(DEBIAN_ROOT).sort((a, b) => Number(b) - Number(a)) : [];
  const initdb = findProgram(
    'initdb',
    versions.map((version) => join(DEBIAN_ROOT, version, 'bin')),
  );
  return initdb && dirname(realpathSync(initdb));
}

export const hasPostgres = () => programFolder() !== undefined;

/** Runs SQL on a connection of its own. */
export async function runSql<Row extends pg.QueryResultRow>(url: string, sql: string, values?: unknown[]) {
  const client = new pg.Client(url);
  // A lost connection also rejects the query.
  client.on('error', () => {});
  await client.connect();
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

export interface PostgresOptions {
  /** Whether commits wait for the disk. Off by default, for speed; without it a pause may lose the last commits. */
  durable?: boolean;
  /** Lines of postgresql.conf. */
  settings?: Record<string, string | number>;
}

export interface Postgres extends Restartable {
  /** Makes an empty database and returns its address. */
  createDatabase(name: string): Promise<string>;
}

/** A throw-away cluster in a temporary folder, on a free loopback port. */
export async function startPostgres({ durable = false, settings = {} }: PostgresOptions = {}): Promise<Postgres> {
  const programs = programFolder();
  if (!programs) throw new Error(`PostgreSQL is not installed. Install it with: ${INSTALL_POSTGRES}`);
  const account = serviceAccount();
  const folder = tempFolder('postgres', account);
  const inFolder = { ...account, cwd: folder.path };
  await promisify(execFile)(
    join(programs, 'initdb'),
    ['-D', 'data', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync'],
    inFolder,
  );

  const port = await freePort();
  const urlOf = (database: string) => `postgres://postgres@${LOOPBACK}:${port}/${database}`;
  const url = urlOf('postgres');
  const config = {
    port,
    listen_addresses: LOOPBACK,
    unix_socket_directories: '',
    ...(durable ? {} : NOT_DURABLE),
    ...settings,
  };
  const cluster = await startRestartable(
    { url, port },
    {
      ...inFolder,
      command: join(programs, 'postgres'),
      args: ['-D', 'data', ...Object.entries(config).flatMap(([name, value]) => ['-c', `${name}=${value}`])],
      isReady: () => runSql(url, 'select 1').then(() => true),
      // The immediate shutdown: unlike SIGKILL, it ends the backends and frees the shared memory.
      killSignal: 'SIGQUIT',
    },
    folder.remove,
  );
  return Object.assign(cluster, {
    createDatabase: (name: string) =>
      runSql(url, `create database ${pg.escapeIdentifier(name)}`).then(() => urlOf(name)),
  });
}
