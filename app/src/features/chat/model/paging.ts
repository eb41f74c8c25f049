import { LIMITS, type Message, type MessagePage } from '@hereabouts/contract';
import { timelineOf, trimmedTo, withNewer, type Timeline } from './timeline';

export type PageQuery = { before?: number; after?: number; limit?: number };
type FetchPage = (query: PageQuery) => Promise<MessagePage>;

/** Further behind than this, start again from the newest page and leave the rest to scrolling back. */
export const LONGEST_CATCH_UP = 2 * LIMITS.page.max;
const LONGEST_REREAD = 10 * LIMITS.page.max;
const SCREENFUL = 20;
const MOST_PAGES_BACK = 5;

/** Join and leave lines collapse, so only text counts. */
export const fillsScreen = (messages: Message[]): boolean =>
  messages.filter(({ kind }) => kind === 'text').length >= SCREENFUL;

export const readNewest = async (fetchPage: FetchPage): Promise<Timeline> => timelineOf(await fetchPage({}));

async function readOn(fetchPage: FetchPage, start: Timeline, held: Timeline): Promise<Timeline> {
  if (held.lastSeq - held.throughSeq > LONGEST_CATCH_UP) return readNewest(fetchPage);
  let timeline = start;
  while (timeline.throughSeq - held.throughSeq < LONGEST_CATCH_UP) {
    const page = await fetchPage({ after: timeline.throughSeq, limit: LIMITS.page.max });
    timeline = withNewer(timeline, page);
    if (!page.more) return timeline;
  }
  return readNewest(fetchPage);
}

/** Reads what follows the held messages. */
export const readNewer = (fetchPage: FetchPage, held: Timeline) => readOn(fetchPage, held, held);

/** Reads the held messages afresh, and what follows them. */
export function readAgain(fetchPage: FetchPage, held: Timeline): Promise<Timeline> {
  const { afterSeq, hasOlder } = trimmedTo(held, LONGEST_REREAD);
  return readOn(fetchPage, timelineOf({ messages: [], afterSeq, throughSeq: afterSeq, more: hasOlder }), held);
}

/** Reads back from `afterSeq` as one page. A page can hold little that is visible, so this may take several. */
export async function readOlder(fetchPage: FetchPage, afterSeq: number): Promise<MessagePage> {
  let older = await fetchPage({ before: afterSeq + 1 });
  for (let pages = 1; pages < MOST_PAGES_BACK && older.more && !fillsScreen(older.messages); pages++) {
    const page = await fetchPage({ before: older.afterSeq + 1, limit: LIMITS.page.max });
    older = { ...page, messages: page.messages.concat(older.messages), throughSeq: older.throughSeq };
  }
  return older;
}
