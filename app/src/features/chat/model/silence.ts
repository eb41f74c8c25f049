import type { CloseReason, RoomDetail } from '@hereabouts/contract';
import type { Removal } from './removals';

/** Why you cannot send. */
export type Silence =
  | { kind: 'banned' | 'gone' | 'removed' | 'notMember' | 'outside' | 'noLocation' }
  | { kind: 'closed'; reason: CloseReason | null }
  | { kind: 'muted'; until: string };

type Facts = {
  room: Pick<RoomDetail, 'state' | 'closeReason' | 'myRole' | 'inside'>;
  /** The server no longer shows you the room. */
  hidden: boolean;
  removal: Removal | undefined;
  /** Null once it has passed. */
  mutedUntil: string | null;
  canLocate: boolean;
};

/** The most lasting reason comes first, so that nobody walks back or waits for nothing. */
export function silenceOf({ room, hidden, removal, mutedUntil, canLocate }: Facts): Silence | null {
  if (hidden || !room.myRole) {
    if (removal === 'banned' || removal === 'removed') return { kind: removal };
    return { kind: hidden ? 'gone' : 'notMember' };
  }
  if (room.state === 'closed') return { kind: 'closed', reason: room.closeReason };
  if (mutedUntil) return { kind: 'muted', until: mutedUntil };
  if (!canLocate) return { kind: 'noLocation' };
  return room.inside === false ? { kind: 'outside' } : null;
}
