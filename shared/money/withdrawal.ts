import { HOUR_MS } from '../limits';
import { createRefusal, type Refusal } from '../refusals';
import type { Payout, PayoutMethod } from './documents';
import { isBelowEveryFee, quotePayout } from './fees';
import { findAccount } from './methods';
import type { OperatorSettings } from './operatorSettings';

interface WithdrawalRequest {
  payoutMethod: PayoutMethod | null;
  currency: string;
  releasable: number;
  /** Includes the fee. */
  amount: number;
  now: number;
}

type WithdrawalPlan =
  | {
      ok: true;
      payout: Pick<Payout, 'method' | 'accountId' | 'accountName' | 'maskedRef' | 'amount' | 'fee'>;
    }
  | { ok: false; refusal: Refusal };

/** Returns the payout that a withdrawal makes, or why it is refused. The Wallet shows it and the server enforces it. */
export function planWithdrawal(settings: OperatorSettings, request: WithdrawalRequest): WithdrawalPlan {
  const { payoutMethod, currency, releasable, amount, now } = request;
  if (!payoutMethod) return { ok: false, refusal: createRefusal('payoutMethodMissing') };
  const { method, maskedRef, usableAt } = payoutMethod;
  const account = findAccount(settings, payoutMethod, currency);
  if (!account) return { ok: false, refusal: createRefusal('payoutCurrencyUnavailable', currency) };
  if (usableAt !== null && now < usableAt) {
    return {
      ok: false,
      refusal: createRefusal('payoutMethodDelayed', Math.ceil((usableAt - now) / HOUR_MS)),
    };
  }
  if (releasable === 0 || amount > releasable) return { ok: false, refusal: createRefusal('balanceTooLow') };
  const isFeeWaived = amount === releasable && isBelowEveryFee(settings, method, { amount, currency });
  const quote = isFeeWaived ? { amount, fee: 0 } : quotePayout(settings, method, { amount, currency });
  if (!quote) return { ok: false, refusal: createRefusal('payoutBelowFee') };
  const remainder = releasable - amount;
  if (remainder > 0 && !quotePayout(settings, method, { amount: remainder, currency })) {
    return { ok: false, refusal: createRefusal('remainderBelowFee') };
  }
  return {
    ok: true,
    payout: { ...quote, method, maskedRef, accountId: account.id, accountName: account.name },
  };
}
