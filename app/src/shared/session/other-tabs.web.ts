import { STORAGE_KEYS } from '../storage/keys';
import type { OnStoredByOtherTab } from './other-tabs';

const PREFIX = STORAGE_KEYS.accountPrefix;

export const onStoredByOtherTab: OnStoredByOtherTab = (handler) => {
  const listener = ({ key, newValue }: StorageEvent) => {
    if (key?.startsWith(PREFIX)) handler(key.slice(PREFIX.length), newValue);
  };
  addEventListener('storage', listener);
  return () => removeEventListener('storage', listener);
};
