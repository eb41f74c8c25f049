import { closingOf, isGone, type Closable } from './closing';
import { positionFault, type Ping, type Placed } from './position';

export type Seeable = Placed & Closable & { adult: boolean };

/** How one person stands to one room. `blocked` is a block either way between them and its creator. */
export type Viewer = { adult: boolean; banned: boolean; blocked: boolean; ping: Ping | null };

export type HiddenBy = 'not_found' | 'banned' | 'closed' | 'position_stale' | 'outside';

/**
 * The visibility rule, for lists, previews, joins and notices: why a room is hidden from someone who is not in it, or
 * null if it is not. A block or an age limit must not be detectable, so both look like no room at all.
 */
export function hiddenBy(room: Seeable, viewer: Viewer, now: Date): HiddenBy | null {
  if (isGone(room, now) || (room.adult && !viewer.adult)) return 'not_found';
  if (viewer.banned) return 'banned';
  if (viewer.blocked) return 'not_found';
  if (closingOf(room, now)) return 'closed';
  return positionFault(room, viewer.ping, now);
}
