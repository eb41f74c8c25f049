import type { ClientEvent, EventInput, EventReply, ServerEvent, ServerPayloads } from '@hereabouts/contract';
import { io } from 'socket.io-client';
import { failure } from './client';

const PATIENCE = 20_000;

/** Opens a socket that keeps all it hears. A refused handshake rejects with a `Failure`. */
export async function openSocket(url: string, token: unknown, onHeard?: (text: string) => void) {
  const socket = io(url, { transports: ['websocket'], auth: { token }, reconnection: false, forceNew: true });
  const events: { event: string; payload: unknown }[] = [];
  socket.onAny((event: string, payload: unknown) => {
    events.push({ event, payload });
    onHeard?.(JSON.stringify(payload));
  });
  await new Promise<void>((resolve, reject) => {
    socket.on('connect', resolve);
    socket.on('connect_error', (error: Error & { data?: { error: never } }) => {
      socket.close();
      reject(error.data ? failure(error.data.error) : error);
    });
  });
  const closed = new Promise<string>((resolve) => socket.on('disconnect', resolve));

  async function ask<Event extends ClientEvent>(event: Event, payload: EventInput<Event>): Promise<EventReply<Event>> {
    const answer = await socket.timeout(PATIENCE).emitWithAck(event, payload);
    onHeard?.(JSON.stringify(answer));
    if (answer.error) throw failure(answer.error);
    return answer;
  }

  const heard = <Event extends ServerEvent>(event: Event) =>
    events.filter((entry) => entry.event === event).map((entry) => entry.payload as ServerPayloads[Event]);

  return {
    socket,
    events,
    closed,
    ask,
    heard,
    /** The bodies of the messages heard so far. */
    bodies: () => heard('message:new').flatMap(({ messages }) => messages.map((message) => message.body)),
    /** Resolves once all that this socket's node had sent it before now has arrived. */
    settle: async (): Promise<void> => void (await socket.timeout(PATIENCE).emitWithAck('settle')),
  };
}

export type TestSocket = Awaited<ReturnType<typeof openSocket>>;
