import { LIMITS } from '@hereabouts/contract';
import { closingOf, type Closable } from './closing';
import { earlier, later } from './time';

/** Members whose last ping inside is this recent hear what is said now. */
export const readersInsideSince = (now: Date): Date => earlier(now, LIMITS.readAfterLeavingBoundary);

/**
 * The time of the last message that a member may read, or null if they may read them all. It keeps anyone from
 * following a room from across town, while a pocketed phone or a bad fix costs nothing.
 */
export function readableUntil(room: Closable, insideAt: Date, now: Date): Date | null {
  if (insideAt >= readersInsideSince(now) || closingOf(room, now)) return null;
  return later(insideAt, LIMITS.readAfterLeavingBoundary);
}
