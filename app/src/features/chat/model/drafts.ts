import { accountStorage, keepText, keptText, useKeptText } from '@/shared/session';

const PREFIX = 'draft.';

/** What is typed but not sent in a room. */
export const useDraft = (roomId: string) => useKeptText(PREFIX + roomId);
export const draftOf = (roomId: string) => keptText(PREFIX + roomId);
export const setDraft = (roomId: string, text: string) => keepText(PREFIX + roomId, text);

export const addToDraft = (roomId: string, text: string) =>
  setDraft(roomId, [draftOf(roomId), text].filter(Boolean).join('\n'));

export const roomsWithDrafts = async () =>
  (await accountStorage.keys()).filter((key) => key.startsWith(PREFIX)).map((key) => key.slice(PREFIX.length));
