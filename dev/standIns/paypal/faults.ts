import { once } from 'node:events';

import type { HttpBindings } from '@hono/node-server';
import type { MiddlewareHandler } from 'hono';

import { createApiError } from '@/dev/standIns/paypal/errors';
import type { PayPalClient } from '@/functions/src/services/paypal/types';

export type Operation = Exclude<keyof PayPalClient, 'findRefund'> | 'createToken';

/** `rate_limit`, `server_error` and `timeout` occur before the operation takes effect; the others after. */
export type Fault = 'rate_limit' | 'server_error' | 'timeout' | 'lost_response' | 'malformed_response';

export type FaultQueues = Map<Operation, Fault[]>;

/** Middleware that applies the next fault queued for `operation`. */
export function applyFaults(
  faultQueues: FaultQueues,
  operation: Operation,
): MiddlewareHandler<{ Bindings: HttpBindings }> {
  return async (context, next) => {
    const fault = faultQueues.get(operation)?.shift();
    if (fault === 'rate_limit') throw createApiError(429);
    if (fault === 'server_error') throw createApiError(500);
    if (fault === 'timeout') {
      await once(context.env.outgoing, 'close');
      throw createApiError(500);
    }
    await next();
    if (fault === 'lost_response') context.env.outgoing.destroy();
    if (fault === 'malformed_response') context.res = new Response('{"id":');
  };
}
