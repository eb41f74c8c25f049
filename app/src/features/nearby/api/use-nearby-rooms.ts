import { distanceBetween, LIMITS, type Fix } from '@hereabouts/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { call, failedWith, queryKeys, useOnline } from '@/shared/api';
import { currentFix, NoFixError, usePosition } from '@/shared/position';
import { onConnected, useServerEvent } from '@/shared/realtime';
import { outdatesList, WALK_ENDS_AFTER } from '../model/movement';
import type { NearbyFacts } from '../model/nearby-state';
import { keepLastList, readLastList, type RoomListing } from './last-list';
import { useRefetcher } from './use-refetcher';

function failureOf(error: unknown, online: boolean): NearbyFacts['failure'] {
  if (!online || failedWith(error, 'offline')) return 'offline';
  // The position's own status tells of a missing fix.
  return error && !(error instanceof NoFixError) ? 'failed' : null;
}

/** The rooms around the user, kept live while `inView`. Until the first answer it is the list of the last launch. */
export function useNearbyRooms(inView: boolean) {
  const online = useOnline();
  const fix = usePosition((position) => position.fix);
  const listedFrom = useRef<Fix | null>(null);
  const refetcher = useRefetcher(queryKeys.nearby);

  const { data, dataUpdatedAt, error, refetch } = useQuery({
    queryKey: queryKeys.nearby,
    async queryFn() {
      listedFrom.current = await currentFix();
      return call('nearby', { body: listedFrom.current });
    },
    enabled: inView && fix !== null,
    // No event tells of member counts, or of a boundary crossed by less than a step from a standstill.
    refetchInterval: LIMITS.ping.every,
    // A hall's network comes back for everyone at once, so that refetch is spread out below.
    refetchOnReconnect: false,
  });

  useServerEvent('nearby:changed', refetcher.spread);
  useServerEvent('room:changed', refetcher.spread);
  useServerEvent('room:closed', refetcher.spread);
  useServerEvent('member:removed', refetcher.soon);
  useEffect(() => onConnected(refetcher.spread), [refetcher]);

  const failure = failureOf(error, online);
  const backOnline = online && failure === 'offline';
  useEffect(() => {
    if (backOnline) refetcher.spread();
  }, [backOnline, refetcher]);

  const lackedFix = error instanceof NoFixError;
  const walkEnd = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => {
    if (!fix || !listedFrom.current) return;
    if (!lackedFix && !outdatesList(listedFrom.current, fix, data?.rooms ?? [])) return;
    refetcher.soon();
    // A walk's last metres are less than a step, yet may cross a boundary. They cost one request a walk.
    clearTimeout(walkEnd.current);
    walkEnd.current = setTimeout(() => {
      const [from, to] = [listedFrom.current, usePosition.getState().fix];
      if (from && to && distanceBetween(from, to) > 0) refetcher.soon();
    }, WALK_ENDS_AFTER);
  }, [fix, data, lackedFix, refetcher]);
  useEffect(() => () => clearTimeout(walkEnd.current), []);

  const [remembered, setRemembered] = useState<RoomListing | null>(null);
  useEffect(() => void readLastList().then(setRemembered), []);
  useEffect(() => {
    if (data) void keepLastList({ ...data, listedAt: dataUpdatedAt });
  }, [data, dataUpdatedAt]);

  const listing = data ? { ...data, listedAt: dataUpdatedAt } : remembered;
  return { listing, remembered: !data, failure, refetch };
}
