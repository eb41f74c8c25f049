import {
  accuracyOf,
  distanceBetween,
  isInside,
  LIMITS,
  SECOND,
  type CloseReason,
  type Fix,
} from '@hereabouts/contract';
import { boundaryOf, type Placed } from './position';
import { later } from './time';

export type CreatorClock = { creatorOutsideSince: Date | null; creatorDoubtedSince: Date | null };

export type Closable = {
  closedAt: Date | null;
  closeReason: CloseReason | null;
  lastActivityAt: Date;
  creatorOutsideSince: Date | null;
};

export type Closing = { at: Date; reason: CloseReason };

export const creatorDeadline = ({ creatorOutsideSince }: Pick<Closable, 'creatorOutsideSince'>): Date | null =>
  creatorOutsideSince && later(creatorOutsideSince, LIMITS.closeAfterCreatorOutside);

/** When and why a room closed, or will close if nothing more happens. */
export function nextClosing(room: Closable): Closing {
  if (room.closedAt && room.closeReason) return { at: room.closedAt, reason: room.closeReason };
  const silence = later(room.lastActivityAt, LIMITS.closeAfterSilence);
  const absence = creatorDeadline(room);
  return absence && absence < silence ? { at: absence, reason: 'creator_left' } : { at: silence, reason: 'inactive' };
}

/** Null while the room is open. A room that is due to close is closed, whether or not the sweep has recorded it. */
export function closingOf(room: Closable, now: Date): Closing | null {
  const closing = nextClosing(room);
  return room.closedAt || closing.at <= now ? closing : null;
}

export const hiddenFrom = (closing: Closing): Date => later(closing.at, LIMITS.closedRoomKeptFor);

/** Whether a room closed so long ago that it no longer exists for anyone. */
export function isGone(room: Closable, now: Date): boolean {
  const closing = closingOf(room, now);
  return closing !== null && hiddenFrom(closing) <= now;
}

/** An app sends one fix twice when it pings and also asks for Nearby. */
const SAME_FIX_WITHIN = 10 * SECOND;

/**
 * The creator's clock after one of their pings. Only pings move it, as a locked phone is silent wherever it is. A ping
 * whose full accuracy still reaches the room may be a bad fix, so it counts only as the second outside in a row.
 */
export function creatorClockAfter(room: Placed & CreatorClock, fix: Fix, now: Date): CreatorClock {
  const boundary = boundaryOf(room);
  if (isInside(fix, boundary)) return { creatorOutsideSince: null, creatorDoubtedSince: null };
  const vague = distanceBetween(fix, boundary.center) <= room.radiusM + accuracyOf(fix);
  const creatorDoubtedSince = room.creatorDoubtedSince ?? now;
  const starts = !vague || later(creatorDoubtedSince, SAME_FIX_WITHIN) <= now;
  return { creatorOutsideSince: room.creatorOutsideSince ?? (starts ? now : null), creatorDoubtedSince };
}
