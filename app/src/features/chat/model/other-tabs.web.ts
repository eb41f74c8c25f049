import { STORAGE_KEYS } from '@/shared/storage/keys';
import type { OnStoredByOtherTab } from './other-tabs';

const PREFIX = STORAGE_KEYS.accountPrefix;

export const onStoredByOtherTab: OnStoredByOtherTab = (handler) =>
  addEventListener('storage', ({ key, newValue }) => {
    if (key?.startsWith(PREFIX)) handler(key.slice(PREFIX.length), newValue);
  });
