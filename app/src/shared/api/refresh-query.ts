import type { QueryKey } from '@tanstack/react-query';
import { queryClient } from './query-client';

/** Reads the queries under a key again, because what they show has changed. */
export async function refreshQuery(queryKey: QueryKey): Promise<void> {
  // eslint-disable-next-line no-restricted-properties
  const read = () => queryClient.invalidateQueries({ queryKey });
  // react-query joins a first read rather than restarting it, and that read may have left before the change.
  if (queryClient.isFetching({ queryKey, predicate: ({ state }) => state.data === undefined })) await read();
  await read();
}
