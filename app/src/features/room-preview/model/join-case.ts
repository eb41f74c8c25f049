import type { Room } from '@hereabouts/contract';

export type Obstacle = 'closed' | 'banned' | 'outside' | 'gone' | 'noPosition' | 'offline' | 'locked';

/** One way into a room. */
export type Entry = { asGuest: boolean; needsPassword: boolean };

export type JoinCase =
  /** Already in, with nothing more to gain. */
  | { kind: 'open' }
  /** In as a guest. `obstacle` is what stands in the way of becoming a member. */
  | { kind: 'guest'; member: Entry; obstacle: Obstacle | null }
  | { kind: 'join'; member: Entry; guest: Entry | null }
  | { kind: 'barred'; obstacle: Obstacle };

export type JoinFacts = {
  room: Pick<Room, 'state' | 'myRole' | 'hasPassword' | 'guestsAllowed' | 'guestsSkipPassword'>;
  /** By this device's latest fix; null without one. */
  inside: boolean | null;
  online: boolean;
  locked: boolean;
  /** The server's latest word against this room, if nothing newer has overruled it. */
  refusal: 'closed' | 'banned' | 'outside' | 'not_found' | null;
};

/** The most lasting obstacle comes first, so that nobody walks back or waits for nothing. */
function obstacleIn({ room, inside, online, locked, refusal }: JoinFacts): Obstacle | null {
  if (refusal === 'banned') return 'banned';
  if (room.state === 'closed' || refusal === 'closed') return 'closed';
  if (inside === false || refusal === 'outside') return 'outside';
  // Without a position the server hides every room, so that refusal says nothing about this one.
  if (refusal === 'not_found') return inside === null ? 'noPosition' : 'gone';
  if (locked) return 'locked';
  if (!online) return 'offline';
  return inside === null ? 'noPosition' : null;
}

export function joinCaseOf(facts: JoinFacts): JoinCase {
  const { room, refusal } = facts;
  // A member always sees their room, so one that is hidden is no longer theirs.
  const role = refusal === 'not_found' || refusal === 'banned' ? null : room.myRole;
  const obstacle = obstacleIn(facts);
  const member = { asGuest: false, needsPassword: room.hasPassword };

  if (role === 'guest' && obstacle !== 'closed') return { kind: 'guest', member, obstacle };
  if (role) return { kind: 'open' };
  if (obstacle) return { kind: 'barred', obstacle };
  const guest = { asGuest: true, needsPassword: room.hasPassword && !room.guestsSkipPassword };
  return { kind: 'join', member, guest: room.guestsAllowed ? guest : null };
}

/** The way in, as a guest or as a member, if this case offers it. */
export function entryIn(joinCase: JoinCase, asGuest: boolean): Entry | null {
  if (joinCase.kind === 'join') return asGuest ? joinCase.guest : joinCase.member;
  return joinCase.kind === 'guest' && !asGuest && !joinCase.obstacle ? joinCase.member : null;
}

/** Whether the obstacle is one that neither walking nor waiting removes. */
export const isFinal = (joinCase: JoinCase): boolean =>
  joinCase.kind === 'barred' && ['closed', 'banned', 'gone'].includes(joinCase.obstacle);
