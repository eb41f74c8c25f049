import { LIMITS, type EventPayload, type RoomDetail } from '@hereabouts/contract';
import { batched } from '../../platform/batcher';
import { transact, type Context } from '../../platform/context';
import { Refusal, waitUntil } from '../../platform/errors';
import { commitJoins, type JoinAttempt, type PasswordCheck } from './commit-joins';
import { createKnownPasswords } from './known-passwords';
import { returnGuess } from './store-joins';

type Join = EventPayload<'room:join'>;

const wrongPassword = ({ tries, lockedUntil }: PasswordCheck, now: Date) =>
  lockedUntil
    ? new Refusal('locked', { triesLeft: 0, ...waitUntil(lockedUntil, now) })
    : new Refusal('wrong_password', { triesLeft: LIMITS.passwordTries.count - tries });

/** Returns the use case. A guess is counted, then hashed outside any transaction, and then every rule is checked again. */
export function createJoinRoom(context: Context) {
  const submit = batched((attempts: JoinAttempt[]) => transact(context, (tx) => commitJoins(tx, attempts)));
  const passwords = createKnownPasswords();
  const underWay = new Map<string, Promise<unknown>>();

  async function join(userId: string, { roomId, password, asGuest = false }: Join): Promise<RoomDetail> {
    const provenHash = password ? passwords.hashOf(roomId, password) : null;
    const attempt = { userId, roomId, asGuest, gavePassword: !!password, provenHash, counted: false };
    let outcome = await submit(attempt);
    // It repeats only if the creator changes the password during the check.
    while ('check' in outcome) {
      const { hash } = outcome.check;
      const right = await passwords.matches(roomId, password ?? '', hash).catch(async (error: unknown) => {
        await returnGuess(context, attempt);
        throw error;
      });
      if (!right) throw wrongPassword(outcome.check, context.clock.now());
      outcome = await submit({ ...attempt, provenHash: hash, counted: true });
    }
    return outcome.room;
  }

  // One user's attempts at one room take turns, so that a double tap with the right password counts as no guess.
  return (userId: string, request: Join): Promise<RoomDetail> => {
    const key = `${userId} ${request.roomId}`;
    const run = () => join(userId, request);
    const result = underWay.get(key)?.then(run, run) ?? run();
    underWay.set(key, result);
    return result.finally(() => underWay.get(key) === result && underWay.delete(key));
  };
}
