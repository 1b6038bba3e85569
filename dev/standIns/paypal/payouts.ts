import * as z from 'zod';

import { computeFee, findAmountIssue } from '@/dev/standIns/paypal/amounts';
import { createApiError, requireRecord } from '@/dev/standIns/paypal/errors';
import { LIFETIMES_MS } from '@/dev/standIns/paypal/lifetimes';
import { createLink, serializePayoutBatch, serializePayoutItem } from '@/dev/standIns/paypal/resources';
import {
  createResourceId,
  type PayoutRecord,
  type PayoutStatus,
  type StandInState,
} from '@/dev/standIns/paypal/state';
import { payoutMoneySchema } from '@/functions/src/services/paypal/money';

const USD_ITEM_LIMIT = 2_000_000;

/** Statuses whose event type has a different suffix. */
const EVENT_SUFFIXES: Partial<Record<PayoutStatus, string>> = { SUCCESS: 'SUCCEEDED', ONHOLD: 'HELD' };

const VALIDATION_ERROR = { name: 'VALIDATION_ERROR', message: 'Invalid request - see details' };
const INSUFFICIENT_FUNDS_ERROR = {
  name: 'INSUFFICIENT_FUNDS',
  message: 'Sender does not have sufficient funds.',
};

const itemAmountSchema = payoutMoneySchema
  .refine((money) => findAmountIssue(money) === null, 'Amount or currency is not supported')
  .refine((money) => money.currency !== 'USD' || money.amount <= USD_ITEM_LIMIT, 'Amount exceeds the limit');

const payoutRequestSchema = z.object({
  sender_batch_header: z.object({ sender_batch_id: z.string().min(1).max(256) }),
  items: z.tuple([
    z.object({
      recipient_type: z.literal('EMAIL'),
      receiver: z.email({ pattern: z.regexes.html5Email }).max(127),
      amount: itemAmountSchema,
      sender_item_id: z.string().max(63),
    }),
  ]),
});

function rejectDuplicateBatch(state: StandInState, senderBatchId: string): void {
  const original = [...state.payouts.values()].find(
    (payout) =>
      payout.senderBatchId === senderBatchId && state.now() < payout.createdAt + LIFETIMES_MS.senderBatchId,
  );
  if (!original) return;
  const detail = {
    field: 'SENDER_BATCH_ID',
    location: 'body',
    issue: 'Batch with given sender_batch_id already exists',
    link: [createLink(state, 'self', `/v1/payments/payouts/${original.id}`)],
  };
  throw createApiError(400, {
    name: 'USER_BUSINESS_ERROR',
    message: 'User business error.',
    details: [detail],
  });
}

function publishPayoutEvent(state: StandInState, payout: PayoutRecord): void {
  if (payout.status === 'PENDING') {
    state.publishEvent('PAYMENT.PAYOUTSBATCH.PROCESSING', 'payouts', serializePayoutBatch(state, payout));
    return;
  }
  const suffix = EVENT_SUFFIXES[payout.status] ?? payout.status;
  state.publishEvent(`PAYMENT.PAYOUTS-ITEM.${suffix}`, 'payouts_item', serializePayoutItem(payout));
}

export function createPayout(state: StandInState, body: unknown): PayoutRecord {
  const request = payoutRequestSchema.safeParse(body);
  if (!request.success) {
    const details = request.error.issues.map(({ path, message }) => ({
      field: path.join('.'),
      issue: message,
    }));
    throw createApiError(400, { ...VALIDATION_ERROR, details });
  }
  const senderBatchId = request.data.sender_batch_header.sender_batch_id;
  rejectDuplicateBatch(state, senderBatchId);
  const outcome = state.payoutOutcomeQueue.shift() ?? 'SUCCESS';
  if (outcome === 'VALIDATION_ERROR') throw createApiError(400, VALIDATION_ERROR);
  if (outcome === 'INSUFFICIENT_FUNDS') throw createApiError(422, INSUFFICIENT_FUNDS_ERROR);

  const [item] = request.data.items;
  const payout: PayoutRecord = {
    ...item.amount,
    id: createResourceId(),
    itemId: createResourceId(),
    createdAt: state.now(),
    status: outcome,
    senderBatchId,
    receiver: item.receiver,
    fee: computeFee('payout', item.amount),
  };
  state.payouts.set(payout.id, payout);
  publishPayoutEvent(state, payout);
  return payout;
}

export function setPayoutStatus(state: StandInState, batchId: string, status: PayoutStatus): void {
  const payout = requireRecord(state.payouts.get(batchId));
  payout.status = status;
  publishPayoutEvent(state, payout);
}

/** Applies the passage of time on `state.now`; call it before reading payouts. */
export function returnExpiredPayouts(state: StandInState): void {
  for (const payout of state.payouts.values()) {
    if (payout.status === 'UNCLAIMED' && state.now() >= payout.createdAt + LIFETIMES_MS.unclaimedPayout) {
      setPayoutStatus(state, payout.id, 'RETURNED');
    }
  }
}
