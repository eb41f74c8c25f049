import { randomUUID } from 'node:crypto';
import { cleanLine, cleanPassword, lengthOf } from '@hereabouts/contract';
import type { Context } from '../../platform/context';
import { SetupError } from '../../platform/errors';
import { hashPassword } from '../../platform/passwords';

/** The command line has no more of a context than this. */
type Store = Pick<Context, 'db' | 'clock'>;

export const PASSWORD_LENGTH = { min: 12, max: 256 };
const NAME = /^[a-z0-9][a-z0-9._@-]{1,63}$/;

export const cleanName = (typed: string): string => cleanLine(typed).toLowerCase();

export const findOperator = ({ db }: Store, name: string) =>
  db.selectFrom('operators').selectAll().where('name', '=', cleanName(name)).executeTakeFirst();

async function existing(store: Store, name: string) {
  const operator = await findOperator(store, name);
  if (!operator) throw new SetupError(`There is no operator named ${cleanName(name)}.`);
  return operator;
}

/** Asked for only once the name is known to be right, so that nobody types a password in vain. */
type AskPassword = () => Promise<string> | string;

async function newPasswordHash(ask: AskPassword): Promise<string> {
  const password = cleanPassword(await ask());
  const { min, max } = PASSWORD_LENGTH;
  if (lengthOf(password) < min || lengthOf(password) > max) {
    throw new SetupError(`The password must have ${min} to ${max} characters.`);
  }
  return hashPassword(password);
}

export async function addOperator(store: Store, typedName: string, ask: AskPassword): Promise<void> {
  const name = cleanName(typedName);
  if (!NAME.test(name)) {
    throw new SetupError(
      'A name has 2 to 64 letters, digits or the signs . _ @ -, and starts with a letter or a digit.',
    );
  }
  const taken = new SetupError(
    `${name} is an operator already. For a new password: hereabouts operator password ${name}`,
  );
  if (await findOperator(store, name)) throw taken;
  const { numInsertedOrUpdatedRows } = await store.db
    .insertInto('operators')
    .values({ id: randomUUID(), name, passwordHash: await newPasswordHash(ask), createdAt: store.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  if (!numInsertedOrUpdatedRows) throw taken;
}

/** Also signs them out everywhere, as the old password may be in the wrong hands. */
export async function setOperatorPassword(store: Store, name: string, ask: AskPassword): Promise<void> {
  const { id } = await existing(store, name);
  const passwordHash = await newPasswordHash(ask);
  await store.db.transaction().execute(async (tx) => {
    await tx.updateTable('operators').set({ passwordHash }).where('id', '=', id).execute();
    await tx.deleteFrom('operatorSessions').where('operatorId', '=', id).execute();
  });
}

export async function removeOperator(store: Store, name: string): Promise<void> {
  const { id } = await existing(store, name);
  await store.db.deleteFrom('operators').where('id', '=', id).execute();
}

export async function operatorNames({ db }: Store): Promise<string[]> {
  return (await db.selectFrom('operators').select('name').orderBy('name').execute()).map(({ name }) => name);
}
