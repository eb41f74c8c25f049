import { useEffect } from 'react';
import { create } from 'zustand';
import { accountStorage, onSignOut, onStoredByOtherTab } from '@/shared/session';

const useDrafts = create<Partial<Record<string, string>>>(() => ({}));
onSignOut(() => useDrafts.setState({}, true));

const PREFIX = 'draft.';
const keyOf = (roomId: string) => PREFIX + roomId;
const roomOf = (key: string) => (key.startsWith(PREFIX) ? key.slice(PREFIX.length) : null);

// Tabs show one draft for a room, so that none writes over text that it has not shown.
onStoredByOtherTab((key, text) => {
  const roomId = roomOf(key);
  if (roomId) useDrafts.setState({ [roomId]: text ?? '' });
});

/** A draft that cannot be stored still lasts until the app closes. */
const ignore = () => undefined;

export const draftOf = (roomId: string): string => useDrafts.getState()[roomId] ?? '';

export function setDraft(roomId: string, text: string) {
  useDrafts.setState({ [roomId]: text });
  (text ? accountStorage.setItem(keyOf(roomId), text) : accountStorage.removeItem(keyOf(roomId))).catch(ignore);
}

export const roomsWithDrafts = async () => (await accountStorage.keys()).flatMap((key) => roomOf(key) ?? []);

export const addToDraft = (roomId: string, text: string) =>
  setDraft(roomId, [draftOf(roomId), text].filter(Boolean).join('\n'));

/** What is typed but not sent in a room, kept across screens and launches. */
export function useDraft(roomId: string): string {
  useEffect(() => {
    accountStorage
      .getItem(keyOf(roomId))
      .then((stored) => stored && useDrafts.setState((drafts) => ({ [roomId]: drafts[roomId] ?? stored })))
      .catch(ignore);
  }, [roomId]);
  return useDrafts((drafts) => drafts[roomId] ?? '');
}
