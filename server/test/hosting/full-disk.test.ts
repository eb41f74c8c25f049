import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { newPlace, signUp } from '../support';
import { hereabouts, testFolder } from '../support/process';

/** Loaded before the server: a call to the disk fails while there is a file with its name. */
const FAULTY_DISK = `
  const fs = require('node:fs');
  for (const call of ['writeSync', 'fsyncSync']) {
    const real = fs[call];
    fs[call] = (descriptor, ...rest) => {
      if (descriptor > 2 && fs.existsSync(call)) throw Object.assign(new Error(), { code: 'ENOSPC' });
      return real(descriptor, ...rest);
    };
  }
  require('node:module').syncBuiltinESMExports();`;

test('a full disk stops the embedded server with the reason, and loses nothing acknowledged', async () => {
  const folder = testFolder();
  writeFileSync(path.join(folder, 'disk.cjs'), FAULTY_DISK);
  const start = () => hereabouts(folder, { NODE_OPTIONS: '--require=./disk.cjs' });
  let server = start();
  let url = await server.serving();
  const ana = await signUp(() => url, { at: newPlace() });

  for (const call of ['writeSync', 'fsyncSync']) {
    await ana.ping();
    const room = await ana.createRoom();
    writeFileSync(path.join(folder, call), '');
    await expect(ana.createRoom()).rejects.toThrow();
    expect(await server.ended).toEqual({
      status: 1,
      output: expect.stringMatching(/^The database in .* has stopped: could not .*No space left on device$/m),
    });

    rmSync(path.join(folder, call));
    server = start();
    url = await server.serving();
    expect((await ana.room(room)).myRole).toBe('creator');
  }
}, 300_000);
