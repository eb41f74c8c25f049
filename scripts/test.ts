// Runs every check, and goes on after one fails, so that a run shows all that is wrong.
import { findBrowser } from '../e2e/support/browser';
import { run } from './run';
import { hasPostgres } from './services/postgres';
import { hasRedis } from './services/redis';

const missing = [
  !findBrowser() && 'the browser tests: no Chrome or Chromium was found (set CHROME_PATH)',
  !hasPostgres() && "the server's tests on PostgreSQL: it is not installed",
  !hasRedis() && 'the tests of several nodes: neither Redis nor Valkey is installed',
].filter(Boolean);

const steps = [
  { name: 'Build', command: 'npm run --silent build' },
  { name: 'Lint', command: 'npm run --silent lint' },
  { name: 'Types', command: 'npm run --silent types' },
  { name: 'Server tests', command: `npx vitest run ${hasPostgres() ? '' : '--project once --project embedded'}` },
  { name: 'App tests, iOS and Android', command: 'npx jest', folder: 'app' },
  ...(findBrowser() ? [{ name: 'Browser tests', command: 'npx playwright test -c e2e' }] : []),
];

const results: string[] = [];
let failed = false;
for (const { name, command, folder } of steps) {
  console.log(`\n── ${name} ──`);
  const startedAt = performance.now();
  const passed = await run(command, folder);
  failed ||= !passed;
  results.push(`${passed ? 'ok    ' : 'FAILED'}  ${name} (${Math.round((performance.now() - startedAt) / 1000)} s)`);
}

console.log(`\n${results.join('\n')}`);
for (const tests of missing) console.log(`Skipped ${tests}.`);
if (process.env.CI && missing.length > 0) {
  console.log('Under CI, skipped tests are a failure.');
  failed = true;
}
process.exit(failed ? 1 : 0);
