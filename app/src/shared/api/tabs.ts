import type { TokenVault } from './token-keeper';

/** A phone runs one copy of the app, so there is nobody to wait for or to hear from. */
export const sharedAmongTabs = (_key: string): Pick<TokenVault, 'exclusively' | 'watch'> => ({});
