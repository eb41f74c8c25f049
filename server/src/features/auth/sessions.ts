import { randomUUID } from 'node:crypto';
import { DAY, MINUTE, type TokenPair } from '@hereabouts/contract';
import { transact, type Context, type Transaction } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { hashToken, randomToken } from '../../platform/secrets';
import { earlier } from '../../rules/time';
import { issueAccessToken } from './access-tokens';

/** How long the token before the current one still works, so that a lost reply or a second tab signs nobody out. */
const GRACE = 2 * MINUTE;
const IDLE_LIFETIME = 90 * DAY;

export async function openSession(tx: Transaction, userId: string): Promise<TokenPair> {
  const [id, refreshToken] = [randomUUID(), randomToken()];
  await tx.db
    .insertInto('sessions')
    .values({ id, userId, tokenHash: hashToken(refreshToken), rotatedAt: tx.clock.now() })
    .execute();
  return { accessToken: await issueAccessToken(tx, userId, id), refreshToken };
}

export async function endSession(context: Context, sessionId: string): Promise<void> {
  await transact(context, async (tx) => {
    await tx.db.deleteFrom('sessions').where('id', '=', sessionId).execute();
    tx.afterCommit(() => tx.realtime.cut(sessionId));
  });
}

export async function endSessionsOf(tx: Transaction, userId: string): Promise<void> {
  await tx.db.deleteFrom('sessions').where('userId', '=', userId).execute();
  tx.afterCommit(() => tx.realtime.cut(userId));
}

export async function refreshSession(context: Context, token: string): Promise<TokenPair> {
  const hash = hashToken(token);
  // Derived from the old token, so that everyone who presents it within the grace gets the same new one.
  const refreshToken = context.secrets.sign('refresh tokens', token).toString('base64url');
  const session = await transact(context, async (tx) => {
    const found = await tx.db
      .selectFrom('sessions')
      .selectAll()
      .where((row) => row.or([row('tokenHash', '=', hash), row('previousHash', '=', hash)]))
      .forUpdate()
      .executeTakeFirst();
    if (!found) return null;
    const now = tx.clock.now();
    const isCurrent = found.tokenHash.equals(hash);
    // After the grace, an old token means that two parties hold the session, and neither can be trusted.
    if (found.rotatedAt < earlier(now, isCurrent ? IDLE_LIFETIME : GRACE)) return endSession(tx, found.id);
    if (isCurrent) {
      const rotated = { tokenHash: hashToken(refreshToken), previousHash: hash, rotatedAt: now };
      await tx.db.updateTable('sessions').set(rotated).where('id', '=', found.id).execute();
    }
    return found;
  });
  if (!session) throw new Refusal('unauthorized');
  return { accessToken: await issueAccessToken(context, session.userId, session.id), refreshToken };
}

export async function forgetIdleSessions({ db, clock }: Context): Promise<void> {
  await db.deleteFrom('sessions').where('rotatedAt', '<', earlier(clock.now(), IDLE_LIFETIME)).execute();
}
