import * as z from 'zod';

import { computeFee, findAmountIssue } from '@/dev/standIns/paypal/amounts';
import { createIssueError, parseRequestBody, requireRecord } from '@/dev/standIns/paypal/errors';
import { LIFETIMES_MS } from '@/dev/standIns/paypal/lifetimes';
import { serializeCapture, serializeOrder } from '@/dev/standIns/paypal/resources';
import {
  createResourceId,
  type CaptureOutcome,
  type CaptureRecord,
  type OrderRecord,
  type StandInState,
} from '@/dev/standIns/paypal/state';
import { moneyObjectSchema } from '@/functions/src/services/paypal/money';

const CAPTURE_STATUSES = { completed: 'COMPLETED', pending: 'PENDING', declined: 'DECLINED' } as const;

const redirectUrlSchema = z.url({ protocol: /^https?$/ });

const orderRequestSchema = z.object({
  intent: z.literal('CAPTURE'),
  purchase_units: z.tuple([
    z.object({
      amount: moneyObjectSchema,
      custom_id: z.string().min(1).max(127),
      description: z.string().regex(/^.{1,127}$/su),
    }),
  ]),
  payment_source: z.object({
    paypal: z.object({
      experience_context: z.object({ return_url: redirectUrlSchema, cancel_url: redirectUrlSchema }),
    }),
  }),
});

export function createOrder(state: StandInState, body: unknown): OrderRecord {
  const request = parseRequestBody(body, orderRequestSchema);
  const [unit] = request.purchase_units;
  const amountIssue = findAmountIssue(unit.amount);
  if (amountIssue) throw createIssueError(amountIssue);

  const order: OrderRecord = {
    ...unit.amount,
    id: createResourceId(),
    createdAt: state.now(),
    status: 'PAYER_ACTION_REQUIRED',
    customId: unit.custom_id,
    description: unit.description,
    returnUrl: request.payment_source.paypal.experience_context.return_url,
    cancelUrl: request.payment_source.paypal.experience_context.cancel_url,
    captureOutcome: 'completed',
    captureId: null,
  };
  state.orders.set(order.id, order);
  return order;
}

/** Returns undefined for an unknown order and for one that expired uncaptured. */
export function findOrder(state: StandInState, orderId: string): OrderRecord | undefined {
  const order = state.orders.get(orderId);
  if (!order || order.status === 'COMPLETED') return order;
  return state.now() < order.createdAt + LIFETIMES_MS.uncapturedOrder ? order : undefined;
}

export function buildRedirectUrl(baseUrl: string, query: Record<string, string>): string {
  const url = new URL(baseUrl);
  for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);
  return url.href;
}

export function approveOrder(state: StandInState, orderId: string, captureOutcome: CaptureOutcome): string {
  const order = requireRecord(findOrder(state, orderId));
  if (order.status !== 'COMPLETED') {
    order.status = 'APPROVED';
    order.captureOutcome = captureOutcome;
    state.publishEvent('CHECKOUT.ORDER.APPROVED', 'checkout-order', serializeOrder(state, order));
  }
  return buildRedirectUrl(order.returnUrl, { token: order.id, PayerID: 'STANDINPAYER2' });
}

function publishCaptureEvent(state: StandInState, capture: CaptureRecord): void {
  state.publishEvent(`PAYMENT.CAPTURE.${capture.status}`, 'capture', serializeCapture(state, capture));
}

export function captureOrder(state: StandInState, orderId: string): OrderRecord {
  const order = requireRecord(findOrder(state, orderId));
  if (order.status === 'COMPLETED') throw createIssueError('ORDER_ALREADY_CAPTURED');
  if (order.status !== 'APPROVED') throw createIssueError('ORDER_NOT_APPROVED');
  if (order.captureOutcome === 'refused') throw createIssueError('INSTRUMENT_DECLINED');

  const capture: CaptureRecord = {
    id: createResourceId(),
    createdAt: state.now(),
    status: CAPTURE_STATUSES[order.captureOutcome],
    amount: order.amount,
    currency: order.currency,
    fee: computeFee('capture', order),
    orderId,
    customId: order.customId,
  };
  state.captures.set(capture.id, capture);
  order.status = 'COMPLETED';
  order.captureId = capture.id;
  publishCaptureEvent(state, capture);
  return order;
}

export function resolveCapture(
  state: StandInState,
  captureId: string,
  status: 'COMPLETED' | 'DECLINED',
): void {
  const capture = requireRecord(state.captures.get(captureId));
  if (capture.status !== 'PENDING')
    throw new Error(`Capture ${captureId} is ${capture.status}, expected PENDING`);
  capture.status = status;
  publishCaptureEvent(state, capture);
}
