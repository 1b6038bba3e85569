import * as z from 'zod';

import { operatorSettingsSchema } from '@/shared/money/operatorSettings';

const KEY_BYTE_LENGTH = 32;

const keySchema = z
  .base64()
  .refine((key) => Buffer.from(key, 'base64').length === KEY_BYTE_LENGTH, 'Expected 32 bytes in base64');

export const backendSettingsSchema = z.object({
  /** The URL under which the HTTP functions are served, without a trailing slash. */
  functionsUrl: z.url(),
  /** The URL prefixes of the app, to which PayPal's return page may redirect. */
  appUrls: z.array(z.url()).min(1),
  /** The HMAC key of the six-digit handover codes. */
  handoverCodeKey: keySchema,
  /** The AES keys of the payout references. A key's version is its index, and the last key encrypts. */
  payoutKeys: z.array(keySchema).min(1),
  operator: operatorSettingsSchema,
});

export type BackendSettings = z.infer<typeof backendSettingsSchema>;
