import { randomBytes } from 'node:crypto';

import type { PayPalAmount } from '@/functions/src/services/paypal/types';

/** `refused` makes the capture call fail with HTTP 422; `declined` yields HTTP 201 and a DECLINED capture. */
export type CaptureOutcome = 'completed' | 'pending' | 'declined' | 'refused';
export type RefundStatus = 'COMPLETED' | 'PENDING' | 'FAILED';
export type RefundOutcome = RefundStatus | 'REFUND_NOT_ALLOWED' | 'REFUND_FAILED_INSUFFICIENT_FUNDS';
export type PayoutStatus =
  'SUCCESS' | 'PENDING' | 'ONHOLD' | 'UNCLAIMED' | 'FAILED' | 'BLOCKED' | 'RETURNED' | 'REFUNDED';
export type PayoutOutcome = PayoutStatus | 'INSUFFICIENT_FUNDS' | 'VALIDATION_ERROR';

interface MoneyRecord extends PayPalAmount {
  id: string;
  createdAt: number;
}

export interface OrderRecord extends MoneyRecord {
  status: 'PAYER_ACTION_REQUIRED' | 'APPROVED' | 'COMPLETED';
  customId: string;
  description: string;
  returnUrl: string;
  cancelUrl: string;
  captureOutcome: CaptureOutcome;
  captureId: string | null;
}

export interface CaptureRecord extends MoneyRecord {
  status: 'COMPLETED' | 'PENDING' | 'DECLINED';
  orderId: string;
  customId: string;
  fee: number;
}

export interface RefundRecord extends MoneyRecord {
  status: RefundStatus;
  captureId: string;
  /** Null for the reversal that follows a lost chargeback. */
  invoiceId: string | null;
}

/** A batch with its single item. */
export interface PayoutRecord extends MoneyRecord {
  status: PayoutStatus;
  itemId: string;
  senderBatchId: string;
  receiver: string;
  fee: number;
}

export interface DisputeRecord extends MoneyRecord {
  status: 'open' | 'won' | 'lost';
  captureId: string;
  /** True once the operator has lost the dispute and appealed. */
  isAppealed: boolean;
}

export interface StandInState {
  publicUrl: string;
  now: () => number;
  publishEvent: (eventType: string, resourceType: string, resource: object) => void;
  orders: Map<string, OrderRecord>;
  captures: Map<string, CaptureRecord>;
  refunds: Map<string, RefundRecord>;
  payouts: Map<string, PayoutRecord>;
  disputes: Map<string, DisputeRecord>;
  refundOutcomeQueue: RefundOutcome[];
  payoutOutcomeQueue: PayoutOutcome[];
}

export function createState(
  environment: Pick<StandInState, 'publicUrl' | 'now' | 'publishEvent'>,
): StandInState {
  return {
    ...environment,
    orders: new Map(),
    captures: new Map(),
    refunds: new Map(),
    payouts: new Map(),
    disputes: new Map(),
    refundOutcomeQueue: [],
    payoutOutcomeQueue: [],
  };
}

export function createResourceId(): string {
  return randomBytes(8).toString('hex').toUpperCase();
}

export function listRefunds(state: StandInState, captureId: string): RefundRecord[] {
  return [...state.refunds.values()].filter((refund) => refund.captureId === captureId);
}

export function computeRefundableAmount(state: StandInState, capture: CaptureRecord): number {
  return listRefunds(state, capture.id)
    .filter((refund) => refund.status !== 'FAILED')
    .reduce((remainder, refund) => remainder - refund.amount, capture.amount);
}

export function hasOpenDispute(state: StandInState, captureId: string): boolean {
  return [...state.disputes.values()].some(
    (dispute) => dispute.captureId === captureId && dispute.status === 'open',
  );
}
