import { createHash, createHmac, randomBytes } from 'node:crypto';
import type { Db } from './database/pool';

export type Secrets = {
  /** A keyed hash. `purpose` keeps the hashes made for one use from serving another. */
  sign(purpose: string, text: string): Buffer;
};

/** The key is made at the first start and kept in the database, so that nodes and backups share it. */
export async function loadSecrets(db: Db): Promise<Secrets> {
  await db
    .insertInto('instance')
    .values({ secret: randomBytes(32) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { secret } = await db.selectFrom('instance').select('secret').executeTakeFirstOrThrow();
  return { sign: (purpose, text) => createHmac('sha256', secret).update(`${purpose}\0${text}`).digest() };
}

export const randomToken = (): string => randomBytes(32).toString('base64url');

/** How a random token is stored. */
export const hashToken = (token: string): Buffer => createHash('sha256').update(token).digest();
