import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { knownMigrations } from '../../src/platform/database/migrate';
import { MIGRATIONS_FOLDER, PACKAGE_ROOT } from '../../src/platform/folders';

/** Has a folder for each release, with `database.gz` and `release.json`. */
export const FIXTURES_FOLDER = path.join(PACKAGE_ROOT, 'server/test/fixtures');

export function migrationChecksums(): Record<string, string> {
  const textOf = (name: string) => readFileSync(path.join(MIGRATIONS_FOLDER, name), 'utf8').replaceAll('\r\n', '\n');
  return Object.fromEntries(
    knownMigrations().map((name) => [name, createHash('sha256').update(textOf(name)).digest('hex')]),
  );
}

/** PostgreSQL opens only folders of its own major version. */
export const embeddedFormat = (dataDir: string) =>
  readFileSync(path.join(dataDir, 'database/PG_VERSION'), 'utf8').trim();
