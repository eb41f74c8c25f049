import { z } from 'zod';

const VERSION = 1;
export const OUTBOX_KEY = 'outbox';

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
  /** Once set, only the user sends it again. */
  failure: failureSchema.nullable(),
});
export type Outgoing = z.infer<typeof outgoingSchema>;

const storedSchema = z.object({ version: z.literal(VERSION), entries: z.array(z.unknown()) });

export const encodeOutbox = (entries: Outgoing[]): string => JSON.stringify({ version: VERSION, entries });

/** A damaged entry costs only itself. */
export function decodeOutbox(stored: string | null): Outgoing[] {
  try {
    const { entries } = storedSchema.parse(JSON.parse(stored ?? ''));
    return entries.flatMap((entry) => outgoingSchema.safeParse(entry).data ?? []);
  } catch {
    return [];
  }
}
