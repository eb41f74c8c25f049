import { tempFolder } from './cleanup';
import { freePort, LOOPBACK } from './free-port';
import { findProgram } from './programs';
import { isListening, startRestartable, type Restartable } from './service';

export const INSTALL_REDIS = 'apt-get install redis-server';

const program = () => findProgram('redis-server') ?? findProgram('valkey-server');

export const hasRedis = () => program() !== undefined;

/** A throw-away Redis or Valkey that stores nothing, on a free loopback port. */
export async function startRedis(): Promise<Restartable> {
  const command = program();
  if (!command) throw new Error(`Neither Redis nor Valkey is installed. Install one with: ${INSTALL_REDIS}`);
  const folder = tempFolder('redis');
  const port = await freePort();
  return startRestartable(
    { url: `redis://${LOOPBACK}:${port}`, port },
    {
      command,
      args: ['--port', String(port), '--bind', LOOPBACK, '--save', '', '--appendonly', 'no'],
      cwd: folder.path,
      isReady: () => isListening(port),
    },
    folder.remove,
  );
}
