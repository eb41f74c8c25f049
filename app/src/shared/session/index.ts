export { accountStorage } from './account-storage';
export { onStoredByOtherTab } from './other-tabs';
export { beginSession, endSession, onSignOut, signOut, updateMe, useMe, useSession, useSessionUpkeep } from './session';
