import { HOUR, MINUTE } from '@hereabouts/contract';
import { useQuery } from '@tanstack/react-query';
import { call } from './client';
import { queryKeys } from './query-client';

export const useHostSettings = () =>
  useQuery({ queryKey: queryKeys.hostSettings, queryFn: () => call('hostSettings'), staleTime: HOUR });

/** Shared by the header's bell and the inbox. `inbox:changed` keeps it current. */
export const useInbox = () => useQuery({ queryKey: queryKeys.inbox, queryFn: () => call('inbox'), staleTime: MINUTE });
