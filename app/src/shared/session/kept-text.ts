import { useEffect } from 'react';
import { create } from 'zustand';
import { ignore } from '../ignore';
import { accountStorage, onStoredByOtherTab } from './account-storage';
import { onSignOut } from './session';

/** By storage key. It holds only the texts that have been shown or written since the launch. */
const useTexts = create<Partial<Record<string, string>>>(() => ({}));
onSignOut(() => useTexts.setState({}, true));

// Tabs show one text for a key, so that none writes over text that it has not shown.
onStoredByOtherTab((key, text) => {
  if (key in useTexts.getState()) useTexts.setState({ [key]: text ?? '' });
});

export const keptText = (key: string): string => useTexts.getState()[key] ?? '';

/** Text that cannot be stored still lasts until the app closes. */
export function keepText(key: string, text: string) {
  useTexts.setState({ [key]: text });
  (text ? accountStorage.setItem(key, text) : accountStorage.removeItem(key)).catch(ignore);
}

/** What is typed but not yet sent, kept across screens, tabs and launches until sign-out. */
export function useKeptText(key: string): string {
  useEffect(() => {
    let shown = true;
    accountStorage
      .getItem(key)
      .then((stored) => shown && useTexts.setState((texts) => ({ [key]: texts[key] ?? stored ?? '' })), ignore);
    return () => {
      shown = false;
    };
  }, [key]);
  return useTexts((texts) => texts[key] ?? '');
}
