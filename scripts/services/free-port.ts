import { randomInt } from 'node:crypto';
import { createServer } from 'node:net';

export const LOOPBACK = '127.0.0.1';

const isFree = (port: number) =>
  new Promise<boolean>((resolve) => {
    const probe = createServer();
    probe.once('error', () => resolve(false));
    probe.listen(port, LOOPBACK, () => probe.close(() => resolve(true)));
  });

/**
 * A free loopback port below the range that the kernel hands to outgoing connections, so that nothing takes it by
 * chance before its owner listens, or while its owner restarts.
 */
export async function freePort(): Promise<number> {
  for (let tries = 0; tries < 100; tries++) {
    const port = randomInt(12_000, 32_768);
    if (await isFree(port)) return port;
  }
  throw new Error('Found no free port on the loopback interface.');
}
