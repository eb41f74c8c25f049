import { distanceBetween, LIMITS, type Fix, type LatLng, type PingReply, type RoomDetail } from '@hereabouts/contract';
import { ApiError, call, failedWith, queryClient, queryKeys, refreshQuery, type Reply } from '../api';
import { createListeners } from '../listeners';
import { ask, onConnected } from '../realtime';
import { usePosition } from './position-store';
import { currentFix, inForeground } from './tracking';

const replies = createListeners<[PingReply]>();
/** Where the last ping was sent from, whether or not it arrived. */
let pingedFrom: LatLng | null = null;

export const onPingReply = replies.add;

function updateStandings({ rooms }: PingReply) {
  const standings = new Map(rooms.map(({ roomId, inside, closesAt }) => [roomId, { inside, closesAt }]));
  const withStanding = (room: RoomDetail) => ({ ...room, ...standings.get(room.id) });
  for (const [id, { inside }] of standings) {
    const queryKey = queryKeys.room(id);
    const crossed = queryClient.getQueryData<RoomDetail>(queryKey)?.inside === !inside;
    queryClient.setQueryData<RoomDetail>(queryKey, (room) => room && withStanding(room));
    // A read that began on the other side of the boundary would undo this, so it starts again.
    if (crossed && queryClient.isFetching({ queryKey })) void refreshQuery(queryKey);
  }
  queryClient.setQueryData<Reply<'myRooms'>>(
    queryKeys.myRooms,
    (mine) => mine && { rooms: mine.rooms.map(withStanding) },
  );
}

async function sendPing(fix: Fix): Promise<PingReply> {
  pingedFrom = fix;
  const reply = await ask('ping:position', fix).catch(async (error: unknown) => {
    if (!failedWith(error, 'offline')) throw error;
    // Some networks pass requests but no sockets.
    const body = await currentFix();
    pingedFrom = body;
    const answer = await call('ping', { body });
    // Requests keep no order, so the server may have taken this one after a later one from elsewhere.
    return pingedFrom && distanceBetween(pingedFrom, body) >= LIMITS.ping.afterMovingM ? pingNow() : answer;
  });
  updateStandings(reply);
  replies.notify(reply);
  return reply;
}

/** Tells the server where the user is now. Rejects with `NoFixError` or `ApiError`; nothing is kept to send later. */
export const pingNow = (): Promise<PingReply> => currentFix().then(sendPing);

/** Runs an action that needs a fresh ping. If the server has none, pings and runs it once more. */
export async function withFreshPing<Result>(action: () => Promise<Result>): Promise<Result> {
  try {
    return await action();
  } catch (error) {
    if (!failedWith(error, 'position_stale')) throw error;
    await pingNow().catch((failure: unknown) => {
      // Without a fix, the server's refusal is still the truth.
      throw failure instanceof ApiError ? failure : error;
    });
    return action();
  }
}

/** Pings every minute in the foreground, after moving, on a new connection, and at the first fix after a silence. */
export function startPinging(): () => void {
  let awaitingFix = false;
  const ping = () => {
    // The fix that one ping waits for must not set off another.
    if (awaitingFix || !inForeground()) return;
    awaitingFix = true;
    // A failed ping needs no handling: the status shows a missing fix, and the next ping replaces this one.
    currentFix()
      .finally(() => (awaitingFix = false))
      .then(sendPing)
      .catch(() => {});
  };
  const timer = setInterval(ping, LIMITS.ping.every);
  const stopOnConnected = onConnected(ping);
  const unsubscribe = usePosition.subscribe(({ fix }, before) => {
    if (!fix || fix === before.fix) return;
    const afterSilence = !before.fix || fix.takenAt - before.fix.takenAt > LIMITS.ping.every;
    if (afterSilence || !pingedFrom || distanceBetween(pingedFrom, fix) >= LIMITS.ping.afterMovingM) ping();
  });
  return () => {
    clearInterval(timer);
    stopOnConnected();
    unsubscribe();
    pingedFrom = null;
  };
}
