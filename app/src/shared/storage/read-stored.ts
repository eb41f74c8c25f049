import type { z } from 'zod';

/** Stored JSON, or null when it is missing, unreadable or not of this shape. */
export async function readStored<Value>(
  schema: z.ZodType<Value>,
  read: () => string | null | Promise<string | null>,
): Promise<Value | null> {
  try {
    return schema.parse(JSON.parse((await read()) ?? 'null'));
  } catch {
    return null;
  }
}
