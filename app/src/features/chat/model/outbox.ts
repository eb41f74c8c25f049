import { LIMITS, SECOND, type EventInput, type Message } from '@hereabouts/contract';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Clock } from './clock';
import { storedOutbox, type Outgoing, type SendFailure, type Storage } from './stored-outbox';

export type OutboxDependencies = {
  storage: Storage;
  send: (payload: EventInput<'message:send'>) => Promise<{ message: Message }>;
  ping: () => Promise<unknown>;
  isConnected: () => boolean;
  newId: () => string;
  clock: Clock;
  onSent: (message: Message) => void;
  onRefused: (entry: Outgoing, failure: SendFailure) => void;
};

const EXPIRED = 'expired';
/** These say nothing about the message itself, so it stays in the queue. */
const PASSING = new Set(['offline', 'unavailable', 'internal', 'unauthorized', 'rate_limited']);
const LONGEST_BACKOFF = 15 * SECOND;

const errorSchema = z
  .object({ code: z.string(), retryAfter: z.number().optional(), until: z.string().optional() })
  .catch({ code: 'internal' });

const holds = (entries: Outgoing[], clientId: string) => entries.some((entry) => entry.clientId === clientId);

/** One account's unsent messages. They go one at a time, in order, as the rate limit spans all rooms. */
export function createOutbox(dependencies: OutboxDependencies) {
  const { storage, send, ping, isConnected, newId, clock, onSent, onRefused } = dependencies;
  const store = createStore<{ entries: Outgoing[] }>(() => ({ entries: [] }));
  const stored = storedOutbox(storage);
  let phase: 'new' | 'open' | 'closed' = 'new';
  let flushing = false;
  let pingFirst = false;
  let setbacks = 0;
  let cancelPause: (() => void) | null = null;
  let cancelExpiry: (() => void) | null = null;

  const entries = () => store.getState().entries;
  const waiting = () => entries().filter(({ failure }) => !failure);
  const without = (clientId: string) => entries().filter((entry) => entry.clientId !== clientId);
  // The age is absolute, so that setting the device's clock back keeps nothing alive.
  const timeLeft = ({ queuedAt }: Outgoing) => LIMITS.outboxKeptFor - Math.abs(clock.now() - queuedAt);

  /** Stores only what changed, as another tab may know better about the rest. */
  function save(next: Outgoing[]) {
    const before = entries();
    store.setState({ entries: next });
    if (phase === 'closed') return;
    for (const entry of next) if (!before.includes(entry)) stored.put(entry);
    for (const { clientId } of before) if (!holds(next, clientId)) stored.remove(clientId);
    watchExpiry();
  }

  function fail(failed: Outgoing[], failure: SendFailure) {
    const ids = new Set(failed.map(({ clientId }) => clientId));
    save(entries().map((entry) => (ids.has(entry.clientId) ? { ...entry, failure } : entry)));
  }

  function watchExpiry() {
    cancelExpiry?.();
    const times = waiting().map(timeLeft);
    cancelExpiry = times.length > 0 ? clock.after(Math.max(0, Math.min(...times)), expire) : null;
  }

  function expire() {
    const old = waiting().filter((entry) => timeLeft(entry) <= 0);
    if (old.length > 0) fail(old, { code: EXPIRED });
    else watchExpiry();
  }

  function resume() {
    cancelPause?.();
    cancelPause = null;
    void flush();
  }

  function pause(ms = Math.min(SECOND * 2 ** setbacks++, LONGEST_BACKOFF)) {
    cancelPause = clock.after(ms, resume);
  }

  const pinged = () =>
    ping().then(
      () => true,
      () => false,
    );

  /** Checked after every wait: an app that wakes from sleep must not send what expired meanwhile. */
  function next(): Outgoing | undefined {
    if (phase !== 'open') return undefined;
    expire();
    return isConnected() && !cancelPause ? waiting()[0] : undefined;
  }

  async function attempt(entry: Outgoing, isSecondTry = false): Promise<void> {
    const { roomId, body, clientId } = entry;
    const answer = await send({ roomId, body, clientId }).catch((error: unknown) => errorSchema.parse(error));
    if (phase !== 'open') return;
    if ('message' in answer) {
      setbacks = 0;
      onSent(answer.message);
      save(without(clientId));
    } else if (answer.code === 'position_stale' && !isSecondTry) {
      // With no fix yet, as just after launch, the message waits for one.
      if (!(await pinged())) pause();
      else if (next()?.clientId === clientId) await attempt(entry, true);
    } else if (PASSING.has(answer.code)) {
      pause(answer.retryAfter ? answer.retryAfter * SECOND : undefined);
    } else {
      const failure = { code: answer.code, until: answer.until };
      fail([entry], failure);
      onRefused(entry, failure);
    }
  }

  async function flush() {
    if (flushing) return;
    flushing = true;
    try {
      for (let entry = next(); entry; entry = next()) {
        if (pingFirst) {
          pingFirst = false;
          await pinged();
        } else {
          await attempt(entry);
        }
      }
    } finally {
      flushing = false;
    }
  }

  function enqueue(entry: Pick<Outgoing, 'clientId' | 'roomId' | 'body'>) {
    const queuedAt = clock.now();
    const order = Math.max(queuedAt, ...entries().map((earlier) => earlier.order + 1));
    save([...without(entry.clientId), { ...entry, queuedAt, order, failure: null }]);
    void flush();
  }

  /** A queue that built up offline is judged by where its author is now. */
  function reconnected() {
    pingFirst = waiting().length > 0;
    setbacks = 0;
    resume();
  }

  return {
    store,
    reconnected,

    async open() {
      const loaded = await stored.load();
      if (phase !== 'new') return;
      phase = 'open';
      store.setState({ entries: [...loaded.filter(({ clientId }) => !holds(entries(), clientId)), ...entries()] });
      reconnected();
    },

    /**
     * Takes up what another browser tab stored. Each tab sends the whole queue, so its order holds and a tab that closes
     * strands nothing. The server drops the repeats.
     */
    async follow(key: string) {
      const change = await stored.reread(key);
      if (!change || phase === 'closed') return;
      store.setState({ entries: [...without(change.clientId), ...change.entries].sort((a, b) => a.order - b.order) });
      watchExpiry();
      void flush();
    },

    close() {
      phase = 'closed';
      cancelPause?.();
      cancelExpiry?.();
    },

    add: (roomId: string, body: string) => enqueue({ clientId: newId(), roomId, body }),

    /** Keeps the id, as the first try may have arrived after all. */
    retry(clientId: string) {
      const entry = entries().find((candidate) => candidate.clientId === clientId);
      if (entry?.failure) enqueue(entry);
    },

    discard: (clientId: string) => save(without(clientId)),

    /** Drops the entries that turn up in a room's history: only their acknowledgements were lost. */
    confirm(messages: Message[]) {
      if (entries().length === 0) return;
      const arrived = new Set(messages.map(({ clientId }) => clientId));
      const left = entries().filter(({ clientId }) => !arrived.has(clientId));
      if (left.length < entries().length) save(left);
    },
  };
}
