import type { Room } from '@hereabouts/contract';
import { notifyManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { queryClient, queryKeys } from '../api';

const NONE: Room[] = [];

const subscribe = (onChange: () => void) => queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange));
const read = () => queryClient.getQueryData<{ rooms: Room[] }>(queryKeys.nearby)?.rooms ?? NONE;

/** The rooms of the last Nearby list. It never fetches. */
export const useRoomsInSight = (): Room[] => useSyncExternalStore(subscribe, read);
