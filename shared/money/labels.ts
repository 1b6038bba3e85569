import type { RefundCause } from './documents';

/** Shown on a failed attempt when the provider gave no message of its own. Both parties read them. */
export const PAYMENT_FAILURE_MESSAGES = {
  closed: 'This payment was closed before it was finished.',
  cancelled: 'The payment was cancelled on PayPal’s page. Nothing was charged.',
  expired: 'The payment was not approved on PayPal in time. Nothing was charged.',
  declined: 'PayPal declined this payment.',
  notFound: 'We could not confirm this transfer.',
};

export const REFUND_CAUSE_LABELS: Record<RefundCause, string> = {
  deal: 'Deal refunded',
  late: 'Arrived after the deal ended',
  duplicate: 'The deal was already paid',
  excess: 'Paid more than was due',
  short: 'Paid only in part',
  mismatch: 'PayPal charged the wrong amount',
  appeal: 'PayPal overturned the chargeback',
  failed_payout: 'A payout came back',
};

/** Formats one of PayPal's codes as a phrase: "INSUFFICIENT_FUNDS" becomes "Insufficient funds". */
export function formatProviderCode(code: string): string {
  return code.charAt(0) + code.slice(1).toLowerCase().replace(/_/g, ' ');
}
