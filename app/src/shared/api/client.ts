import { onlineManager } from '@tanstack/react-query';
import { createClient } from './create-client';
import { serverOrigin } from './server-origin';
import { tokenVault } from './token-vault';

// react-query's own listener would call a dead link online. Here, online means that the server answers.
onlineManager.setEventListener(() => undefined);

export const { call, signOutWith, tokens, suspended } = createClient({
  baseUrl: serverOrigin,
  vault: tokenVault,
  onReach: (reached) => onlineManager.setOnline(reached),
});

/** Completes a path that the server gave, such as an avatar's. A full URL is returned as it is. */
export const serverUrl = (path: string): string => (path.startsWith('/') ? serverOrigin + path : path);
