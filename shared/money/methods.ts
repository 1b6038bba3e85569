import { PAYPAL_WHOLE_UNIT_CURRENCIES } from '../../data/paypalCurrencies';
import { getMinorUnitDigits } from './currency';
import { PAYMENT_METHODS, type PaymentMethod, type PayoutMethod } from './documents';
import { type OperatorSettings, PAYPAL_ACCOUNT_ID, type ReceivingAccount } from './operatorSettings';

export const METHOD_LABELS: Record<PaymentMethod, string> = {
  paypal: 'PayPal',
  bank: 'Bank transfer',
  crypto: 'Crypto',
};

/** One of the operator's accounts, PayPal included. */
export interface OperatorAccount {
  id: string;
  method: PaymentMethod;
  name: string;
  currencies: string[];
}

function getAccountName(account: ReceivingAccount): string {
  return account.method === 'bank' ? account.bankName : `${account.asset} on ${account.network}`;
}

export function listAccounts({ paypalCurrencies, accounts }: OperatorSettings): OperatorAccount[] {
  const paypalAccount: OperatorAccount = {
    id: PAYPAL_ACCOUNT_ID,
    method: 'paypal',
    name: METHOD_LABELS.paypal,
    currencies: paypalCurrencies,
  };
  const otherAccounts = accounts.map((account) => ({
    id: account.id,
    method: account.method,
    name: getAccountName(account),
    currencies: [account.currency],
  }));
  return paypalCurrencies.length > 0 ? [paypalAccount, ...otherAccounts] : otherAccounts;
}

/** Returns undefined for an account that the operator has removed. */
export function findAccountName(settings: OperatorSettings, accountId: string | null): string | undefined {
  return listAccounts(settings).find(({ id }) => id === accountId)?.name;
}

export function listCurrencyAccounts(settings: OperatorSettings, currency: string): OperatorAccount[] {
  return listAccounts(settings).filter(({ currencies }) => currencies.includes(currency));
}

/** Returns the first account that carries `currency` by `method`. A non-null `accountId` must match too. */
export function findAccount(
  settings: OperatorSettings,
  { method, accountId }: Pick<PayoutMethod, 'method' | 'accountId'>,
  currency: string,
): OperatorAccount | undefined {
  return listCurrencyAccounts(settings, currency).find(
    (account) => account.method === method && (accountId === null || account.id === accountId),
  );
}

/** Returns the methods that the operator has set up, in any currency. */
export function listOfferedMethods(settings: OperatorSettings): PaymentMethod[] {
  const accounts = listAccounts(settings);
  return PAYMENT_METHODS.filter((method) => accounts.some((account) => account.method === method));
}

/** Returns the smallest amount that `method` moves, in minor units of `currency`. */
export function getAmountIncrement(method: PaymentMethod, currency: string): number {
  const requiresWholeUnits = method === 'paypal' && PAYPAL_WHOLE_UNIT_CURRENCIES.has(currency);
  return requiresWholeUnits ? 10 ** getMinorUnitDigits(currency) : 1;
}

/** Returns why `method` cannot carry `amount` of `currency`, in or out, or null when it can. */
export function findMethodRestriction(
  settings: OperatorSettings,
  method: PaymentMethod,
  currency: string,
  amount = 0,
): string | null {
  if (!findAccount(settings, { method, accountId: null }, currency)) {
    return `${METHOD_LABELS[method]} is not available in ${currency}.`;
  }
  if (amount % getAmountIncrement(method, currency) !== 0) {
    return `${METHOD_LABELS[method]} takes only whole amounts in ${currency}.`;
  }
  return null;
}

export function listUsableMethods(settings: OperatorSettings, currency: string, amount = 0): PaymentMethod[] {
  return PAYMENT_METHODS.filter((method) => !findMethodRestriction(settings, method, currency, amount));
}

/** Returns why no method can pay `total` in and out, or null when one can. */
export function findUnpayableTermsMessage(
  settings: OperatorSettings,
  currency: string,
  total: number,
): string | null {
  if (listUsableMethods(settings, currency, total).length > 0) return null;
  return listUsableMethods(settings, currency).length > 0
    ? `Only PayPal carries ${currency}, and it takes only whole amounts. Round the total.`
    : `No payment method carries ${currency}. The listing needs another currency.`;
}

/** Joins methods for use inside a sentence: "PayPal, bank transfer or crypto". */
export function formatMethodList(methods: PaymentMethod[]): string {
  const labels = methods.map((method) =>
    method === 'paypal' ? METHOD_LABELS.paypal : METHOD_LABELS[method].toLowerCase(),
  );
  return labels.join(', ').replace(/, (?=[^,]*$)/, ' or ');
}
