import type { ServerPayloads } from '@hereabouts/contract';
import { create } from 'zustand';
import { onSignOut } from '@/shared/session';

export type Removal = ServerPayloads['member:removed']['reason'];

/** Why you were last put out of each room. Only an event says so: a later read cannot tell a ban from an unknown room. */
export const useRemovals = create<Partial<Record<string, Removal>>>(() => ({}));

export const recordRemoval = (roomId: string, reason: Removal | undefined) =>
  useRemovals.setState({ [roomId]: reason });

onSignOut(() => useRemovals.setState({}, true));
