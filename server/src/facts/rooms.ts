import type { Context, Transaction } from '../platform/context';
import { indexById } from '../platform/collections';
import { anyId } from '../platform/database/sql';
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

const roomsWithIds = ({ db }: Context, ids: Iterable<string>) =>
  db.selectFrom('rooms').select(ROOM_COLUMNS).where('id', '=', anyId(ids));

export const findRoom = (context: Context, id: string): Promise<RoomRecord | undefined> =>
  roomsWithIds(context, [id]).executeTakeFirst();

/** Every write locks its rooms, then its users, each in id order, so that no two writes wait for each other. */
export async function lockRooms(tx: Transaction, ids: Iterable<string>): Promise<Map<string, RoomRecord>> {
  return indexById(await roomsWithIds(tx, ids).orderBy('id').forNoKeyUpdate().execute());
}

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
