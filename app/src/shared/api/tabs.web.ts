import { tokenPairSchema } from '@hereabouts/contract';
import { STORAGE_KEYS } from '../storage/keys';
import { readStored } from '../storage/read-stored';
import type { TokenVault } from './token-keeper';

const KEY = STORAGE_KEYS.tokens;

export const tokenVault: TokenVault = {
  read: () => readStored(tokenPairSchema, () => localStorage.getItem(KEY)),
  write: async (pair) => (pair ? localStorage.setItem(KEY, JSON.stringify(pair)) : localStorage.removeItem(KEY)),
  // Plain HTTP has no Web Locks. There, the server's grace for a just-used refresh token covers two tabs.
  exclusively: async (task) => (navigator.locks ? await navigator.locks.request(KEY, task) : task()),
  watch(onChange) {
    const listener = ({ key }: StorageEvent) => {
      if (key === KEY || key === null) onChange();
    };
    addEventListener('storage', listener);
    return () => removeEventListener('storage', listener);
  },
};
