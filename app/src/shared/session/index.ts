export { accountStorage, onStoredByOtherTab } from './account-storage';
export { beginSession, endSession, onSignOut, signOut, updateMe, useMe, useSession, useSessionUpkeep } from './session';
