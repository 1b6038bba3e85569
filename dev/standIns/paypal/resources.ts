import { isPayoutDebited } from '@/dev/standIns/paypal/amounts';
import {
  computeRefundableAmount,
  listRefunds,
  type CaptureRecord,
  type DisputeRecord,
  type OrderRecord,
  type PayoutRecord,
  type RefundRecord,
  type StandInState,
} from '@/dev/standIns/paypal/state';
import { serializeMoney, serializePayoutMoney } from '@/functions/src/services/paypal/money';

export function formatTimestamp(instant: number): string {
  return new Date(instant).toISOString().replace(/\.\d+Z$/, 'Z');
}

export function createLink(state: StandInState, rel: string, path: string): object {
  return { href: state.publicUrl + path, rel, method: 'GET' };
}

function getCaptureStatus(state: StandInState, capture: CaptureRecord): string {
  const refundableAmount = computeRefundableAmount(state, capture);
  if (refundableAmount === capture.amount) return capture.status;
  return refundableAmount === 0 ? 'REFUNDED' : 'PARTIALLY_REFUNDED';
}

export function serializeCapture(state: StandInState, capture: CaptureRecord): object {
  const { amount, currency, fee } = capture;
  return {
    id: capture.id,
    status: getCaptureStatus(state, capture),
    amount: serializeMoney(capture),
    custom_id: capture.customId,
    final_capture: true,
    ...(capture.status === 'PENDING' && { status_details: { reason: 'PENDING_REVIEW' } }),
    ...(capture.status === 'COMPLETED' && {
      seller_receivable_breakdown: {
        gross_amount: serializeMoney(capture),
        paypal_fee: serializeMoney({ amount: fee, currency }),
        net_amount: serializeMoney({ amount: amount - fee, currency }),
      },
    }),
    supplementary_data: { related_ids: { order_id: capture.orderId } },
    create_time: formatTimestamp(capture.createdAt),
    links: [
      createLink(state, 'self', `/v2/payments/captures/${capture.id}`),
      createLink(state, 'up', `/v2/checkout/orders/${capture.orderId}`),
    ],
  };
}

export function serializeRefund(state: StandInState, refund: RefundRecord): object {
  return {
    id: refund.id,
    status: refund.status,
    amount: serializeMoney(refund),
    ...(refund.invoiceId !== null && { invoice_id: refund.invoiceId }),
    ...(refund.status === 'PENDING' && { status_details: { reason: 'ECHECK' } }),
    create_time: formatTimestamp(refund.createdAt),
    links: [
      createLink(state, 'self', `/v2/payments/refunds/${refund.id}`),
      createLink(state, 'up', `/v2/payments/captures/${refund.captureId}`),
    ],
  };
}

export function serializeOrder(state: StandInState, order: OrderRecord): object {
  const capture = order.captureId === null ? undefined : state.captures.get(order.captureId);
  const payments = capture && {
    captures: [serializeCapture(state, capture)],
    refunds: listRefunds(state, capture.id).map((refund) => serializeRefund(state, refund)),
  };
  const selfLink = createLink(state, 'self', `/v2/checkout/orders/${order.id}`);
  const approvalLink = createLink(state, 'payer-action', `/checkoutnow?token=${order.id}`);
  return {
    id: order.id,
    intent: 'CAPTURE',
    status: order.status,
    payment_source: { paypal: {} },
    purchase_units: [
      {
        reference_id: 'default',
        amount: serializeMoney(order),
        custom_id: order.customId,
        description: order.description,
        payments,
      },
    ],
    create_time: formatTimestamp(order.createdAt),
    links: order.status === 'PAYER_ACTION_REQUIRED' ? [selfLink, approvalLink] : [selfLink],
  };
}

export function serializePayoutItem(payout: PayoutRecord): object {
  const fee = isPayoutDebited(payout) ? payout.fee : 0;
  return {
    payout_item_id: payout.itemId,
    payout_batch_id: payout.id,
    transaction_status: payout.status,
    payout_item_fee: serializePayoutMoney({ amount: fee, currency: payout.currency }),
    payout_item: { recipient_type: 'EMAIL', receiver: payout.receiver, amount: serializePayoutMoney(payout) },
    ...(payout.status === 'UNCLAIMED' && {
      errors: { name: 'RECEIVER_UNREGISTERED', message: 'Receiver is unregistered', debug_id: payout.itemId },
    }),
  };
}

/** A batch as PayPal first acknowledges it: PENDING, and without items. */
export function serializeNewPayoutBatch(
  state: StandInState,
  payout: PayoutRecord,
): { batch_header: object; links: object[] } {
  return {
    batch_header: {
      payout_batch_id: payout.id,
      batch_status: 'PENDING',
      time_created: formatTimestamp(payout.createdAt),
      sender_batch_header: { sender_batch_id: payout.senderBatchId },
    },
    links: [createLink(state, 'self', `/v1/payments/payouts/${payout.id}`)],
  };
}

export function serializePayoutBatch(state: StandInState, payout: PayoutRecord): object {
  const { batch_header: header, links } = serializeNewPayoutBatch(state, payout);
  return {
    batch_header: { ...header, batch_status: payout.status === 'PENDING' ? 'PROCESSING' : 'SUCCESS' },
    items: [serializePayoutItem(payout)],
    links,
  };
}

export function serializeDispute(state: StandInState, dispute: DisputeRecord): object {
  const outcomes = {
    open: undefined,
    won: { outcome_code: 'RESOLVED_SELLER_FAVOUR' },
    lost: { outcome_code: 'RESOLVED_BUYER_FAVOUR', amount_refunded: serializeMoney(dispute) },
  };
  return {
    dispute_id: dispute.id,
    status: dispute.status === 'open' ? 'WAITING_FOR_SELLER_RESPONSE' : 'RESOLVED',
    reason: 'MERCHANDISE_OR_SERVICE_NOT_RECEIVED',
    dispute_life_cycle_stage: 'CHARGEBACK',
    dispute_channel: 'EXTERNAL',
    dispute_amount: serializeMoney(dispute),
    dispute_outcome: outcomes[dispute.status],
    ...((dispute.status === 'lost' || dispute.isAppealed) && {
      adjudications: [{ type: 'RECOVER_FROM_SELLER', adjudication_time: formatTimestamp(dispute.createdAt) }],
    }),
    disputed_transactions: [{ seller_transaction_id: dispute.captureId }],
    create_time: formatTimestamp(dispute.createdAt),
    links: [createLink(state, 'self', `/v1/customer/disputes/${dispute.id}`)],
  };
}
