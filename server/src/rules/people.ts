import { DELETED_USERNAME, leastAge, LIMITS, type FilterLevel, type Person } from '@hereabouts/contract';

export const isAdult = ({ birthYear }: { birthYear: number | null }, now: Date): boolean =>
  birthYear !== null && leastAge(birthYear, now) >= LIMITS.age.adult;

export const filterLevelOf = (user: { birthYear: number | null; filterLevel: FilterLevel }, now: Date): FilterLevel =>
  isAdult(user, now) ? user.filterLevel : 'strict';

export const avatarUrlOf = (avatarId: string | null): string | null => avatarId && `/avatars/${avatarId}`;

/** All that other people may know of a user. */
export const toPerson = (user: { id: string; username: string | null; avatarId: string | null }): Person => ({
  id: user.id,
  username: user.username ?? DELETED_USERNAME,
  avatarUrl: avatarUrlOf(user.avatarId),
});
