import { useMutation } from '@tanstack/react-query';
import { queryKeys, refreshQuery } from '@/shared/api';
import { confirm, haptics, toast } from '@/shared/ui';

type RoomAction = {
  /** Tells which of several buttons is busy. */
  name: string;
  run: () => Promise<unknown>;
  /** A destructive action asks this first. */
  question?: { title: string; message: string; confirmLabel: string };
  done: string;
};

/** Runs one action on a room at a time, and has everything that shows the room catch up. */
export function useRoomAction(roomId: string, onDone?: (name: string) => void) {
  const { mutate, error, isPending, variables } = useMutation({
    mutationFn: ({ run }: RoomAction) => run(),
    onError: haptics.error,
    onSuccess(_reply, { name, question, done }) {
      (question ? haptics.warning : haptics.success)();
      toast(done);
      onDone?.(name);
    },
    // A failure too: it may mean that the member has gone, or that only the answer was lost.
    onSettled() {
      const { room, members, bans, myRooms, nearby } = queryKeys;
      for (const queryKey of [room(roomId), members(roomId), bans(roomId), myRooms, nearby]) {
        void refreshQuery(queryKey);
      }
    },
  });

  async function perform(action: RoomAction) {
    if (isPending) return;
    if (!action.question || (await confirm({ ...action.question, destructive: true }))) mutate(action);
  }

  return {
    error,
    /** The props of a button that performs the action. */
    button: (action: RoomAction) => ({
      busy: isPending && variables.name === action.name,
      onPress: () => void perform(action),
    }),
  };
}
