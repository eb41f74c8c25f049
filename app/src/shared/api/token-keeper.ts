import type { TokenPair } from '@hereabouts/contract';
import { createListeners } from '../listeners';
import { ApiError, failedWith } from './api-error';

/** Where tokens outlive the app. On the web, several tabs share one. */
export type TokenVault = {
  read(): Promise<TokenPair | null>;
  write(pair: TokenPair | null): Promise<void>;
  /** Runs a task while no other tab runs one. */
  exclusively?<Result>(task: () => Promise<Result>): Promise<Result>;
};

export type TokenKeeper = ReturnType<typeof createTokenKeeper>;

export function createTokenKeeper(vault: TokenVault, exchange: (refreshToken: string) => Promise<TokenPair>) {
  const refused = createListeners();
  let pair: TokenPair | null = null;
  /** The refresh token last seen in the vault. If the vault holds another, a second tab has refreshed. */
  let vaulted: string | undefined;
  let renewal: Promise<string> | null = null;

  async function keep(next: TokenPair | null) {
    pair = next;
    try {
      await vault.write(next);
      vaulted = next?.refreshToken;
    } catch {
      // With storage full or locked, the session still lasts until the app closes.
    }
  }

  async function refresh(expired: TokenPair): Promise<string> {
    const stored = await vault.read();
    const start = stored && stored.refreshToken !== vaulted ? stored : expired;
    try {
      const next = start === expired ? await exchange(expired.refreshToken) : start;
      // Signing out while the answer was on its way must not be undone by it.
      if (pair === expired) await keep(next);
    } catch (error) {
      if (!failedWith(error, 'unauthorized', 'invalid')) throw error;
      if (pair === expired) {
        await keep(null);
        refused.notify();
      }
    }
    return accessToken();
  }

  function accessToken(): string {
    if (!pair) throw new ApiError('unauthorized');
    return pair.accessToken;
  }

  return {
    keep,
    accessToken,
    held: () => pair !== null,
    /** Called when the server refuses a refresh, which is the only failure that ends a session. */
    onRefused: refused.add,

    /** Takes up the vault's tokens, and says whether there are any. */
    async load(): Promise<boolean> {
      pair = await vault.read();
      vaulted = pair?.refreshToken;
      return pair !== null;
    },

    /** Replaces an access token that the server turned down. Everyone who asks meanwhile shares the one refresh. */
    async renew(rejected: string): Promise<string> {
      const expired = pair;
      if (expired?.accessToken !== rejected) return accessToken();
      const task = () => refresh(expired);
      renewal ??= (vault.exclusively?.(task) ?? task()).finally(() => (renewal = null));
      return renewal;
    },
  };
}
