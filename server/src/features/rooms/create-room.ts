import { randomUUID } from 'node:crypto';
import { distanceBetween, LIMITS, type RoomDetail, type RouteArguments, type Routes } from '@hereabouts/contract';
import { ROOM_COLUMNS } from '../../facts/rooms';
import { lockActor } from '../../facts/users';
import { transact, type Context, type Transaction } from '../../platform/context';
import { fieldRefusal, Refusal } from '../../platform/errors';
import { hashPassword } from '../../platform/passwords';
import { closingOf, creatorClockAfter, nextClosing } from '../../rules/closing';
import { settledTerms } from '../../rules/joining';
import { isAdult } from '../../rules/people';
import { isFresh, reachOf, type Placed } from '../../rules/position';
import { hasListedWord, maskListedWords } from '../../rules/profanity';
import { earlier } from '../../rules/time';
import { notify } from '../notices/notify';
import { awardPoints } from '../rewards/award-points';
import { tellOnlookers } from './onlookers';
import { readRoom } from './read-rooms';

type NewRoom = RouteArguments<Routes['createRoom']>['body'];

export function reachBox(room: Placed): string {
  const { south, north, west, east } = reachOf(room);
  return `(${west},${south}),(${east},${north})`;
}

async function requireRoomToSpare({ db }: Transaction, creatorId: string, now: Date): Promise<void> {
  const { openRoomsPerCreator, recentRoomsPerCreator, closedRoomKeptFor } = LIMITS;
  const rooms = await db
    .selectFrom('rooms')
    .select(['closedAt', 'closeReason', 'lastActivityAt', 'creatorOutsideSince'])
    .where('creatorId', '=', creatorId)
    .where((room) => room.or([room('closedAt', 'is', null), room('closedAt', '>', earlier(now, closedRoomKeptFor))]))
    .execute();
  if (rooms.filter((room) => !closingOf(room, now)).length >= openRoomsPerCreator) {
    throw new Refusal('limit_reached', { message: `You have ${openRoomsPerCreator} open rooms. Close one first.` });
  }
  // Every new room notifies its neighbours, and a closed one is still listed and pinged for a day.
  if (rooms.length >= recentRoomsPerCreator) {
    throw new Refusal('rate_limited', { message: `You have had ${recentRoomsPerCreator} rooms in the last day.` });
  }
}

export async function createRoom(context: Context, creatorId: string, input: NewRoom): Promise<RoomDetail> {
  if (hasListedWord(input.name)) throw fieldRefusal('name', 'listed_word');
  if (input.venue && hasListedWord(input.venue)) throw fieldRefusal('venue', 'listed_word');
  const passwordHash = input.password ? await hashPassword(input.password) : null;

  return transact(context, async (tx) => {
    const creator = await lockActor(tx, creatorId);
    const now = tx.clock.now();
    if (input.adult && !isAdult(creator, now)) throw fieldRefusal('adult', 'adults_only', 'forbidden');
    const ping = await tx.db.selectFrom('pings').selectAll().where('userId', '=', creatorId).executeTakeFirst();
    if (!isFresh(ping, now)) throw new Refusal('position_stale');
    if (distanceBetween(ping, input.center) > LIMITS.centerOffsetM) throw fieldRefusal('center', 'center_too_far');
    await requireRoomToSpare(tx, creatorId, now);

    const place = { centerLat: input.center.lat, centerLng: input.center.lng, radiusM: input.radiusM };
    const clock = creatorClockAfter({ ...place, creatorOutsideSince: null, creatorDoubtedSince: null }, ping, now);
    const state = { ...clock, closedAt: null, closeReason: null, lastActivityAt: now };
    const room = await tx.db
      .insertInto('rooms')
      .values({
        ...place,
        ...state,
        ...settledTerms({ ...input, passwordHash }),
        id: randomUUID(),
        creatorId,
        name: input.name,
        description: maskListedWords(input.description ?? '').text,
        venue: input.venue || null,
        adult: input.adult,
        reach: reachBox(place),
        creatorName: creator.username,
        creatorAvatarId: creator.avatarId,
        checkAt: nextClosing(state).at,
        createdAt: now,
      })
      .returning(ROOM_COLUMNS)
      .executeTakeFirstOrThrow();
    await tx.db
      .insertInto('memberships')
      .values({ roomId: room.id, userId: creatorId, role: 'creator', insideAt: now, joinedAt: now })
      .execute();

    await awardPoints(tx, [{ userId: creatorId, kind: 'room_created', room }], now);
    const others = (await tellOnlookers(tx, room, now)).filter((userId) => userId !== creatorId);
    await notify(
      tx,
      others.map((userId) => ({ userId, kind: 'room_opened', roomId: room.id, actorId: creatorId })),
    );
    return readRoom(tx, creator, room.id);
  });
}
