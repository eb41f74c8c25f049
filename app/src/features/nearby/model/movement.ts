import { accuracyOf, distanceBetween, isInside, LIMITS, SECOND, type Boundary, type Fix } from '@hereabouts/contract';

/** Less than this is mostly the wander of a phone that is standing still. */
const STEP_M = 10;

/** A walker makes a step in less than this. */
export const WALK_ENDS_AFTER = 8 * SECOND;

const allowanceOf = (fix: Fix) => Math.min(accuracyOf(fix), LIMITS.accuracyAllowanceM);

/**
 * Whether a list made at one fix may be wrong at another. Leaving a listed room is known here exactly. Only the server
 * knows of the rooms one may have entered, so any real step counts.
 */
export function outdatesList(listedAt: Fix, now: Fix, rooms: readonly Boundary[]): boolean {
  const reachGained = distanceBetween(listedAt, now) + Math.max(0, allowanceOf(now) - allowanceOf(listedAt));
  return reachGained >= STEP_M || rooms.some((room) => isInside(listedAt, room) && !isInside(now, room));
}
