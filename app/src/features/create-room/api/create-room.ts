import type { RoomDetail } from '@hereabouts/contract';
import { call, failedWith } from '@/shared/api';
import { pingNow } from '@/shared/position';
import type { NewRoom } from '../model/room-form';

const sameApartFromCenter = (a: NewRoom, b: NewRoom) =>
  JSON.stringify({ ...a, center: null }) === JSON.stringify({ ...b, center: null });

async function findMade({ name, center }: NewRoom): Promise<RoomDetail | undefined> {
  const { rooms } = await call('myRooms');
  return rooms.find(
    (room) =>
      room.myRole === 'creator' &&
      room.state === 'open' &&
      room.name === name &&
      room.center.lat === center.lat &&
      room.center.lng === center.lng,
  );
}

/** A request that got no answer may still have made the room, so trying it again looks before it makes a twin. */
export function roomMaker() {
  let unanswered: NewRoom | null = null;

  return async (body: NewRoom): Promise<RoomDetail> => {
    await pingNow();
    const made = unanswered && sameApartFromCenter(unanswered, body) ? await findMade(unanswered) : undefined;
    if (made) return made;
    return call('createRoom', { body }).catch((error: unknown) => {
      if (failedWith(error, 'offline')) unanswered = body;
      throw error;
    });
  };
}
