import type { Room } from '@hereabouts/contract';

export type SteadyRows<Listed> = {
  rooms: readonly Listed[];
  /** Rooms that have left the list but keep their row, so that the rows below stay put. */
  goneIds: ReadonlySet<string>;
  /** How many new rooms have no row yet. */
  waiting: number;
};

/** The rows of a list that must not move: those that were `held`, in their order, each with its latest facts. */
export function steadyRows<Listed extends Pick<Room, 'id'>>(
  held: readonly Listed[] | null,
  latest: readonly Listed[],
): SteadyRows<Listed> {
  if (!held) return { rooms: latest, goneIds: new Set(), waiting: 0 };
  const latestById = new Map(latest.map((room) => [room.id, room]));
  const goneIds = new Set(held.filter(({ id }) => !latestById.has(id)).map(({ id }) => id));
  return {
    rooms: held.map((room) => latestById.get(room.id) ?? room),
    goneIds,
    waiting: latest.length - (held.length - goneIds.size),
  };
}
