import type * as z from 'zod';

/** Returns undefined when `text` is missing, damaged or in another format. */
export function parseStoredJson<Value>(text: string | null, schema: z.ZodType<Value>): Value | undefined {
  if (text === null) return undefined;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
