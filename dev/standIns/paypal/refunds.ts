import * as z from 'zod';

import { findAmountIssue } from '@/dev/standIns/paypal/amounts';
import { createIssueError, parseRequestBody, requireRecord } from '@/dev/standIns/paypal/errors';
import { LIFETIMES_MS } from '@/dev/standIns/paypal/lifetimes';
import { serializeRefund } from '@/dev/standIns/paypal/resources';
import {
  computeRefundableAmount,
  createResourceId,
  hasOpenDispute,
  listRefunds,
  type CaptureRecord,
  type RefundRecord,
  type RefundStatus,
  type StandInState,
} from '@/dev/standIns/paypal/state';
import { moneyObjectSchema } from '@/functions/src/services/paypal/money';

const EVENT_TYPES: Record<RefundStatus, string> = {
  COMPLETED: 'PAYMENT.CAPTURE.REFUNDED',
  PENDING: 'PAYMENT.REFUND.PENDING',
  FAILED: 'PAYMENT.REFUND.FAILED',
};

const refundRequestSchema = z.object({ amount: moneyObjectSchema, invoice_id: z.string().min(1).max(127) });

function findRefundIssue(
  state: StandInState,
  capture: CaptureRecord,
  request: z.infer<typeof refundRequestSchema>,
): string | null {
  if (request.amount.currency !== capture.currency) return 'REFUND_CAPTURE_CURRENCY_MISMATCH';
  const amountIssue = findAmountIssue(request.amount);
  if (amountIssue) return amountIssue === 'DECIMAL_PRECISION' ? 'DECIMALS_NOT_SUPPORTED' : amountIssue;
  if (capture.status === 'PENDING') return 'PENDING_CAPTURE';
  if (capture.status === 'DECLINED') return 'REFUND_NOT_ALLOWED';
  if (hasOpenDispute(state, capture.id)) return 'REFUND_NOT_PERMITTED_DUE_TO_CHARGEBACK';

  const refundableAmount = computeRefundableAmount(state, capture);
  if (refundableAmount === 0) return 'CAPTURE_FULLY_REFUNDED';
  if (request.amount.amount > refundableAmount) return 'REFUND_AMOUNT_EXCEEDED';
  if (state.now() >= capture.createdAt + LIFETIMES_MS.refundPeriod) return 'REFUND_TIME_LIMIT_EXCEEDED';
  const isDuplicate = listRefunds(state, capture.id).some(
    ({ invoiceId }) => invoiceId === request.invoice_id,
  );
  return isDuplicate ? 'DUPLICATE_INVOICE_ID' : null;
}

export function refundCapture(state: StandInState, captureId: string, body: unknown): RefundRecord {
  const capture = requireRecord(state.captures.get(captureId));
  const request = parseRequestBody(body, refundRequestSchema);
  const issue = findRefundIssue(state, capture, request);
  if (issue) throw createIssueError(issue);
  const outcome = state.refundOutcomeQueue.shift() ?? 'COMPLETED';
  if (outcome === 'REFUND_NOT_ALLOWED' || outcome === 'REFUND_FAILED_INSUFFICIENT_FUNDS') {
    throw createIssueError(outcome);
  }

  const refund: RefundRecord = {
    ...request.amount,
    id: createResourceId(),
    createdAt: state.now(),
    status: outcome,
    captureId,
    invoiceId: request.invoice_id,
  };
  state.refunds.set(refund.id, refund);
  state.publishEvent(EVENT_TYPES[outcome], 'refund', serializeRefund(state, refund));
  return refund;
}

export function resolveRefund(state: StandInState, refundId: string, status: 'COMPLETED' | 'FAILED'): void {
  const refund = requireRecord(state.refunds.get(refundId));
  if (refund.status !== 'PENDING')
    throw new Error(`Refund ${refundId} is ${refund.status}, expected PENDING`);
  refund.status = status;
  state.publishEvent(EVENT_TYPES[status], 'refund', serializeRefund(state, refund));
}
