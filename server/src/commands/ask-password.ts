import { createInterface } from 'node:readline';
import { SetupError } from '../platform/errors';

/** Asks twice at a terminal, showing nothing that is typed. Otherwise takes the first line of standard input. */
export async function askPassword(): Promise<string> {
  const terminal = Boolean(process.stdin.isTTY);
  // With no output, readline takes over the terminal's echo and has nowhere to repeat it.
  const reader = createInterface({ input: process.stdin, terminal, historySize: 0 });
  const lines = reader[Symbol.asyncIterator]();

  async function ask(prompt: string): Promise<string> {
    if (terminal) process.stderr.write(prompt);
    const line = await lines.next();
    if (terminal) process.stderr.write('\n');
    if (line.done) throw new SetupError('No password was given. Type it at the prompt, or pipe it in.');
    return line.value;
  }

  try {
    const password = await ask('Password: ');
    if (terminal && (await ask('Again: ')) !== password)
      throw new SetupError('The two passwords differ. Nothing was changed.');
    return password;
  } finally {
    reader.close();
  }
}
