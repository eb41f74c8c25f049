import { LIMITS, SECOND } from '@hereabouts/contract';

/** A refusal's own account of the lock, and when it arrived. */
export type HeardLock = { until?: string; retryAfter?: number; at: number };

/**
 * When a lock-out ends by this device's clock, which may be wrong. The wait that a refusal gave is exact. The room's
 * `lockedUntil`, which is all there is after a restart, is at least never shown as longer than a lock can be.
 */
export function lockEnd(room: { lockedUntil: string | null; readAt: number }, heard: HeardLock | null): number | null {
  const current = heard && (heard.at >= room.readAt || heard.until === room.lockedUntil);
  if (current && heard.retryAfter !== undefined) return heard.at + heard.retryAfter * SECOND;
  return room.lockedUntil ? Math.min(Date.parse(room.lockedUntil), room.readAt + LIMITS.passwordTries.lockFor) : null;
}
