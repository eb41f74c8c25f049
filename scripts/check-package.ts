// Installs Hereabouts into an empty folder, from `npm pack`'s tarball and from this repository's last commit, and does
// the main job against each.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { version } from '../package.json';
import { signUp } from '../server/test/support/person';
import { ROOT } from './run';
import { tempFolder } from './services/cleanup';
import { freePort, LOOPBACK } from './services/free-port';
import { isListening, startService } from './services/service';

const env = {
  ...process.env,
  DATABASE_URL: '',
  DATA_DIR: '',
  REDIS_URL: '',
  SMS_WEBHOOK_URL: '',
  SMS_WEBHOOK_SECRET: '',
};
const exec = (cwd: string, command: string, ...args: string[]) =>
  execFileSync(command, args, { cwd, env, encoding: 'utf8' });

async function doMainJob(url: string): Promise<void> {
  const page = await (await fetch(url)).text();
  const script = /src="(\/app\/[^"]+\.js)"/.exec(page)?.[1];
  assert.equal((await fetch(`${url}${script}`)).status, 200);

  const at = { lat: 48.8584, lng: 2.2945 };
  const [creator, visitor] = [await signUp(() => url, { at }), await signUp(() => url, { at })];
  await creator.createRoom({ password: 'secret' });
  const [room] = await visitor.nearby();
  assert(room);
  await visitor.join(room, { password: 'secret' });
  await visitor.send(room, 'Hello');
  assert.equal((await creator.history(room)).messages.at(-1)?.body, 'Hello');
}

async function check(source: string): Promise<void> {
  console.log(`Installing ${source}…`);
  const folder = tempFolder('install');
  exec(folder.path, 'npm', 'install', '--prefix', '.', source);
  assert.equal(exec(folder.path, 'npx', 'hereabouts', '--version').trim(), version);
  assert.match(exec(folder.path, 'npx', 'hereabouts', '--help'), /Usage: hereabouts/);

  const port = await freePort();
  const server = await startService({
    command: path.join(folder.path, 'node_modules/.bin/hereabouts'),
    args: [],
    cwd: folder.path,
    env: { ...env, PORT: String(port), HOST: LOOPBACK },
    isReady: () => isListening(port),
  });
  await doMainJob(`http://${LOOPBACK}:${port}`);
  await server.stop('SIGTERM');
  folder.remove();
  console.log('It serves the main job.');
}

const packed = tempFolder('pack');
exec(ROOT, 'npm', 'pack', '--silent', '--pack-destination', packed.path);
await check(path.join(packed.path, `hereabouts-${version}.tgz`));
await check(`git+${pathToFileURL(ROOT).href}`);
