import { LIMITS } from '@hereabouts/contract';
import type { Ping } from '../rules/position';

export type PingColumns = { lat: number | null; lng: number | null; accuracy: number | null; at: Date | null };

/** The ping in a row that was joined to `pings`. One past its time is gone, even before the sweep deletes it. */
export function pingIn({ lat, lng, accuracy, at }: PingColumns, now: Date): Ping | null {
  if (lat === null || lng === null || at === null) return null;
  return now.getTime() - at.getTime() < LIMITS.ping.keptFor ? { lat, lng, accuracy, at } : null;
}
