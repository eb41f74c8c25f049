import { createHmac, randomBytes } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { verifyPassword } from '../../platform/passwords';

/**
 * Lets a crowd join for the price of one Argon2 check. A right password is remembered as an HMAC, under a key that
 * exists only in this process, with the stored hash that it matched, so that changing the password voids it.
 */
export function createKnownPasswords() {
  const key = randomBytes(32);
  const matched = new LRUCache<string, string>({ max: 10_000 });
  const checking = new Map<string, Promise<boolean>>();
  const fingerprint = (roomId: string, password: string) =>
    createHmac('sha256', key).update(`${roomId} ${password}`).digest('base64');

  return {
    /** The stored hash that this password is known to match. */
    hashOf: (roomId: string, password: string): string | null => matched.get(fingerprint(roomId, password)) ?? null,

    async matches(roomId: string, password: string, hash: string): Promise<boolean> {
      const print = fingerprint(roomId, password);
      if (matched.get(print) === hash) return true;
      const id = print + hash;
      const check = checking.get(id) ?? verifyPassword(hash, password).finally(() => checking.delete(id));
      checking.set(id, check);
      if (await check) matched.set(print, hash);
      return check;
    },
  };
}
