export const preferences = {
  addPhoto: 'Add a photo',
  changePhoto: 'Change photo',
  removePhoto: 'Remove',
  removePhotoLabel: 'Remove photo',
  photoTooLarge: 'That image is over {{megabytes}} MB.',

  notifications: 'Notifications',
  notices: {
    newMessage: { label: 'New messages', hint: 'In rooms you have joined' },
    joinLeave: { label: 'Joins and leaves', hint: 'When people come and go in your rooms' },
    nearbyRoom: { label: 'New rooms nearby', hint: 'When a room opens where you are' },
    achievement: { label: 'Achievements', hint: 'When you earn a badge' },
    moderation: { label: 'Moderation', hint: 'When you are muted, removed or banned' },
  },
  notSaved: 'Not saved. {{reason}}',

  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },

  filter: 'Content filter',
  filters: { standard: 'Standard', strict: 'Strict' },
  filterHints: {
    standard: 'Offensive words are masked.',
    strict: 'Offensive words are masked, and messages that {{reports}} people have reported are hidden.',
  },
  filterForced: 'Strict is always on for people under 18.',

  safety: 'Safety and help',
  blocked: 'Blocked users',
  noneBlocked: 'You have not blocked anyone',
  noneBlockedLine: 'To block someone, tap their name in a chat.',
  blockedOn: 'Blocked {{date}}',
  unblock: 'Unblock',
  unblockName: 'Unblock {{name}}',
  unblocked: '{{name}} is unblocked.',

  support: 'Contact support',
  supportMessage: 'How can we help?',
  supportHint: 'The people who run this server see this with your username.',
  supportSend: 'Send',
  supportSent: 'Your message was sent to support.',
  helpPage: 'Help page',

  account: 'Account',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutLine: 'You stay in your rooms. Messages that have not been sent yet are discarded.',

  delete: 'Delete account',
  deleteWarning: 'This cannot be undone.',
  deleteErases: 'Your phone number, username, birth year, photo, location and inbox are erased.',
  deleteMessages: 'Your messages stay in their rooms under the name “deleted user”.',
  deleteRooms: 'The rooms you created close.',
  deleteKept:
    'If a suspension, a ban or a block stands against your account, a one-way hash of your number is kept for 30 days, so that they still apply if you sign up again.',
  deleteWord: 'DELETE',
  deletePrompt: 'Type {{word}} to confirm',
  deleteForever: 'Delete my account',
  deleted: 'Your account was deleted.',
} as const;
