import {
  SECOND,
  type ClientEvent,
  type EventInput,
  type EventReply,
  type ServerEvent,
  type ServerPayloads,
} from '@hereabouts/contract';
import { io, type Socket } from 'socket.io-client';
import { ApiError, failedWith, refusalIn } from '../api/api-error';
import { backoffDelay } from '../api/backoff';
import type { TokenKeeper } from '../api/token-keeper';
import { ignore } from '../ignore';
import { createListeners } from '../listeners';

type Options = {
  url: string;
  tokens: TokenKeeper;
  timeout?: number;
  onSuspended?: () => void;
};

/**
 * The app's one socket. It uses nothing from React Native, so it also runs in Node.
 *
 * Each attempt is a new Socket.IO client. Socket.IO's own reconnection gives up after a refused handshake or a
 * disconnect by the server, and it replays buffered emits, which would pass old pings off as fresh.
 */
export function createConnection({ url, tokens, timeout = 10 * SECOND, onSuspended }: Options) {
  const events = createListeners<[event: string, payload: unknown]>();
  const changes = createListeners<[connected: boolean]>();
  let socket: Socket | null = null;
  let wanted = false;
  let connected = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setConnected(next: boolean) {
    if (connected === next) return;
    connected = next;
    changes.notify(next);
  }

  function hangUp() {
    clearTimeout(timer);
    const old = socket;
    socket = null;
    old?.offAny().off().disconnect();
    setConnected(false);
  }

  function redial(delay = backoffDelay(failures++)) {
    hangUp();
    if (wanted) timer = setTimeout(dial, delay);
  }

  async function handleRefusal(attempt: Socket, token: string, refusal: ApiError | null) {
    if (failedWith(refusal, 'suspended')) onSuspended?.();
    if (refusal?.code === 'unauthorized') await tokens.renew(token).catch(ignore);
    if (socket === attempt) redial();
  }

  function dial() {
    let token: string;
    try {
      token = tokens.accessToken();
    } catch {
      return redial();
    }
    const attempt = io(url, { transports: ['websocket'], auth: { token }, reconnection: false, forceNew: true });
    socket = attempt;
    // This covers the handshake as well as the transport.
    timer = setTimeout(() => redial(), timeout);
    attempt.onAny(events.notify);
    attempt.on('connect', () => {
      clearTimeout(timer);
      // A connection that is cut as soon as it is made still backs off.
      timer = setTimeout(() => (failures = 0), timeout);
      setConnected(true);
    });
    attempt.on('connect_error', (error: Error & { data?: unknown }) => {
      void handleRefusal(attempt, token, refusalIn(error.data));
    });
    attempt.on('disconnect', () => redial());
  }

  return {
    isConnected: () => connected,
    onChange: changes.add,

    open() {
      if (wanted) return;
      wanted = true;
      failures = 0;
      dial();
    },

    close() {
      wanted = false;
      hangUp();
    },

    /** Gives up on the current socket, for when the network under it has gone. */
    drop() {
      if (connected) redial();
    },

    /** Cuts a wait between attempts short, for when the network or the app has just come back. */
    hurry() {
      if (wanted && !socket) redial(0);
    },

    onEvent<Event extends ServerEvent>(event: Event, handler: (payload: ServerPayloads[Event]) => void) {
      return events.add((name, payload) => name === event && handler(payload as ServerPayloads[Event]));
    },

    async ask<Event extends ClientEvent>(event: Event, payload: EventInput<Event>): Promise<EventReply<Event>> {
      const asked = socket;
      if (!asked || !connected) throw new ApiError('offline');
      let answer: unknown;
      try {
        answer = await asked.timeout(timeout).emitWithAck<string>(event, payload);
      } catch {
        // A dead link can look open for a minute.
        if (socket === asked) redial();
        throw new ApiError('offline');
      }
      const refusal = refusalIn(answer);
      if (!refusal) return answer as EventReply<Event>;
      if (refusal.code === 'suspended') onSuspended?.();
      throw refusal;
    },
  };
}
