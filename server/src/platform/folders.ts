import { existsSync } from 'node:fs';
import path from 'node:path';

/** The nearest folder above with a package.json: the same whether this runs from its source or from the bundle. */
function packageRoot(folder: string): string {
  return existsSync(path.join(folder, 'package.json')) ? folder : packageRoot(path.dirname(folder));
}

export const PACKAGE_ROOT = packageRoot(import.meta.dirname);
export const MIGRATIONS_FOLDER = path.join(PACKAGE_ROOT, 'server/migrations');
export const WEB_FOLDER = path.join(PACKAGE_ROOT, 'dist/web');
