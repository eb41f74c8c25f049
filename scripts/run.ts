import { spawn } from 'node:child_process';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '..');

/** Expo otherwise asks its own servers about versions, and reports usage. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a command line with its output shown. Resolves to whether it succeeded. */
export function run(command: string, folder = '.', env: Record<string, string> = {}): Promise<boolean> {
  const child = spawn(command, {
    cwd: path.join(ROOT, folder),
    env: { ...process.env, ...env },
    stdio: 'inherit',
    shell: true,
  });
  return new Promise((resolve) => child.on('close', (status) => resolve(status === 0)));
}
