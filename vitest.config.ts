import { defineConfig } from 'vitest/config';

const patience = { testTimeout: 120_000, hookTimeout: 120_000, expect: { poll: { timeout: 20_000 } } };
/** Tests that start their own databases, or need none, gain nothing from a second pass. */
const RUN_ONCE = [
  'contract/**/*.test.ts',
  'bench/**/*.test.ts',
  'demo/*.test.ts',
  'server/test/{hosting,rules}/**/*.test.ts',
  'server/test/profanity*.test.ts',
];
// Each file has its own server and database, so files can share a process and skip loading it all again.
const onEachDatabase = { ...patience, isolate: false, include: ['server/test/**/*.test.ts'], exclude: RUN_ONCE };

// The embedded database has one connection, which hides races, so the server's tests also run on PostgreSQL.
export default defineConfig({
  test: {
    maxWorkers: '100%',
    projects: [
      { test: { ...patience, name: 'once', include: RUN_ONCE, globalSetup: 'server/test/support/build-setup.ts' } },
      { test: { ...onEachDatabase, name: 'embedded' } },
      { test: { ...onEachDatabase, name: 'postgres', globalSetup: 'server/test/support/postgres-setup.ts' } },
    ],
  },
});
