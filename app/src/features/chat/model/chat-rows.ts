import { MINUTE, type Message, type Person } from '@hereabouts/contract';
import type { Outgoing } from './stored-outbox';

/** Consecutive join and leave lines, each person once. */
export type LinesRow = { type: 'lines'; key: string; joined: Person[]; left: Person[] };
export type TextRow = {
  type: 'text';
  key: string;
  message: Message;
  mine: boolean;
  startsRun: boolean;
  endsRun: boolean;
};
export type ChatRow =
  | { type: 'day'; key: string; at: string }
  | LinesRow
  | TextRow
  | { type: 'outgoing'; key: string; entry: Outgoing; startsRun: boolean };

const LONGEST_PAUSE_IN_RUN = 5 * MINUTE;
/** So few that they hardly scroll, and none can be spared. */
const FEW_ROWS = 10;

const dayOf = ({ createdAt }: Message) => new Date(createdAt).toDateString();

const continues = (earlier: Message, later: Message) =>
  earlier.author.id === later.author.id &&
  Date.parse(later.createdAt) - Date.parse(earlier.createdAt) <= LONGEST_PAUSE_IN_RUN;

function addLine(row: LinesRow, { id, line, author }: Message) {
  row.key = id;
  const people = line === 'left' ? row.left : row.joined;
  if (!people.some((person) => person.id === author.id)) people.push(author);
}

type Source = { messages: Message[]; hasOlder: boolean; outgoing: Outgoing[]; myId: string };

/**
 * The rows of a chat, oldest first, with what is still unsent at the end. The list holds its place by its top
 * row, so what an older page could change is left for that page: the first day's pill, and the first row, which may
 * turn out to continue a run.
 */
export function chatRows({ messages, hasOlder, outgoing, myId }: Source): ChatRow[] {
  const rows: ChatRow[] = [];
  const sent = new Set<string | null>();
  let day = hasOlder && messages[0] ? dayOf(messages[0]) : null;

  for (const message of messages) {
    if (dayOf(message) !== day) {
      day = dayOf(message);
      rows.push({ type: 'day', key: `day-${message.id}`, at: message.createdAt });
    }
    const previous = rows[rows.length - 1];
    if (message.kind === 'system') {
      const row: LinesRow =
        previous?.type === 'lines' ? previous : { type: 'lines', key: message.id, joined: [], left: [] };
      addLine(row, message);
      if (row !== previous) rows.push(row);
      continue;
    }
    const mine = message.author.id === myId;
    const inRun = previous?.type === 'text' && continues(previous.message, message);
    if (inRun) previous.endsRun = false;
    if (mine) sent.add(message.clientId);
    rows.push({ type: 'text', key: message.id, message, mine, startsRun: !inRun, endsRun: true });
  }

  for (const entry of outgoing) {
    if (sent.has(entry.clientId)) continue;
    const previous = rows[rows.length - 1];
    const inRun = previous?.type === 'outgoing' || (previous?.type === 'text' && previous.mine);
    rows.push({ type: 'outgoing', key: entry.clientId, entry, startsRun: !inRun });
  }
  return hasOlder && rows.length > FEW_ROWS ? rows.slice(1) : rows;
}
