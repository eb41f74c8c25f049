import { idInput, SECOND } from '@hereabouts/contract';
import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { TabParams } from '@/shared/routes';
import { openPreview } from './preview-history';
import { FILTER_CHIPS, type FilterChip, type RoomFilter } from './room-filter';

export type ListView = 'here' | 'mine';

/** Browsers limit how often a page may rewrite its address. */
const TYPING_PAUSE = 0.3 * SECOND;

/** An address can be edited by hand, and a parameter given twice arrives as a list. */
const textIn = (parameter: unknown) => (typeof parameter === 'string' ? parameter : '');

/** The view, filter and selection. They are the route's parameters, so Back, Forward and a reload keep them. */
export function useBrowsing() {
  const navigation = useNavigation<NavigationProp<TabParams, 'Nearby'>>();
  const { view, room, name, only } = useRoute<RouteProp<TabParams, 'Nearby'>>().params ?? {};
  const [typing, setTyping] = useState<string | null>(null);

  useEffect(() => {
    if (typing === null) return;
    const timer = setTimeout(() => {
      navigation.setParams({ name: typing || undefined });
      setTyping(null);
    }, TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [typing, navigation]);

  const chips = FILTER_CHIPS.filter((chip) => textIn(only).split('-').includes(chip));
  const setChips = (next: FilterChip[]) => navigation.setParams({ only: next.join('-') || undefined });

  return {
    view: (view === 'mine' ? view : 'here') as ListView,
    setView: (next: ListView) => navigation.setParams({ view: next === 'mine' ? next : undefined, room: undefined }),
    selectedId: idInput.safeParse(room).data ?? null,
    select: (roomId: string | null) => navigation.setParams({ room: roomId ?? undefined }),
    preview: (roomId: string) => navigation.dispatch(openPreview(roomId)),
    filter: { text: typing ?? textIn(name), chips } satisfies RoomFilter,
    setText: setTyping as (text: string) => void,
    toggleChip: (chip: FilterChip) =>
      setChips(chips.includes(chip) ? chips.filter((on) => on !== chip) : [...chips, chip]),
    clearFilter() {
      setTyping(null);
      navigation.setParams({ name: undefined, only: undefined });
    },
  };
}

export type Browsing = ReturnType<typeof useBrowsing>;
