import type { TokenVault } from './token-keeper';

export const sharedAmongTabs = (storageKey: string): Pick<TokenVault, 'exclusively' | 'watch'> => ({
  // Plain HTTP has no Web Locks. There, two tabs may both refresh, and the server gives them the same new token.
  exclusively: async (task) => (navigator.locks ? await navigator.locks.request(storageKey, task) : task()),
  watch(onChange) {
    const listener = ({ key }: StorageEvent) => {
      if (key === storageKey || key === null) onChange();
    };
    addEventListener('storage', listener);
    return () => removeEventListener('storage', listener);
  },
});
