import { SECOND } from '@hereabouts/contract';
import { serverTestCode } from '../features/auth/test-code';
import { loadSettings } from '../platform/settings';
import { startServer } from '../server';

const DRAIN_TIME_LIMIT = 10 * SECOND;

export async function serve(): Promise<void> {
  const server = await startServer(loadSettings());

  let stopping = false;
  function stop(): void {
    // Ctrl-C under npm arrives twice: from the terminal, and passed on by npm.
    if (stopping) return;
    stopping = true;
    setTimeout(() => process.exit(1), DRAIN_TIME_LIMIT).unref();
    void server.close().then(() => process.exit(0));
  }
  process.on('SIGINT', stop).on('SIGTERM', stop);

  console.log(`Hereabouts is running at ${server.url}/app/`);
  const testCode = serverTestCode(server.context);
  if (testCode) console.log(`On this machine, sign in with any phone number and the test code ${testCode}.`);
  else if (server.context.sms.local) console.log('No SMS sender is set, so sign-in codes are printed here.');
}
