import { HTTPException } from 'hono/http-exception';
import type * as z from 'zod';

import { createResourceId } from '@/dev/standIns/paypal/state';

/** PayPal's schemas declare these names, messages and descriptions as enum values. */
const ERRORS_BY_STATUS = {
  400: {
    name: 'INVALID_REQUEST',
    message: 'Request is not well-formed, syntactically incorrect, or violates schema.',
  },
  401: {
    name: 'AUTHENTICATION_FAILURE',
    message:
      'Authentication failed due to missing authorization header, or invalid authentication credentials.',
  },
  404: { name: 'RESOURCE_NOT_FOUND', message: 'The specified resource does not exist.' },
  422: {
    name: 'UNPROCESSABLE_ENTITY',
    message:
      'The requested action could not be performed, semantically incorrect, or failed business validation.',
  },
  429: { name: 'RATE_LIMIT_REACHED', message: 'Too many requests. Blocked due to rate limiting.' },
  500: { name: 'INTERNAL_SERVER_ERROR', message: 'An internal server error occurred.' },
};

const ISSUE_DESCRIPTIONS: Partial<Record<string, string>> = {
  INSTRUMENT_DECLINED:
    "The instrument presented  was either declined by the processor or bank, or it can't be used for this payment.",
  REFUND_NOT_ALLOWED: 'Capture cannot be refunded.',
};

export function createApiError(status: keyof typeof ERRORS_BY_STATUS, overrides?: object): HTTPException {
  const body = { ...ERRORS_BY_STATUS[status], debug_id: createResourceId().toLowerCase(), ...overrides };
  return new HTTPException(status, { res: Response.json(body, { status }), message: body.message });
}

export function createIssueError(issue: string): HTTPException {
  return createApiError(422, { details: [{ issue, description: ISSUE_DESCRIPTIONS[issue] }] });
}

export function requireRecord<Value>(record: Value | undefined): Value {
  if (record === undefined) throw createApiError(404, { details: [{ issue: 'INVALID_RESOURCE_ID' }] });
  return record;
}

export function parseRequestBody<Value>(body: unknown, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  const details = result.error.issues.map(({ path }) => ({
    field: `/${path.join('/')}`,
    issue: 'INVALID_PARAMETER_SYNTAX',
  }));
  throw createApiError(400, { details });
}
