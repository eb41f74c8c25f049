import { QueryObserver } from '@tanstack/react-query';
import { queryClient, queryKeys } from './query-client';
import { refreshQuery } from './refresh-query';

test("a change during a query's first read is not missed", async () => {
  let answerFirstLoad;
  const queryFn = jest
    .fn(async () => ({ unread: 1 }))
    .mockReturnValueOnce(new Promise((resolve) => (answerFirstLoad = resolve)));
  const stop = new QueryObserver(queryClient, { queryKey: queryKeys.inbox, queryFn, gcTime: Infinity }).subscribe(
    jest.fn(),
  );
  const refreshed = refreshQuery(queryKeys.inbox);
  answerFirstLoad({ unread: 0 });
  await refreshed;
  stop();
  expect(queryClient.getQueryData(queryKeys.inbox)).toEqual({ unread: 1 });
});
