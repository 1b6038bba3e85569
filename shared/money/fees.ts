import type { PaymentMethod } from './documents';
import { getAmountIncrement, listUsableMethods } from './methods';
import type { OperatorSettings } from './operatorSettings';

const BASIS_POINTS_PER_UNIT = 10_000;
/** PayPal's limit for one payout, 20,000 USD, in cents. */
const PAYPAL_USD_PAYOUT_LIMIT = 2_000_000;

interface Money {
  amount: number;
  currency: string;
}

interface PayoutQuote {
  /** What the member receives. */
  amount: number;
  fee: number;
}

/** The processor charges its fee on the whole payment, so the fee is grossed up to leave `amount` after it. */
export function computePaymentFee(
  settings: OperatorSettings,
  method: PaymentMethod,
  { amount, currency }: Money,
): number {
  const { basisPoints, fixed } = settings.fees[method].payment;
  const increment = getAmountIncrement(method, currency);
  const dividend = (amount + (fixed[currency] ?? 0)) * BASIS_POINTS_PER_UNIT;
  const divisor = (BASIS_POINTS_PER_UNIT - basisPoints) * increment;
  return Math.ceil(dividend / divisor) * increment - amount;
}

/**
 * Splits a withdrawal into the payout and its fee, or returns null when the fee would take all of it.
 * The part that `method` cannot move, a fraction or an excess over its limit, is left out of both.
 */
export function quotePayout(
  settings: OperatorSettings,
  method: PaymentMethod,
  { amount, currency }: Money,
): PayoutQuote | null {
  const { basisPoints, fixed } = settings.fees[method].payout;
  const increment = getAmountIncrement(method, currency);
  const limit = method === 'paypal' && currency === 'USD' ? PAYPAL_USD_PAYOUT_LIMIT : Infinity;
  const grossAmount = Math.min(amount - (amount % increment), limit);
  const dividend = (grossAmount - (fixed[currency] ?? 0)) * BASIS_POINTS_PER_UNIT;
  const divisor = (BASIS_POINTS_PER_UNIT + basisPoints) * increment;
  const netAmount = Math.floor(dividend / divisor) * increment;
  return netAmount > 0 ? { amount: netAmount, fee: grossAmount - netAmount } : null;
}

/**
 * True when `method` can move `balance`, but the fee of every method would take all of it.
 * The operator then pays the fee, since the balance would otherwise block its account's deletion for good.
 */
export function isBelowEveryFee(settings: OperatorSettings, method: PaymentMethod, balance: Money): boolean {
  const methods = listUsableMethods(settings, balance.currency, balance.amount);
  return (
    methods.includes(method) && methods.every((usableMethod) => !quotePayout(settings, usableMethod, balance))
  );
}
