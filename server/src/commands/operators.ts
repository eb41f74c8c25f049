import type { Command } from 'commander';
import {
  addOperator,
  cleanName,
  operatorNames,
  PASSWORD_LENGTH,
  removeOperator,
  setOperatorPassword,
} from '../features/operator/operators';
import { systemClock } from '../platform/clock';
import type { Context } from '../platform/context';
import { migrate } from '../platform/database/migrate';
import { askPassword } from './ask-password';
import { withDatabase } from './with-database';

const HELP = `
The password (${PASSWORD_LENGTH.min} characters or more) is asked for, or read from standard input.
Run this with the server's settings, in its working folder. Only one process can open the embedded database, so stop
the server first and start it again after. With DATABASE_URL, the server can keep running.`;

/** Runs `work`, and prints what it returns. */
const run = (work: (store: Pick<Context, 'db' | 'clock'>) => Promise<string>) =>
  withDatabase(async (db) => {
    await migrate(db);
    console.log(await work({ db, clock: systemClock }));
  });

export function addOperatorCommands(program: Command): void {
  const operator = program
    .command('operator')
    .description('manage who can sign in at /operator')
    .addHelpText('afterAll', HELP);
  operator
    .command('add <name>')
    .description('add an operator')
    .action((name: string) =>
      run(async (store) => {
        await addOperator(store, name, askPassword);
        return `Added ${cleanName(name)}, who can sign in at /operator.`;
      }),
    );
  operator
    .command('password <name>')
    .description('give an operator a new password, and sign them out')
    .action((name: string) =>
      run(async (store) => {
        await setOperatorPassword(store, name, askPassword);
        return `Changed the password of ${cleanName(name)}, and signed them out.`;
      }),
    );
  operator
    .command('remove <name>')
    .description('remove an operator; the record keeps what they did')
    .action((name: string) =>
      run(async (store) => {
        await removeOperator(store, name);
        return `Removed ${cleanName(name)}.`;
      }),
    );
  operator
    .command('list')
    .description('list the operators')
    .action(() => run(async (store) => (await operatorNames(store)).join('\n') || 'There are no operators.'));
}
