import { meSchema, SECOND, type Me, type TokenPair } from '@hereabouts/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';
import { call, suspended, tokens } from '../api/client';
import { queryClient, queryKeys } from '../api/query-client';
import { refreshQuery } from '../api/refresh-query';
import { onTokensStoredByOtherTab, tokenVault } from '../api/token-vault';
import { ignore } from '../ignore';
import { createListeners } from '../listeners';
import { readStored } from '../storage/read-stored';
import { waitAtMost } from '../wait-at-most';
import { accountStorage, closeAccountStorage, onStoredByOtherTab, openAccountStorage } from './account-storage';
import { retryRevocations, revoke } from './revocations';

type Session = {
  /** False until the stored session, if any, has been read. */
  restored: boolean;
  /** Null when signed out. */
  me: Me | null;
};

export const useSession = create<Session>(() => ({ restored: false, me: null }));

/** The signed-in account, for screens that exist only while there is one. */
export function useMe(): Me {
  const me = useSession((session) => session.me);
  if (!me) throw new Error('useMe needs a signed-in session.');
  return me;
}

const signedOut = createListeners();

/** Registers a callback that forgets what a feature holds for the account. */
export const onSignOut = signedOut.add;

const ME_KEY = 'me';
const SIGN_OUT_WAIT = 3 * SECOND;
const RESTORATION_POLL = 5 * SECOND;

const readMe = () => readStored(meSchema, () => accountStorage.getItem(ME_KEY));
/** Stored, so that the app opens without a network. */
const storeMe = (me: Me) => accountStorage.setItem(ME_KEY, JSON.stringify(me)).catch(ignore);

/** Takes up an answer that carries the account. */
export function updateMe(me: Me) {
  if (useSession.getState().me?.id !== me.id) return;
  // An older read that is still on its way would undo this.
  void queryClient.cancelQueries({ queryKey: queryKeys.me });
  queryClient.setQueryData(queryKeys.me, me);
  useSession.setState({ me });
  void storeMe(me);
}

export async function beginSession({ me, accessToken, refreshToken }: TokenPair & { me: Me }) {
  await closeAccountStorage().catch(ignore);
  openAccountStorage();
  // The account first: other tabs act on the tokens.
  await storeMe(me);
  await tokens.keep({ accessToken, refreshToken });
  useSession.setState({ me });
}

/** Forgets the account on this device. */
export async function endSession() {
  const erased = Promise.all([tokens.keep(null), closeAccountStorage().catch(ignore)]);
  useSession.setState({ me: null });
  signedOut.notify();
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== queryKeys.hostSettings[0] });
  queryClient.getMutationCache().clear();
  await erased;
}

/** Forgets the session here, without waiting long for the server to hear of it. */
export async function signOut() {
  if (tokens.held()) await waitAtMost(SIGN_OUT_WAIT, revoke(tokens.accessToken()));
  await endSession();
}

export async function restoreSession() {
  const [hasTokens, me] = await Promise.all([tokens.load(), readMe()]);
  // The iOS keychain outlives the app. Tokens without an account are from an earlier install.
  if (hasTokens && !me) {
    void revoke(tokens.accessToken());
    await tokens.keep(null);
  }
  if (hasTokens && me) openAccountStorage();
  useSession.setState({ restored: true, me: hasTokens ? me : null });
}

/** Only browsers get here. */
async function followOtherTab() {
  const here = useSession.getState().me;
  const [tokensThere, there] = await Promise.all([tokenVault.read(), readMe()]);
  if (here && !tokensThere) await endSession();
  else if (!here && tokensThere) await restoreSession();
  // A frozen tab can sleep through a sign-out and the next sign-in. It must not speak for the new account.
  else if (here && there && here.id !== there.id) location.reload();
}

function markSuspended() {
  const { me } = useSession.getState();
  if (me?.status === 'active') updateMe({ ...me, status: 'suspended' });
}

/** Restores the session and keeps it current. The app's root calls it once. */
export function useSessionUpkeep() {
  const me = useSession((session) => session.me);

  const { data } = useQuery({
    queryKey: queryKeys.me,
    queryFn: () => call('me'),
    enabled: me !== null,
    // A suspended account has no socket on which to hear that it was restored.
    refetchInterval: me?.status === 'suspended' && RESTORATION_POLL,
  });

  useEffect(() => {
    if (!data || useSession.getState().me?.id !== data.id) return;
    useSession.setState({ me: data });
    void storeMe(data);
  }, [data]);

  useEffect(() => {
    void restoreSession();
    const undo = [
      retryRevocations(),
      tokens.onRefused(endSession),
      suspended.add(markSuspended),
      onTokensStoredByOtherTab(followOtherTab),
      // From the server, as two tabs that took each other's copies could swap them for ever.
      onStoredByOtherTab((key, value) => key === ME_KEY && value && refreshQuery(queryKeys.me)),
    ];
    return () => undo.forEach((stop) => stop());
  }, []);
}
