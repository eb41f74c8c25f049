import type { MessagePage } from '@hereabouts/contract';
import { fillsScreen, readAgain, readNewer, readNewest, readOlder, type PageQuery } from './paging';
import { isBehind, replacedBy, withLastSeq, withOlder, type Timeline } from './timeline';

export type Need = 'reread' | 'newer' | 'older';
const MOST_URGENT_FIRST: Need[] = ['reread', 'newer', 'older'];

type Dependencies = {
  read: () => Timeline | undefined;
  write: (timeline: Timeline) => void;
  fetchPage: (query: PageQuery) => Promise<MessagePage>;
  keepsPlace: () => boolean;
};

/**
 * Does one room's fetches one at a time, so that an answer never overwrites a later one. A need is met by a single
 * reading, even one that leaves the timeline behind: someone long outside the boundary can read no further.
 */
export function createRoomSync({ read, write, fetchPage, keepsPlace }: Dependencies) {
  const needs = new Set<Need>();
  let running: Promise<Timeline> | null = null;
  let lastSeqBeforeFirstPage = 0;

  async function start(): Promise<Timeline> {
    needs.clear();
    const timeline = withLastSeq(await readNewest(fetchPage), lastSeqBeforeFirstPage);
    if (isBehind(timeline)) needs.add('newer');
    if (!fillsScreen(timeline.messages)) needs.add('older');
    write(timeline);
    return timeline;
  }

  async function meet(need: Need, held: Timeline): Promise<void> {
    if (need === 'older') {
      if (!held.hasOlder) return;
      const page = await readOlder(fetchPage, held.afterSeq);
      write(withOlder(read() ?? held, page));
    } else if (need === 'reread' || isBehind(held)) {
      const fresh = await (need === 'reread' ? readAgain : readNewer)({ fetchPage, keepsPlace }, held);
      write(replacedBy(read() ?? held, fresh));
    }
  }

  async function run(): Promise<Timeline> {
    const first = read() ?? (await start());
    for (;;) {
      const held = read() ?? first;
      const need = MOST_URGENT_FIRST.find((candidate) => needs.has(candidate));
      if (!need) return held;
      needs.delete(need);
      await meet(need, held).catch((error: unknown) => {
        needs.add(need);
        throw error;
      });
    }
  }

  return {
    need: (need: Need) => void needs.add(need),
    hasNeeds: () => needs.size > 0,
    isFetching: () => running !== null,
    /** Meets every need, including those that arise meanwhile. */
    settle: () => (running ??= run().finally(() => (running = null))),
    update(change: (held: Timeline) => Timeline, lastSeq = 0) {
      const held = read();
      if (held) write(withLastSeq(change(held), lastSeq));
      else lastSeqBeforeFirstPage = Math.max(lastSeqBeforeFirstPage, lastSeq);
    },
  };
}

export type RoomSync = ReturnType<typeof createRoomSync>;
