import type { Tabs } from './tabs';

export const tabs: Tabs = {
  onWrite(handler) {
    const listener = ({ key, newValue }: StorageEvent) => handler(key, newValue);
    addEventListener('storage', listener);
    return () => removeEventListener('storage', listener);
  },
  // Plain HTTP has no Web Locks.
  exclusively: async (name, task) => (navigator.locks ? await navigator.locks.request(name, task) : task()),
};
