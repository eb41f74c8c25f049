import { batchOf } from '../platform/database/sql';

/** The key of a membership. */
export type Seat = { roomId: string; userId: string };

export const seats = batchOf('seat', { roomId: 'uuid', userId: 'uuid' });
