import { computeBalances } from '@/dev/standIns/paypal/amounts';
import type { StandInComponents } from '@/dev/standIns/paypal/api';
import { appealChargeback, openChargeback, resolveChargeback } from '@/dev/standIns/paypal/chargebacks';
import type { Fault, Operation } from '@/dev/standIns/paypal/faults';
import { approveOrder, resolveCapture } from '@/dev/standIns/paypal/orders';
import { returnExpiredPayouts, setPayoutStatus } from '@/dev/standIns/paypal/payouts';
import { resolveRefund } from '@/dev/standIns/paypal/refunds';
import type {
  CaptureOutcome,
  CaptureRecord,
  DisputeRecord,
  OrderRecord,
  PayoutOutcome,
  PayoutRecord,
  PayoutStatus,
  RefundOutcome,
  RefundRecord,
  StandInState,
} from '@/dev/standIns/paypal/state';
import type { WebhookControls } from '@/dev/standIns/paypal/webhooks';

/** A snapshot of the operator's account, oldest record first, in minor units. */
export interface PayPalRecords {
  orders: OrderRecord[];
  captures: CaptureRecord[];
  refunds: RefundRecord[];
  payouts: PayoutRecord[];
  disputes: DisputeRecord[];
  /** By currency: completed captures net of fees, less completed refunds and unreturned payouts with fees. */
  balances: Record<string, number>;
}

export interface PayPalControls extends WebhookControls {
  /** Approves as the buyer would, and returns the URL that the buyer is redirected to. */
  approveOrder: (orderId: string, captureOutcome?: CaptureOutcome) => string;
  resolveCapture: (captureId: string, status: 'COMPLETED' | 'DECLINED') => void;
  resolveRefund: (refundId: string, status: 'COMPLETED' | 'FAILED') => void;
  queueRefundOutcome: (outcome: RefundOutcome) => void;
  queuePayoutOutcome: (outcome: PayoutOutcome) => void;
  setPayoutStatus: (batchId: string, status: PayoutStatus) => void;
  /** Disputes the unrefunded part of the capture, and returns the dispute id. */
  openChargeback: (captureId: string) => string;
  resolveChargeback: (disputeId: string, status: 'won' | 'lost') => void;
  appealChargeback: (disputeId: string) => void;
  expireTokens: () => void;
  /** Applies `fault` to the next call of `operation`. Repeated calls queue up. */
  injectFault: (operation: Operation, fault: Fault) => void;
  /** Discards the faults and outcomes that no call has consumed. */
  clearQueues: () => void;
  getRecords: () => PayPalRecords;
}

function getRecords(state: StandInState): PayPalRecords {
  returnExpiredPayouts(state);
  return structuredClone({
    orders: [...state.orders.values()],
    captures: [...state.captures.values()],
    refunds: [...state.refunds.values()],
    payouts: [...state.payouts.values()],
    disputes: [...state.disputes.values()],
    balances: computeBalances(state),
  });
}

export function createControls({ state, tokens, webhooks, faultQueues }: StandInComponents): PayPalControls {
  return {
    ...webhooks.controls,
    expireTokens: tokens.expireTokens,
    approveOrder: (orderId, captureOutcome = 'completed') => approveOrder(state, orderId, captureOutcome),
    resolveCapture: resolveCapture.bind(null, state),
    resolveRefund: resolveRefund.bind(null, state),
    setPayoutStatus: setPayoutStatus.bind(null, state),
    openChargeback: openChargeback.bind(null, state),
    resolveChargeback: resolveChargeback.bind(null, state),
    appealChargeback: appealChargeback.bind(null, state),
    getRecords: getRecords.bind(null, state),
    queueRefundOutcome(outcome) {
      state.refundOutcomeQueue.push(outcome);
    },
    queuePayoutOutcome(outcome) {
      state.payoutOutcomeQueue.push(outcome);
    },
    injectFault(operation, fault) {
      faultQueues.set(operation, [...(faultQueues.get(operation) ?? []), fault]);
    },
    clearQueues() {
      faultQueues.clear();
      state.refundOutcomeQueue = [];
      state.payoutOutcomeQueue = [];
    },
  };
}
