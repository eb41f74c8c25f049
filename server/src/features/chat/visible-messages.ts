import { sql, type Expression } from 'kysely';
import { blockedWith } from '../../facts/blocks';
import type { User } from '../../platform/caller';
import { filterLevelOf } from '../../rules/people';

/** Hidden messages are stepped over, but one query steps over no more than this many. */
export const MOST_SCANNED = 5000;

/** SQL for whether a row of `messages` is shown to a member who joined after `linesAfterSeq`. */
export const shownTo = (reader: User, linesAfterSeq: number | Expression<number>, now: Date) =>
  sql<boolean>`((messages.kind = 'text' or messages.seq > ${linesAfterSeq})
    and not (messages.reported and ${filterLevelOf(reader, now) === 'strict'})
    and messages.user_id not in ${blockedWith(reader.id)})`;
