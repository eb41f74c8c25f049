import type { ServerEvent, ServerPayloads } from '@hereabouts/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { suspended, tokens } from '../api/client';
import { probeServer } from '../api/online';
import { serverOrigin } from '../api/server-origin';
import { createConnection } from './create-connection';

const connection = createConnection({ url: serverOrigin, tokens, onSuspended: suspended.notify });

/** Sends an event and resolves with its acknowledgement. Without a connection it rejects at once with `offline`. */
export const ask = connection.ask;

/** Handlers last across reconnects and sessions. Returns the function that removes this one. */
export const onServerEvent = connection.onEvent;

export const isConnected = connection.isConnected;

/** Runs after each later connect, which is when to catch up on missed events. */
export const onConnected = (handler: () => void) => connection.onChange((connected) => connected && handler());

export const useConnected = (): boolean => useSyncExternalStore(connection.onChange, isConnected);

export function useServerEvent<Event extends ServerEvent>(
  event: Event,
  handler: (payload: ServerPayloads[Event]) => void,
) {
  const handle = useEffectEvent(handler);
  useEffect(() => onServerEvent(event, (payload) => handle(payload)), [event]);
}

/** Holds the socket open while the calling component is mounted. */
export function useLiveConnection() {
  useEffect(() => {
    const undo = [
      connection.onChange((connected) => (connected ? onlineManager.setOnline(true) : probeServer())),
      onlineManager.subscribe((online) => (online ? connection.hurry() : connection.drop())),
      focusManager.subscribe((focused) => focused && connection.hurry()),
    ];
    connection.open();
    return () => {
      undo.forEach((stop) => stop());
      connection.close();
    };
  }, []);
}
