import { PAYPAL_CURRENCIES, PAYPAL_WHOLE_UNIT_CURRENCIES } from '@/data/paypalCurrencies';
import type { DisputeRecord, PayoutRecord, StandInState } from '@/dev/standIns/paypal/state';
import type { PayPalAmount } from '@/functions/src/services/paypal/types';
import { getMinorUnitDigits } from '@/shared/money/currency';

const FEE_SCHEDULE = {
  capture: { basisPoints: 499, fixedAmount: 49 },
  payout: { basisPoints: 200, fixedAmount: 0 },
};

/** Returns the smallest amount that PayPal moves, in minor units of `currency`. */
function getAmountIncrement(currency: string): number {
  return PAYPAL_WHOLE_UNIT_CURRENCIES.has(currency) ? 10 ** getMinorUnitDigits(currency) : 1;
}

export function computeFee(kind: keyof typeof FEE_SCHEDULE, { amount, currency }: PayPalAmount): number {
  const { basisPoints, fixedAmount } = FEE_SCHEDULE[kind];
  const increment = getAmountIncrement(currency);
  const exactFee = (amount * basisPoints) / 10_000 + fixedAmount;
  return Math.min(amount, Math.round(exactFee / increment) * increment);
}

/** Returns the Orders API's error code for an amount that PayPal cannot move, or null. */
export function findAmountIssue({ amount, currency }: PayPalAmount): string | null {
  if (!PAYPAL_CURRENCIES.has(currency)) return 'INVALID_CURRENCY_CODE';
  if (amount <= 0) return 'CANNOT_BE_ZERO_OR_NEGATIVE';
  return amount % getAmountIncrement(currency) === 0 ? null : 'DECIMAL_PRECISION';
}

/** A failed, blocked, returned or refunded payout gives the sender back its amount and fee. */
export function isPayoutDebited(payout: PayoutRecord): boolean {
  return ['SUCCESS', 'PENDING', 'ONHOLD', 'UNCLAIMED'].includes(payout.status);
}

export function isWonOnAppeal(dispute: DisputeRecord): boolean {
  return dispute.isAppealed && dispute.status === 'won';
}

/** Returns the operator's balance in minor units, by currency. It may be negative. */
export function computeBalances(state: StandInState): Record<string, number> {
  const balances: Record<string, number> = {};
  function addAmount(currency: string, amount: number): void {
    balances[currency] = (balances[currency] ?? 0) + amount;
  }
  for (const capture of state.captures.values()) {
    if (capture.status === 'COMPLETED') addAmount(capture.currency, capture.amount - capture.fee);
  }
  for (const refund of state.refunds.values()) {
    if (refund.status === 'COMPLETED') addAmount(refund.currency, -refund.amount);
  }
  for (const dispute of state.disputes.values()) {
    if (isWonOnAppeal(dispute)) addAmount(dispute.currency, dispute.amount);
  }
  for (const payout of state.payouts.values()) {
    if (isPayoutDebited(payout)) addAmount(payout.currency, -payout.amount - payout.fee);
  }
  return balances;
}
