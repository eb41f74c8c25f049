import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useMe } from '@/shared/session';
import { chatRows } from '../model/chat-rows';
import { shownMessages } from '../model/timeline';
import { accountDelivery } from './account-delivery';

/** A room's history with your unsent messages after it. */
export function useChatRows(roomId: string) {
  const myId = useMe().id;
  const { history, outbox } = accountDelivery();
  const { data: timeline, error, isFetching, refetch } = useQuery(history.options(roomId));
  const entries = useStore(outbox.store, (state) => state.entries);

  const rows = chatRows({
    messages: timeline ? shownMessages(timeline, myId) : [],
    hasOlder: timeline?.hasOlder ?? false,
    outgoing: entries.filter((entry) => entry.roomId === roomId),
    myId,
  });
  return { rows, timeline, error, isFetching, refetch };
}
