import type { HttpBindings } from '@hono/node-server';
import { Hono, type HonoRequest, type MiddlewareHandler } from 'hono';
import { basicAuth } from 'hono/basic-auth';

import { PAYPAL_STAND_IN_CREDENTIALS } from '@/dev/standIns/paypal/credentials';
import { createApiError, requireRecord } from '@/dev/standIns/paypal/errors';
import { applyFaults, type FaultQueues, type Operation } from '@/dev/standIns/paypal/faults';
import { LIFETIMES_MS } from '@/dev/standIns/paypal/lifetimes';
import { captureOrder, createOrder, findOrder } from '@/dev/standIns/paypal/orders';
import { createPayout, returnExpiredPayouts } from '@/dev/standIns/paypal/payouts';
import { refundCapture } from '@/dev/standIns/paypal/refunds';
import {
  serializeCapture,
  serializeDispute,
  serializeNewPayoutBatch,
  serializeOrder,
  serializePayoutBatch,
  serializeRefund,
} from '@/dev/standIns/paypal/resources';
import type { OrderRecord, RefundRecord, StandInState } from '@/dev/standIns/paypal/state';
import type { TokenStore } from '@/dev/standIns/paypal/tokens';
import type { WebhookDispatcher } from '@/dev/standIns/paypal/webhooks';
import { parseJson } from '@/functions/src/services/paypal/responses';

export interface StandInComponents {
  state: StandInState;
  tokens: TokenStore;
  webhooks: WebhookDispatcher;
  faultQueues: FaultQueues;
}

interface NodeEnvironment {
  Bindings: HttpBindings;
}

type IdempotentRunner<Value> = (
  request: HonoRequest,
  execute: () => Value,
) => { record: Value; isReplay: boolean };

/** The runner executes once per path and `PayPal-Request-Id` within `lifetimeMs`. Errors are not cached. */
function createIdempotentRunner<Value>(now: () => number, lifetimeMs: number): IdempotentRunner<Value> {
  const cache = new Map<string, { record: Value; expiresAt: number }>();
  return (request, execute) => {
    const requestId = request.header('PayPal-Request-Id');
    if (requestId === undefined) return { record: execute(), isReplay: false };
    const key = `${request.path} ${requestId}`;
    const entry = cache.get(key);
    if (entry && now() < entry.expiresAt) return { record: entry.record, isReplay: true };
    const record = execute();
    cache.set(key, { record, expiresAt: now() + lifetimeMs });
    return { record, isReplay: false };
  };
}

const requireCredentials = basicAuth({
  username: PAYPAL_STAND_IN_CREDENTIALS.clientId,
  password: PAYPAL_STAND_IN_CREDENTIALS.clientSecret,
  invalidUserMessage: { error: 'invalid_client', error_description: 'Client Authentication failed' },
});

export function createApiRoutes({
  state,
  tokens,
  webhooks,
  faultQueues,
}: StandInComponents): Hono<NodeEnvironment> {
  const app = new Hono<NodeEnvironment>();
  const runOrderRequest = createIdempotentRunner<OrderRecord>(state.now, LIFETIMES_MS.orderRequestId);
  const runRefundRequest = createIdempotentRunner<RefundRecord>(state.now, LIFETIMES_MS.refundRequestId);

  /** Checks the token first, so that a request rejected with 401 does not consume a fault. */
  function guardOperation(operation: Operation): MiddlewareHandler<NodeEnvironment> {
    return (context, next) => {
      if (!tokens.isAuthorized(context.req.header('Authorization'))) throw createApiError(401);
      return applyFaults(faultQueues, operation)(context, next);
    };
  }

  app.post(
    '/v1/oauth2/token',
    requireCredentials,
    applyFaults(faultQueues, 'createToken'),
    async (context) => {
      const form = await context.req.parseBody();
      if (form.grant_type === 'client_credentials') return context.json(tokens.issueToken());
      return context.json({ error: 'unsupported_grant_type' }, 400);
    },
  );

  app.post('/v2/checkout/orders', guardOperation('createOrder'), async (context) => {
    const body = parseJson(await context.req.text());
    const { record, isReplay } = runOrderRequest(context.req, () => createOrder(state, body));
    return context.json(serializeOrder(state, record), isReplay ? 200 : 201);
  });

  app.get('/v2/checkout/orders/:id', guardOperation('getOrder'), (context) =>
    context.json(serializeOrder(state, requireRecord(findOrder(state, context.req.param('id'))))),
  );

  app.post('/v2/checkout/orders/:id/capture', guardOperation('captureOrder'), (context) => {
    const orderId = context.req.param('id');
    const { record, isReplay } = runOrderRequest(context.req, () => captureOrder(state, orderId));
    return context.json(serializeOrder(state, record), isReplay ? 200 : 201);
  });

  app.get('/v2/payments/captures/:id', guardOperation('getCapture'), (context) =>
    context.json(serializeCapture(state, requireRecord(state.captures.get(context.req.param('id'))))),
  );

  app.post('/v2/payments/captures/:id/refund', guardOperation('refundCapture'), async (context) => {
    const captureId = context.req.param('id');
    const body = parseJson(await context.req.text());
    const { record } = runRefundRequest(context.req, () => refundCapture(state, captureId, body));
    return context.json(serializeRefund(state, record), 201);
  });

  app.get('/v2/payments/refunds/:id', guardOperation('getRefund'), (context) =>
    context.json(serializeRefund(state, requireRecord(state.refunds.get(context.req.param('id'))))),
  );

  app.post('/v1/payments/payouts', guardOperation('createPayout'), async (context) => {
    const payout = createPayout(state, parseJson(await context.req.text()));
    return context.json(serializeNewPayoutBatch(state, payout), 201);
  });

  app.get('/v1/payments/payouts/:id', guardOperation('getPayout'), (context) => {
    returnExpiredPayouts(state);
    const payout = requireRecord(state.payouts.get(context.req.param('id')));
    return context.json(serializePayoutBatch(state, payout));
  });

  app.get('/v1/customer/disputes/:id', guardOperation('getDispute'), (context) =>
    context.json(serializeDispute(state, requireRecord(state.disputes.get(context.req.param('id'))))),
  );

  app.post('/v1/notifications/verify-webhook-signature', guardOperation('verifyWebhook'), async (context) => {
    const isValid = webhooks.verifySignature(await context.req.text());
    return context.json({ verification_status: isValid ? 'SUCCESS' : 'FAILURE' });
  });

  return app;
}
