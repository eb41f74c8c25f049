import type { Room } from '@hereabouts/contract';

/** Who may join, as a form holds it. What a hidden field held is kept, so that changing your mind loses nothing. */
export type Access = { locked: boolean; password: string; guestsAllowed: boolean; guestsSkipPassword: boolean };

export const accessOf = (room: Pick<Room, 'hasPassword' | 'guestsAllowed' | 'guestsSkipPassword'>): Access => ({
  locked: room.hasPassword,
  password: '',
  guestsAllowed: room.guestsAllowed,
  guestsSkipPassword: room.guestsSkipPassword,
});

/** What to send: only what the form shows counts. An empty field keeps the password of a room that has one. */
export const termsOf = ({ locked, password, guestsAllowed, guestsSkipPassword }: Access, hasPassword = false) => ({
  password: !locked ? null : hasPassword && password === '' ? undefined : password,
  guestsAllowed,
  guestsSkipPassword: locked && guestsAllowed && guestsSkipPassword,
});
