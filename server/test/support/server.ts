import { randomUUID } from 'node:crypto';
import type { NoticeCategory } from '@hereabouts/contract';
import { sql } from 'kysely';
import { runSql } from '../../../scripts/services/postgres';
import type { PushPayload } from '../../src/platform/push';
import { readSettings } from '../../src/platform/settings';
import { startServer } from '../../src/server';
import { httpClient } from './client';
import { createTestClock, type TestClock } from './clock';
import { signUp, type PersonOptions } from './person';

/** Set by the test runner for its pass on real PostgreSQL. Tests never read DATABASE_URL or DATA_DIR. */
export const TEST_POSTGRES_URL = process.env.TEST_POSTGRES_URL;

/** Makes an empty database in the test runner's PostgreSQL. */
export async function newPostgresDatabase(): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runSql(TEST_POSTGRES_URL as string, `create database ${name}`);
  return new URL(`/${name}`, TEST_POSTGRES_URL).href;
}

export type TestServerOptions = {
  /** Settings, by their names in the environment. With no DATABASE_URL or DATA_DIR, the database is a throw-away one. */
  env?: Record<string, string>;
  clock?: TestClock;
  webFolder?: string;
};

/** The real server, in this process, on a free loopback port, with a clock that the test moves. */
export async function startTestServer({ env = {}, clock = createTestClock(), webFolder }: TestServerOptions = {}) {
  const throwAway = !env.DATABASE_URL && !env.DATA_DIR;
  const DATABASE_URL = throwAway && TEST_POSTGRES_URL ? await newPostgresDatabase() : undefined;
  const settings = readSettings({ PORT: '0', DATABASE_URL, ...env });
  const logs: string[] = [];
  const pushes: ({ userId: string; category: NoticeCategory } & PushPayload)[] = [];
  const pushTokens: string[] = [];

  const server = await startServer(
    { ...settings, dataDir: env.DATA_DIR ?? null },
    {
      clock,
      webFolder,
      push: {
        register: (token) => void pushTokens.push(token),
        send: (userId, category, payload) => void pushes.push({ userId, category, ...payload }),
      },
      logTo: {
        write(line) {
          logs.push(line);
          if (line.includes('A request failed')) console.error(line);
        },
      },
    },
  );

  return {
    ...server,
    clock,
    logs,
    pushes,
    pushTokens,
    /** Calls a route with no token. */
    call: httpClient(() => server.url),
    signUp: (options?: PersonOptions) => signUp(() => server.url, options),
    /** Runs SQL on the server's database. Columns come back in camel case. */
    sql: async <Row = Record<string, unknown>>(text: TemplateStringsArray, ...values: unknown[]) =>
      (await sql<Row>(text, ...values).execute(server.context.db)).rows,
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
