import * as z from 'zod';

import { PAYPAL_WHOLE_UNIT_CURRENCIES } from '@/data/paypalCurrencies';
import type { PayPalAmount } from '@/functions/src/services/paypal/types';
import { formatDecimal, getMinorUnitDigits, isCurrencyCode } from '@/shared/money/currency';

/** The `money` object of the Orders, Payments and Disputes APIs. */
export interface MoneyObject {
  currency_code: string;
  value: string;
}

/** Never rounds: a fraction of a whole-unit currency is passed on, and PayPal rejects it. */
export function serializeMoney({ amount, currency }: PayPalAmount): MoneyObject {
  const decimal = formatDecimal(amount, currency);
  const value = PAYPAL_WHOLE_UNIT_CURRENCIES.has(currency) ? decimal.replace(/\.0+$/, '') : decimal;
  return { currency_code: currency, value };
}

/** The Payouts API names the field `currency` instead of `currency_code`. */
export function serializePayoutMoney(money: PayPalAmount): { currency: string; value: string } {
  return { currency: money.currency, value: serializeMoney(money).value };
}

function parseMoney(value: string, currency: string, context: z.RefinementCtx): PayPalAmount {
  const match = /^(-?\d+)(?:\.(\d*?)0*)?$/.exec(value);
  if (match && isCurrencyCode(currency)) {
    const [, integerDigits = '', fractionDigits = ''] = match;
    const digitCount = getMinorUnitDigits(currency);
    const amount = Number(integerDigits + fractionDigits.padEnd(digitCount, '0'));
    if (fractionDigits.length <= digitCount && Number.isSafeInteger(amount)) return { amount, currency };
  }
  context.addIssue({ code: 'custom', message: `value "${value}" is not an amount in ${currency}` });
  return z.NEVER;
}

export const moneyObjectSchema = z
  .object({ currency_code: z.string(), value: z.string().max(32) })
  .transform((money, context) => parseMoney(money.value, money.currency_code, context));

export const payoutMoneySchema = z
  .object({ currency: z.string(), value: z.string().max(32) })
  .transform((money, context) => parseMoney(money.value, money.currency, context));
