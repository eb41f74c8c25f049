// Saves a small database as this version writes it. Run it once for each release; the tests hold later ones to it.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { version } from '../package.json';
import { writeBackup } from '../server/src/platform/database/backup';
import { fillWithEverything } from '../server/test/support/everything';
import { embeddedFormat, FIXTURES_FOLDER, migrationChecksums } from '../server/test/support/release';
import { startTestServer } from '../server/test/support/server';
import { tempFolder } from './services/cleanup';

const dataDir = tempFolder('fixture').path;
const folder = path.join(FIXTURES_FOLDER, version);
mkdirSync(folder);

const server = await startTestServer({ env: { DATA_DIR: dataDir } });
const { ana } = await fillWithEverything(server);
await writeBackup(server.context.db, path.join(folder, 'database.gz'));
const release = {
  savedAt: server.clock.now(),
  refreshToken: ana.tokens.refreshToken,
  embeddedFormat: embeddedFormat(dataDir),
  migrations: migrationChecksums(),
};
writeFileSync(path.join(folder, 'release.json'), `${JSON.stringify(release, null, 2)}\n`);
await server.close();
