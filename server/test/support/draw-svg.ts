import { execFileSync } from 'node:child_process';
import { PACKAGE_ROOT } from '../../src/platform/folders';

const DRAW = `
  import { json } from 'node:stream/consumers';
  import sharp from 'sharp';
  for (const svg of await json(process.stdin)) {
    console.log((await sharp(Buffer.from(svg)).png().toBuffer()).toString('base64'));
  }`;

/** Draws each SVG as a PNG. In a process of its own, as a server in this one turns sharp's SVG loader off for good. */
export function drawSvgs(svgs: string[]): Buffer[] {
  const options = { input: JSON.stringify(svgs), cwd: PACKAGE_ROOT, encoding: 'utf8', maxBuffer: Infinity } as const;
  const lines = execFileSync(process.execPath, ['--input-type=module', '--eval', DRAW], options).trim().split('\n');
  return lines.map((line) => Buffer.from(line, 'base64'));
}
