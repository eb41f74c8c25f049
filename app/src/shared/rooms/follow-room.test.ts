import { QueryObserver } from '@tanstack/react-query';
import { queryClient, queryKeys } from '../api';
import { onServerEvent } from '../realtime';
import { followRoom } from './follow-room';

jest.mock('../realtime', () => ({ onServerEvent: jest.fn(() => () => {}), onConnected: () => () => {} }));

const queryKey = queryKeys.room('a');
const hear = (event) => onServerEvent.mock.calls.findLast(([name]) => name === event)[1]({ roomId: 'a' });

let stop;
beforeEach(() => {
  jest.useFakeTimers();
  stop = followRoom('a');
});
afterEach(() => {
  stop();
  queryClient.clear();
  jest.useRealTimers();
});

test('a change that is heard of during a slow first read is read after it', async () => {
  const stale = new Promise((resolve) => setTimeout(resolve, 2000, { hasPassword: false }));
  const queryFn = jest.fn().mockReturnValueOnce(stale).mockResolvedValue({ hasPassword: true });
  const unobserve = new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(() => {});
  hear('nearby:changed');
  await jest.advanceTimersByTimeAsync(3000);
  expect(queryClient.getQueryData(queryKey)).toEqual({ hasPassword: true });
  unobserve();
});

test('an event shows at once, without passing for a fresh read', () => {
  queryClient.setQueryData(queryKey, { myRole: 'member' }, { updatedAt: 1 });
  hear('member:removed');
  expect(queryClient.getQueryState(queryKey)).toMatchObject({ data: { myRole: null }, dataUpdatedAt: 1 });
});
