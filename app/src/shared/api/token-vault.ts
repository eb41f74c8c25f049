import { tokenPairSchema } from '@hereabouts/contract';
import { STORAGE_KEYS } from '../storage/keys';
import { readStored } from '../storage/read-stored';
import { readSecret, writeSecret } from '../storage/secret-storage';
import { tabs } from '../storage/tabs';
import type { TokenVault } from './token-keeper';

const KEY = STORAGE_KEYS.tokens;

export const tokenVault: TokenVault = {
  read: () => readStored(tokenPairSchema, () => readSecret(KEY)),
  write: (pair) => writeSecret(KEY, pair),
  // Where there is no lock, two tabs may both refresh, and the server gives them the same new token.
  exclusively: (task) => tabs.exclusively(KEY, task),
};

export const onTokensStoredByOtherTab = (handler: () => void) =>
  tabs.onWrite((key) => (key === KEY || key === null) && handler());
