import { cleanToken, LIMITS, type Member, type Person } from '@hereabouts/contract';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { call, queryKeys } from '@/shared/api';
import { useSettled } from '@/shared/use-settled';

export type Roster = 'members' | 'banned';
export type RosterEntry = Member | { user: Person; role: 'banned'; mutedUntil: null };
type RosterPage = { entries: RosterEntry[]; next: number | null };

const TYPING_PAUSE_MS = 250;

/** A name may be pasted as "@ana". One character past the longest name is enough to match nobody. */
const searchTerm = (typed: string) =>
  Array.from(cleanToken(typed).replace(/^@/, ''))
    .slice(0, LIMITS.username.max + 1)
    .join('');

async function readMembers(id: string, after: number | undefined, search: string): Promise<RosterPage> {
  const { members, more, next } = await call('members', {
    params: { id },
    query: { after, search: search || undefined },
  });
  return { entries: members, next: more ? next : null };
}

async function readBanned(id: string, after: number | undefined): Promise<RosterPage> {
  const { bans, more, next } = await call('bans', { params: { id }, query: { after } });
  return { entries: bans.map(({ user }) => ({ user, role: 'banned', mutedUntil: null })), next: more ? next : null };
}

/** A room's members or the people banned from it, a page at a time. The server does the searching. */
export function useRoster(roomId: string, roster: Roster, typed: string) {
  const search = useSettled(searchTerm(typed), TYPING_PAUSE_MS);
  const queryKey = roster === 'members' ? [...queryKeys.members(roomId), search] : queryKeys.bans(roomId);
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) =>
      roster === 'members' ? readMembers(roomId, pageParam, search) : readBanned(roomId, pageParam),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: ({ next }) => next,
    // The last search's rows stay while the next loads; the other list's would mislead.
    placeholderData: (previous, from) => (from?.queryKey[0] === queryKey[0] ? keepPreviousData(previous) : undefined),
    // Someone who left and came back between two pages is in both.
    select: ({ pages }) => [
      ...new Map(pages.flatMap(({ entries }) => entries).map((entry) => [entry.user.id, entry])).values(),
    ],
  });
  return { query, searching: roster === 'members' && search !== '' };
}
