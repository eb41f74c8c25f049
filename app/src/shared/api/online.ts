import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { ignore } from '../ignore';
import { backoffDelay } from './backoff';
import { call } from './client';

const subscribe = (onChange: () => void) => onlineManager.subscribe(onChange);

/** False from when the device loses its network or a request goes unanswered, until the server answers again. */
export const useOnline = (): boolean => useSyncExternalStore(subscribe, () => onlineManager.isOnline());

/** Any call records whether the server answered, and this is the cheapest. */
export const probeServer = (): Promise<unknown> => call('hostSettings').catch(ignore);

/** Follows the network and the foreground, and probes with backoff while offline. Returns its own undoing. */
export function watchConnectivity(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let watching = true;

  function probeWhileOffline(failures: number) {
    clearTimeout(timer);
    if (!watching || onlineManager.isOnline()) return;
    timer = setTimeout(() => void probeServer().then(() => probeWhileOffline(failures + 1)), backoffDelay(failures));
  }

  const unsubscribe = subscribe(() => probeWhileOffline(0));
  const network = addNetworkStateListener(({ isConnected }) => {
    if (isConnected === false) onlineManager.setOnline(false);
    else if (!onlineManager.isOnline()) void probeServer();
  });
  const foreground = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active' && !onlineManager.isOnline()) void probeServer();
  });
  probeWhileOffline(0);

  return () => {
    watching = false;
    clearTimeout(timer);
    unsubscribe();
    network.remove();
    foreground.remove();
  };
}
