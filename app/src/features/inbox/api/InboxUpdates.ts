import { useEffect } from 'react';
import { queryClient, queryKeys } from '@/shared/api';
import { onConnected, useServerEvent } from '@/shared/realtime';

export async function refreshInbox() {
  // Invalidating alone would settle for a first load that is still on its way, and that may predate the change.
  await queryClient.cancelQueries({ queryKey: queryKeys.inbox });
  await queryClient.invalidateQueries({ queryKey: queryKeys.inbox });
}

/** Keeps the bell's count current for the whole session. */
export function InboxUpdates() {
  useServerEvent('inbox:changed', refreshInbox);
  useEffect(() => onConnected(refreshInbox), []);
  return null;
}
