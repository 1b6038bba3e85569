import { expect, test } from 'vitest';

import { operatorSettingsSchema } from './operatorSettings';
import { planWithdrawal } from './withdrawal';

const BANK_ACCOUNT = {
  id: 'bank-eur',
  method: 'bank',
  currency: 'EUR',
  bankName: 'Example Bank',
  holder: 'Example Ltd',
  accountNumber: 'DE89 3704 0044 0532 0130 00',
};

/** Plans a bank withdrawal whose fee is 1.00. PayPal, where it is offered, has no fee. */
function planBankWithdrawal(
  request: { amount: number; releasable: number; currency?: string },
  paypalCurrencies: string[] = [],
) {
  const settings = operatorSettingsSchema.parse({
    paypalCurrencies,
    accounts: [BANK_ACCOUNT],
    fees: { bank: { payout: { fixed: { EUR: 100 } } } },
  });
  const payoutMethod = {
    id: 'member',
    method: 'bank',
    accountId: null,
    maskedRef: '0154',
    usableAt: null,
  } as const;
  return planWithdrawal(settings, { currency: 'EUR', ...request, payoutMethod, now: 0 });
}

test('a whole balance that is below the fee of every method is paid out without a fee', () => {
  expect(planBankWithdrawal({ amount: 30, releasable: 30 })).toMatchObject({
    payout: { amount: 30, fee: 0 },
  });
});

test('a part of a balance gets no fee waiver', () => {
  expect(planBankWithdrawal({ amount: 30, releasable: 5000 })).toMatchObject({
    refusal: { code: 'payoutBelowFee' },
  });
});

test('a balance that another method can pay out gets no fee waiver', () => {
  expect(planBankWithdrawal({ amount: 30, releasable: 30 }, ['EUR'])).toMatchObject({
    refusal: { code: 'payoutBelowFee' },
  });
});

test('a currency that the payout method does not carry is refused', () => {
  expect(planBankWithdrawal({ amount: 5000, releasable: 5000, currency: 'USD' })).toMatchObject({
    refusal: { code: 'payoutCurrencyUnavailable' },
  });
});
