import { z } from 'zod';
// Relative, as the server's tests load this file without the app's alias.
import { ignore } from '../../../shared/ignore';

const VERSION = 1;
/** A whole queue under this one key is split into its messages when it is loaded. */
const WHOLE_QUEUE_KEY = 'outbox';
const ENTRY_PREFIX = 'outbox.';

export type Storage = {
  keys: () => Promise<string[]>;
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

const failureSchema = z.object({
  /** The server's error code, or `expired`. */
  code: z.string(),
  until: z.string().optional(),
});
export type SendFailure = z.infer<typeof failureSchema>;

const outgoingSchema = z.object({
  clientId: z.string(),
  roomId: z.string(),
  body: z.string(),
  queuedAt: z.number(),
  /** Rises along the queue, even if the device's clock stands still or goes back. */
  order: z.number().optional(),
  /** Once set, only the user sends it again. */
  failure: failureSchema.nullable(),
});
export type Outgoing = Required<z.infer<typeof outgoingSchema>>;

const storedSchema = z.object({ version: z.literal(VERSION), entries: z.array(z.unknown()) });

/**
 * Each message has a key of its own, so that browser tabs, which share the storage, never write over each other's.
 * A failed write is ignored, as a full disk must not stop what can still be sent from memory.
 */
export function storedOutbox(storage: Storage) {
  const write = (entry: Outgoing) =>
    storage.setItem(ENTRY_PREFIX + entry.clientId, JSON.stringify({ version: VERSION, entries: [entry] }));

  /** A damaged entry costs only itself. */
  async function read(key: string): Promise<Outgoing[]> {
    try {
      const { entries } = storedSchema.parse(JSON.parse((await storage.getItem(key)) ?? ''));
      return entries
        .flatMap((entry) => outgoingSchema.safeParse(entry).data ?? [])
        .map((entry, index) => ({ ...entry, order: entry.order ?? index }));
    } catch {
      return [];
    }
  }

  return {
    put: (entry: Outgoing) => void write(entry).catch(ignore),
    remove: (clientId: string) => void storage.removeItem(ENTRY_PREFIX + clientId).catch(ignore),

    /** What a key holds now: a message, or none once it is sent or deleted. Null if the key is not a message's. */
    async reread(key: string): Promise<{ clientId: string; entries: Outgoing[] } | null> {
      return key.startsWith(ENTRY_PREFIX)
        ? { clientId: key.slice(ENTRY_PREFIX.length), entries: await read(key) }
        : null;
    },

    /** Every tab's messages, in the order in which they were queued. */
    async load(): Promise<Outgoing[]> {
      const keys = await storage.keys().catch((): string[] => []);
      const entries = (await Promise.all(keys.filter((key) => key.startsWith(ENTRY_PREFIX)).map(read))).flat();
      const whole = keys.includes(WHOLE_QUEUE_KEY) ? await read(WHOLE_QUEUE_KEY) : [];
      const unmoved = whole.filter((old) => !entries.some(({ clientId }) => clientId === old.clientId));
      if (whole.length > 0) {
        await Promise.all(unmoved.map(write))
          .then(() => storage.removeItem(WHOLE_QUEUE_KEY))
          .catch(ignore);
      }
      return [...unmoved, ...entries].sort((a, b) => a.order - b.order);
    },
  };
}
