import type { Context, Transaction } from '../platform/context';
import { lockerOf } from '../platform/database/sql';
import type { Row } from '../platform/database/tables';

export const ROOM_COLUMNS = [
  'rooms.id',
  'rooms.creatorId',
  'rooms.name',
  'rooms.description',
  'rooms.centerLat',
  'rooms.centerLng',
  'rooms.radiusM',
  'rooms.passwordHash',
  'rooms.guestsAllowed',
  'rooms.guestsSkipPassword',
  'rooms.adult',
  'rooms.venue',
  'rooms.closeReason',
  'rooms.closedAt',
  'rooms.creatorOutsideSince',
  'rooms.creatorDoubtedSince',
  'rooms.memberCount',
  'rooms.lastSeq',
  'rooms.lastActivityAt',
] as const;

export type RoomRecord = Omit<Row<'rooms'>, 'reach' | 'creatorName' | 'creatorAvatarId' | 'checkAt' | 'createdAt'>;

export const findRoom = ({ db }: Context, id: string): Promise<RoomRecord | undefined> =>
  db.selectFrom('rooms').select(ROOM_COLUMNS).where('id', '=', id).executeTakeFirst();

/** Every write locks its rooms, then its users, each in id order, so that no two writes wait for each other. */
export const lockRooms = lockerOf<RoomRecord>('rooms', ROOM_COLUMNS);

export const lockRoom = async (tx: Transaction, id: string) => (await lockRooms(tx, [id])).get(id);

/** The ids of the rooms that a user is in. */
export async function roomIdsOf({ db }: Context, userId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('memberships')
    .select('roomId')
    .where('userId', '=', userId)
    .where('leftAt', 'is', null)
    .execute();
  return rows.map((row) => row.roomId);
}

export const membersOf = ({ db }: Context, roomId: string) =>
  db.selectFrom('memberships').where('memberships.roomId', '=', roomId).where('memberships.leftAt', 'is', null);

export async function memberIdsOf(context: Context, roomId: string): Promise<string[]> {
  return (await membersOf(context, roomId).select('userId').execute()).map((row) => row.userId);
}
