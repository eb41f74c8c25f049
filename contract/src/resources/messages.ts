import { z } from 'zod';
import { cursorInput, pageSizeInput } from '../inputs';
import { byId, instant, type Route } from '../route';
import { personSchema } from './people';

export const messageSchema = z.object({
  id: z.string(),
  roomId: z.string(),
  seq: z.number().describe('Counts up by one within a room, from 1'),
  kind: z.enum(['text', 'system']),
  line: z.enum(['joined', 'left']).nullable().describe('What a system line says of its author'),
  author: personSchema,
  body: z.string(),
  filtered: z.boolean(),
  clientId: z.string().nullable(),
  createdAt: instant,
});
export type Message = z.infer<typeof messageSchema>;

/** Covers afterSeq < seq ≤ throughSeq. Messages hidden from the reader are inside the range but not in the list. */
export const messageRangeSchema = z.object({
  messages: z.array(messageSchema),
  afterSeq: z.number(),
  throughSeq: z.number(),
});
export type MessageRange = z.infer<typeof messageRangeSchema>;

export const messagePageSchema = messageRangeSchema.extend({
  more: z.boolean().describe('Whether there is more in the direction of paging'),
});
export type MessagePage = z.infer<typeof messagePageSchema>;

export const messageRoutes = {
  messages: {
    method: 'GET',
    path: '/rooms/:id/messages',
    summary: 'Read a page of history, oldest first: seq > after, seq < before, or the newest page',
    params: byId,
    query: z.object({ before: cursorInput.optional(), after: cursorInput.optional(), limit: pageSizeInput }),
    reply: messagePageSchema,
  },
} as const satisfies Record<string, Route>;
