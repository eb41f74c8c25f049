import { hash, verify } from '@node-rs/argon2';
import { heavyWork } from './heavy-work';

/** The library's default algorithm is Argon2id. */
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

// Never call these inside a transaction: the embedded database has one connection.
export const hashPassword = (password: string): Promise<string> => heavyWork(() => hash(password, COST));

export const verifyPassword = (stored: string, password: string): Promise<boolean> =>
  heavyWork(() => verify(stored, password));
