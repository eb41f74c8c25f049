import { LIMITS, type ErrorCode, type Role } from '@hereabouts/contract';
import { closingOf, isGone } from './closing';
import { later, stillAhead } from './time';
import { hiddenBy, type Seeable, type Viewer } from './visibility';

export type Terms = { passwordHash: string | null; guestsAllowed: boolean; guestsSkipPassword: boolean };
export type Tries = { tries: number; lockedUntil: Date | null };
export type Joiner = Viewer & { role: Role | null; lockedUntil: Date | null };

export type JoinVerdict = { refused: ErrorCode } | 'already_in' | 'needs_password' | 'free';

/** What stands between someone and a room, the password's check apart. */
export function judgeJoin(room: Seeable & Terms, joiner: Joiner, asGuest: boolean, now: Date): JoinVerdict {
  if (joiner.role && closingOf(room, now)) return { refused: isGone(room, now) ? 'not_found' : 'closed' };
  if (joiner.role && (joiner.role !== 'guest' || asGuest)) return 'already_in';
  // A guest who asks to become a member is in the room already, which a block does not undo.
  const hidden = hiddenBy(room, joiner.role ? { ...joiner, blocked: false } : joiner, now);
  if (hidden) return { refused: hidden };
  if (stillAhead(joiner.lockedUntil, now)) return { refused: 'locked' };
  if (asGuest && !room.guestsAllowed) return { refused: 'guests_not_allowed' };
  return room.passwordHash === null || (asGuest && room.guestsSkipPassword) ? 'free' : 'needs_password';
}

/** Counts a try before it is checked, so that guesses made at once cannot outrun the lock. */
export function triesAfterGuess(before: Tries, now: Date): Tries {
  const tries = (before.lockedUntil ? 0 : before.tries) + 1;
  const { count, lockFor } = LIMITS.passwordTries;
  return { tries, lockedUntil: tries >= count ? later(now, lockFor) : null };
}

/** Skipping the password means something only where there is one and guests are allowed. */
export const settledTerms = (terms: Terms): Terms => ({
  passwordHash: terms.passwordHash,
  guestsAllowed: terms.guestsAllowed,
  guestsSkipPassword: terms.guestsSkipPassword && terms.guestsAllowed && terms.passwordHash !== null,
});
