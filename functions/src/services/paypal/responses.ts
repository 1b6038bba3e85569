import * as z from 'zod';

import { PayPalUnavailableError } from '@/functions/src/services/paypal/errors';
import type { PayPalRefusal } from '@/functions/src/services/paypal/types';

export interface ApiResponse {
  /** Method and path of the request, for error messages. */
  endpoint: string;
  status: number;
  /** Undefined when the body is not JSON. */
  body: unknown;
}

/** HTTP 401, 403 and 409 are not refusals: they say nothing about an earlier attempt with the same ids. */
const REFUSAL_STATUSES = [400, 404, 422];

export const linksSchema = z.array(z.object({ rel: z.string(), href: z.string() })).default([]);

const errorSchema = z.object({
  name: z.string(),
  message: z.string(),
  debug_id: z.string().optional(),
  details: z.array(z.object({ issue: z.string(), description: z.string().optional() })).default([]),
});

/** Parses a key of `mapping` to its value. An unlisted status fails parsing instead of being guessed. */
export function createStatusSchema<Value>(mapping: Record<string, Value>): z.ZodType<Value> {
  return z.enum(Object.keys(mapping)).transform((status) => mapping[status] as Value);
}

/** Returns undefined when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns the last path segment of the first link that points into `collection`. */
export function findLinkedId(
  links: z.infer<typeof linksSchema>,
  collection: 'captures' | 'payouts',
): string | null {
  const link = links.find(({ href }) => href.split('/').at(-2) === collection);
  return link?.href.split('/').at(-1) ?? null;
}

/** Parses the body of a 2xx response. Throws `PayPalUnavailableError` for any other status or shape. */
export function parseSuccess<Value>(response: ApiResponse, schema: z.ZodType<Value>): Value {
  const summary = `${response.endpoint} returned HTTP ${response.status}`;
  if (response.status >= 300) {
    const debugId = errorSchema.safeParse(response.body).data?.debug_id ?? 'none';
    throw new PayPalUnavailableError(`${summary} (debug_id: ${debugId})`);
  }
  const result = schema.safeParse(response.body);
  if (!result.success) {
    const paths = result.error.issues.map((issue) => ['body', ...issue.path].join('.'));
    throw new PayPalUnavailableError(`${summary} with invalid ${paths.join(', ')}`);
  }
  return result.data;
}

/** Returns null unless `response` carries PayPal's own error body, so a gateway's 404 page is no refusal. */
export function parseRefusal(response: ApiResponse): Omit<PayPalRefusal, 'kind'> | null {
  const error = errorSchema.safeParse(response.body).data;
  if (!error || !REFUSAL_STATUSES.includes(response.status)) return null;
  const [detail] = error.details;
  // The v2 APIs put an error code in `issue`; the Payouts API puts a sentence there.
  const issue = detail && /^[A-Z_]+$/.test(detail.issue) ? detail.issue : error.name;
  return { status: 'refused', issue, message: detail?.description ?? error.message };
}
