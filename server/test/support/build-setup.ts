import { execSync } from 'node:child_process';

/** Some tests run the built command, which must be that of the source. */
export default function setup() {
  execSync('npm run --silent build -- server', { stdio: 'inherit' });
}
