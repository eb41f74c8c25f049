import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { tempFolder } from '../../../scripts/services/cleanup';
import { PACKAGE_ROOT } from '../../src/platform/folders';

/** A folder that goes when the test ends. */
export function testFolder(): string {
  const folder = tempFolder('test');
  onTestFinished(folder.remove);
  return folder.path;
}

/** Runs the built `hereabouts` command in a folder, with only the settings given. It is killed when the test ends. */
export function hereabouts(cwd: string, env: Record<string, string> = {}, ...args: string[]) {
  const main = path.join(PACKAGE_ROOT, 'dist/server/main.js');
  const child = spawn(process.execPath, [main, ...args], { cwd, env: { PORT: '0', TMPDIR: cwd, ...env } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([status]) => ({ status, output: output.trim() }));

  function stop(signal: NodeJS.Signals) {
    child.kill(signal);
    return ended;
  }
  onTestFinished(async () => void (await stop('SIGKILL')));

  /** Resolves to its address once it is serving. */
  const serving = () =>
    new Promise<string>((resolve, reject) => {
      const look = () => /running at (\S+)\/app\//.test(output) && resolve(RegExp.$1);
      child.stdout.on('data', look);
      look();
      void ended.then(() => reject(new Error(`The server did not start:\n${output}`)));
    });

  return { ended, serving, stop, stdin: child.stdin, output: () => output };
}
