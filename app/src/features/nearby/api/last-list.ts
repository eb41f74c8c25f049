import { roomSchema, type Room } from '@hereabouts/contract';
import { z } from 'zod';
import { ignore } from '@/shared/ignore';
import { accountStorage } from '@/shared/session';
import { readStored } from '@/shared/storage/read-stored';

const KEY = 'nearby';
/** Enough to scroll through, and few enough to read at launch without a pause. */
const MOST_KEPT = 60;

const listSchema = z.object({ rooms: z.array(roomSchema), total: z.number(), listedAt: z.number() });
export type RoomListing = z.infer<typeof listSchema>;

export const readLastList = (): Promise<RoomListing | null> =>
  readStored(listSchema, () => accountStorage.getItem(KEY));

/** Distances from three known centres would give the user's position away, so none is kept. */
const withoutDistance = (room: Room): Room => ({ ...room, distanceM: null });

export async function keepLastList({ rooms, total, listedAt }: RoomListing): Promise<void> {
  const kept = { rooms: rooms.slice(0, MOST_KEPT).map(withoutDistance), total, listedAt };
  // A full disk costs only the head start at the next launch.
  await accountStorage.setItem(KEY, JSON.stringify(kept)).catch(ignore);
}
