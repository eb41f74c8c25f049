import { tokenPairSchema } from '@hereabouts/contract';
import * as SecureStore from 'expo-secure-store';
import { STORAGE_KEYS } from '../storage/keys';
import { readStored } from '../storage/read-stored';
import type { TokenVault } from './token-keeper';

// Writable just after the phone locks, when a refresh may still be landing, and left out of backups to other devices.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault: TokenVault = {
  read: () => readStored(tokenPairSchema, () => SecureStore.getItemAsync(STORAGE_KEYS.tokens, OPTIONS)),
  write: (pair) =>
    pair
      ? SecureStore.setItemAsync(STORAGE_KEYS.tokens, JSON.stringify(pair), OPTIONS)
      : SecureStore.deleteItemAsync(STORAGE_KEYS.tokens, OPTIONS),
};
