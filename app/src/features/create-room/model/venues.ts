import { cleanLine, type Room } from '@hereabouts/contract';
import { searchForm } from '@/shared/search-form';

const MOST_SUGGESTED = 4;

/** The venues of the rooms in sight that match what is typed: the most used first, then the nearest. */
export function suggestVenues(rooms: readonly Pick<Room, 'venue'>[], typed: string): string[] {
  const wanted = searchForm(cleanLine(typed));
  const venues = new Map<string, { label: string; uses: number }>();
  for (const { venue } of rooms) {
    if (!venue) continue;
    const key = searchForm(venue);
    const { label = venue, uses = 0 } = venues.get(key) ?? {};
    if (key.includes(wanted)) venues.set(key, { label, uses: uses + 1 });
  }
  return [...venues.values()]
    .filter(({ label }) => label !== cleanLine(typed))
    .sort((a, b) => b.uses - a.uses)
    .slice(0, MOST_SUGGESTED)
    .map(({ label }) => label);
}
