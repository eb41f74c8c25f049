import type { RouteArguments, RouteReply, Routes } from '@hereabouts/contract';
import { sql } from 'kysely';
import { findRoom } from '../../facts/rooms';
import type { Seat } from '../../facts/seats';
import { joinedRoom } from '../../facts/standings';
import { PERSON_COLUMNS } from '../../facts/users';
import type { User } from '../../platform/caller';
import { pageOf } from '../../platform/collections';
import { transact, type Context } from '../../platform/context';
import { toPerson } from '../../rules/people';
import { notify } from '../notices/notify';
import { endMembership } from '../rooms/leave-room';
import { lockTarget } from './target';

/** Only someone who was in the room is told, so that a ban cannot be used to send strangers a room's name. */
export function banFromRoom(context: Context, creatorId: string, seat: Seat): Promise<void> {
  return transact(context, async (tx) => {
    const { room, target, now } = await lockTarget(tx, creatorId, seat);
    const place = sql<number>`(select coalesce(max(place), 0) + 1 from bans where room_id = ${room.id})`;
    await tx.db
      .insertInto('bans')
      .values({ ...seat, byId: creatorId, place, createdAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    if (await endMembership(tx, room, target, 'banned')) await notify(tx, [{ ...seat, kind: 'banned' }]);
    tx.tell([target.id], 'nearby:changed', {});
  });
}

export function liftBan(context: Context, creatorId: string, seat: Seat): Promise<void> {
  return transact(context, async (tx) => {
    await lockTarget(tx, creatorId, seat);
    const lifted = await tx.db
      .deleteFrom('bans')
      .where((row) => row.and(seat))
      .executeTakeFirst();
    if (lifted.numDeletedRows === 0n) return;
    tx.tell([seat.userId], 'nearby:changed', {});
    const wasMember = await tx.db
      .selectFrom('memberships')
      .select('role')
      .where((row) => row.and(seat))
      .executeTakeFirst();
    if (wasMember) await notify(tx, [{ ...seat, kind: 'unbanned' }]);
  });
}

export async function listBans(
  context: Context,
  creator: User,
  roomId: string,
  { after = 0, limit }: RouteArguments<Routes['bans']>['query'],
): Promise<RouteReply<Routes['bans']>> {
  await joinedRoom(context, await findRoom(context, roomId), creator, context.clock.now(), 'creator');
  const rows = await context.db
    .selectFrom('bans')
    .innerJoin('users', 'users.id', 'bans.userId')
    .select([...PERSON_COLUMNS, 'place', 'bans.createdAt'])
    .where('roomId', '=', roomId)
    .where('place', '>', after)
    .orderBy('place')
    .limit(limit + 1)
    .execute();
  const { items, ...paging } = pageOf(rows, limit, (row) => row.place);
  return { bans: items.map((row) => ({ user: toPerson(row), createdAt: row.createdAt.toISOString() })), ...paging };
}
