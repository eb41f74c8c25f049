import { webcrypto } from 'node:crypto';
import { MINUTE, SECOND } from '@hereabouts/contract';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';

const LIFETIME = 15 * MINUTE;
const LONGEST_TOKEN = 1000;

const keyBytes = ({ secrets }: Context) => secrets.sign('access tokens', '');

export function issueAccessToken(context: Context, userId: string, sessionId: string): Promise<string> {
  const now = context.clock.now().getTime();
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setExpirationTime(Math.floor((now + LIFETIME) / SECOND))
    .sign(keyBytes(context));
}

/** Returns the function that gives an access token's session id, or refuses. */
export function accessTokenReader(context: Context): (token: unknown, evenIfExpired?: boolean) => Promise<string> {
  const key = webcrypto.subtle.importKey('raw', keyBytes(context), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'verify',
  ]);
  // A signature is checked once. The expiry is checked every time, and the session by the caller.
  const verified = new LRUCache<string, { sid: string; exp: number }>({ max: 5000 });

  async function verify(token: string) {
    const result = await jwtVerify<{ sid: string; exp: number }>(token, await key, {
      algorithms: ['HS256'],
      // Before any expiry, which is judged below.
      currentDate: new Date(0),
    });
    verified.set(token, result.payload);
    return result.payload;
  }

  return async (token, evenIfExpired = false) => {
    if (typeof token !== 'string' || token.length > LONGEST_TOKEN) throw new Refusal('unauthorized');
    const claims = verified.get(token) ?? (await verify(token).catch(() => null));
    if (!claims) throw new Refusal('unauthorized');
    if (!evenIfExpired && claims.exp * SECOND <= context.clock.now().getTime()) throw new Refusal('unauthorized');
    return claims.sid;
  };
}
