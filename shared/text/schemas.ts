import * as z from 'zod';

/** Trimmed text that may be empty. `label` starts the message shown beside the field. */
export function createOptionalTextSchema(label: string, maxLength: number): z.ZodString {
  return z
    .string(`${label} is required`)
    .trim()
    .normalize('NFC')
    .max(maxLength, `${label} can have at most ${maxLength.toLocaleString('en')} characters`);
}

/** Trimmed text with at least one visible character. */
export function createRequiredTextSchema(label: string, maxLength: number): z.ZodString {
  return createOptionalTextSchema(label, maxLength).regex(/[^\s\p{Cc}\p{Cf}]/u, `${label} is required`);
}
