import type { QueryKey } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { queryClient } from '@/shared/api';
import { createRefetcher } from '../model/refetcher';

async function refetch(queryKey: QueryKey) {
  // Coming back to the foreground refetches anyway.
  if (AppState.currentState === 'background') return;
  const join = () => queryClient.refetchQueries({ queryKey, type: 'active' }, { cancelRefetch: false });
  // A request that is already on its way may have left before the news.
  if (queryClient.isFetching({ queryKey })) await join();
  await join();
}

/** Paced refetching of a query whose key never changes. It does nothing while the query is not enabled. */
export function useRefetcher(queryKey: QueryKey) {
  const [refetcher] = useState(() => createRefetcher(() => refetch(queryKey)));
  useEffect(() => refetcher.stop, [refetcher]);
  return refetcher;
}
