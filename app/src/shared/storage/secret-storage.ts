import * as SecureStore from 'expo-secure-store';

// Writable just after the phone locks, when a refresh may still be landing, and left out of backups to other devices.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (key: string): Promise<string | null> => SecureStore.getItemAsync(key, OPTIONS);

/** Stores a value as JSON or, with null, erases it. */
export const writeSecret = (key: string, value: object | null): Promise<void> =>
  value ? SecureStore.setItemAsync(key, JSON.stringify(value), OPTIONS) : SecureStore.deleteItemAsync(key, OPTIONS);
