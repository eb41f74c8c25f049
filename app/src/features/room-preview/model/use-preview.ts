import { cleanPassword, type Room } from '@hereabouts/contract';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { failedWith, useOnline } from '@/shared/api';
import { useRoom, useRoomsInSight } from '@/shared/rooms';
import { haptics, useCountdown } from '@/shared/ui';
import { joinRoom, type JoinRequest } from '../api/join-room';
import { entryIn, joinCaseOf, type Entry, type JoinFacts } from './join-case';
import { lockEnd, type HeardLock } from './lock-out';
import { useInside } from './use-inside';

const REFUSALS = ['closed', 'banned', 'outside', 'not_found'] as const;
const refusalIn = (error: unknown): JoinFacts['refusal'] => REFUSALS.find((code) => failedWith(error, code)) ?? null;

/** The room as Nearby listed it, which is shown until the server answers and kept if it leaves the list. */
function useListedRoom(roomId: string): Room | undefined {
  const listed = useRoomsInSight().find((room) => room.id === roomId);
  const [kept, keep] = useState(listed);
  if (listed && listed !== kept) keep(listed);
  return kept;
}

/** Everything about one room's preview that is not drawing. It outlives a change of layout, and so does typed text. */
export function usePreview(roomId: string, openChat: () => void, askAtOnce = false) {
  const query = useRoom(roomId);
  const listed = useListedRoom(roomId);
  const room: Room | undefined = query.data ?? listed;
  const { inside, returning } = useInside(room, query.refetch);
  const online = useOnline();

  /** Which way in the password field is open for. */
  const [asking, setAsking] = useState<{ asGuest: boolean } | null>(askAtOnce ? { asGuest: false } : null);
  const [password, setPassword] = useState('');
  const [missing, setMissing] = useState(false);
  const [heardLock, setHeardLock] = useState<HeardLock | null>(null);
  const [failedAt, setFailedAt] = useState(0);
  // Two presses can come before a render, and each would cost a try.
  const underWay = useRef(false);

  const join = useMutation({
    mutationFn: (request: JoinRequest) => joinRoom(roomId, request),
    gcTime: 0,
    onSettled: () => void (underWay.current = false),
    onError(error, { asGuest }) {
      haptics.error();
      setFailedAt(Date.now());
      if (failedWith(error, 'locked')) {
        setHeardLock({ until: error.until, retryAfter: error.retryAfter, at: Date.now() });
        setAsking(null);
        setPassword('');
      }
      if (failedWith(error, 'password_required')) setAsking({ asGuest });
      if (!failedWith(error, 'wrong_password', 'offline')) void query.refetch();
    },
  });

  const lockSeconds = useCountdown(
    lockEnd({ lockedUntil: query.data?.lockedUntil ?? null, readAt: query.dataUpdatedAt }, heardLock),
  );
  const joinRefusal = failedAt >= query.dataUpdatedAt ? refusalIn(join.error) : null;
  const readRefusal = query.isFetchedAfterMount ? refusalIn(query.error) : null;
  const joinCase =
    room &&
    joinCaseOf({
      room,
      inside,
      // A blip must not take away a field that is being typed in.
      online: online || asking !== null,
      locked: lockSeconds > 0,
      refusal: returning ? null : (joinRefusal ?? readRefusal),
    });
  const asked = joinCase && asking && entryIn(joinCase, asking.asGuest);

  function send(request: JoinRequest) {
    if (underWay.current) return;
    underWay.current = true;
    join.mutate(request, {
      onSuccess() {
        haptics.success();
        setAsking(null);
        setPassword('');
        openChat();
      },
    });
  }

  return {
    query,
    returning,
    room,
    joinCase,
    lockSeconds,
    openChat,
    joining: join.isPending ? join.variables : null,
    /** A failure that the bar's case does not already explain. */
    failure: refusalIn(join.error) || failedWith(join.error, 'locked', 'password_required') ? null : join.error,
    enter: ({ asGuest, needsPassword }: Entry) => (needsPassword ? setAsking({ asGuest }) : send({ asGuest })),
    passwordEntry: asked?.needsPassword
      ? {
          asGuest: asked.asGuest,
          password,
          missing,
          /** Whether the field still holds what was last sent. */
          tried: join.variables?.password === password,
          change(text: string) {
            setPassword(text);
            setMissing(false);
          },
          submit: () => (cleanPassword(password) ? send({ asGuest: asked.asGuest, password }) : setMissing(true)),
          cancel: () => setAsking(null),
        }
      : null,
  };
}

export type Preview = ReturnType<typeof usePreview>;
