import { tokenPairSchema } from '@hereabouts/contract';
import { STORAGE_KEYS } from '../storage/keys';
import { readStored } from '../storage/read-stored';
import { readSecret, writeSecret } from '../storage/secret-storage';
import { sharedAmongTabs } from './tabs';
import type { TokenVault } from './token-keeper';

const KEY = STORAGE_KEYS.tokens;

export const tokenVault: TokenVault = {
  read: () => readStored(tokenPairSchema, () => readSecret(KEY)),
  write: (pair) => writeSecret(KEY, pair),
  ...sharedAmongTabs(KEY),
};
