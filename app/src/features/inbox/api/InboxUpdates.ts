import { useEffect } from 'react';
import { queryKeys, refreshQuery } from '@/shared/api';
import { onConnected, useServerEvent } from '@/shared/realtime';

export const refreshInbox = () => refreshQuery(queryKeys.inbox);

/** Keeps the bell's count current for the whole session. */
export function InboxUpdates() {
  useServerEvent('inbox:changed', refreshInbox);
  useEffect(() => onConnected(refreshInbox), []);
  return null;
}
