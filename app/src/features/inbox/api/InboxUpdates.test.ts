import { QueryObserver } from '@tanstack/react-query';
import { queryClient, queryKeys } from '@/shared/api';
import { refreshInbox } from './InboxUpdates';

test('a change during the first load of the inbox is not missed', async () => {
  let answerFirstLoad;
  const queryFn = jest
    .fn(async () => ({ unread: 1 }))
    .mockReturnValueOnce(new Promise((resolve) => (answerFirstLoad = resolve)));
  const stop = new QueryObserver(queryClient, { queryKey: queryKeys.inbox, queryFn, gcTime: Infinity }).subscribe(
    jest.fn(),
  );
  const refreshed = refreshInbox();
  answerFirstLoad({ unread: 0 });
  await refreshed;
  stop();
  expect(queryClient.getQueryData(queryKeys.inbox)).toEqual({ unread: 1 });
});
