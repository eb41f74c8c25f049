import type { Room } from '@hereabouts/contract';
import { isFinal, type JoinCase } from '../model/join-case';
import { EntryConditions } from './EntryConditions';
import { RoleMeanings } from './RoleMeanings';

/** What joining takes and what it gives, unless it can no longer be done. */
export function JoiningTerms({ room, joinCase }: { room: Room; joinCase: JoinCase }) {
  if (room.state === 'closed' || isFinal(joinCase)) return null;
  return (
    <>
      {joinCase.kind !== 'open' && <EntryConditions room={room} isGuest={joinCase.kind === 'guest'} />}
      <RoleMeanings room={room} />
    </>
  );
}
