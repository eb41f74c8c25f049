import { USER_COLUMNS } from '../../facts/users';
import { batched } from '../../platform/batcher';
import { accessRefusal, type Authenticate, type Caller } from '../../platform/caller';
import type { Context } from '../../platform/context';
import { anyId } from '../../platform/database/sql';
import { Refusal } from '../../platform/errors';
import { accessTokenReader } from './access-tokens';

async function callersOf({ db }: Context, sessionIds: string[]): Promise<Map<string, Caller>> {
  const callers = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select([...USER_COLUMNS, 'sessions.id as sessionId'])
    .where('sessions.id', '=', anyId(sessionIds))
    .execute();
  return new Map(callers.map((caller) => [caller.sessionId, caller]));
}

/** The session is read on every request, so a sign-out or a suspension holds at once, on every node. */
export function createAuthenticator(context: Context): Authenticate {
  const sessionIdOf = accessTokenReader(context);
  const callerOf = batched(async (sessionIds: string[]) => {
    const callers = await callersOf(context, sessionIds);
    return sessionIds.map((id) => callers.get(id) ?? new Refusal('unauthorized'));
  }, 0);
  return async (token, options) => callerOf(await sessionIdOf(token, options?.evenIfExpired));
}

/** Closes any socket that outlived its session, as one can when the order to cut it is lost between nodes. */
export async function cutLapsedSockets(context: Context, sessionIds: string[]): Promise<void> {
  const callers = await callersOf(context, sessionIds);
  for (const id of sessionIds) {
    const caller = callers.get(id);
    if (!caller || accessRefusal(caller)) context.realtime.cut(id);
  }
}
