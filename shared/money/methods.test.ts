import { describe, expect, test } from 'vitest';

import {
  findMethodRestriction,
  findUnpayableTermsMessage,
  formatMethodList,
  listOfferedMethods,
  listUsableMethods,
} from './methods';
import { operatorSettingsSchema } from './operatorSettings';

const BANK_ACCOUNT = {
  id: 'main',
  method: 'bank',
  currency: 'EUR',
  bankName: 'Bank',
  holder: 'Valisa',
  accountNumber: 'DE89370400440532013000',
};
const settings = operatorSettingsSchema.parse({ accounts: [BANK_ACCOUNT] });

describe('operatorSettingsSchema', () => {
  test.for([
    ['a wrong check digit', { accounts: [{ ...BANK_ACCOUNT, accountNumber: 'DE88370400440532013000' }] }],
    ['a repeated account id', { accounts: [BANK_ACCOUNT, BANK_ACCOUNT] }],
    ['the account id of PayPal', { accounts: [{ ...BANK_ACCOUNT, id: 'paypal' }] }],
    ['the account id of external money', { accounts: [{ ...BANK_ACCOUNT, id: 'external' }] }],
    ['a currency that PayPal lacks', { paypalCurrencies: ['IDR'] }],
    ['a negative fee', { fees: { bank: { payment: { basisPoints: -1 } } } }],
    ['a misspelled key', { fees: { paypal: { payments: {} } } }],
  ] as const)('rejects %s', ([, input]) => {
    expect(operatorSettingsSchema.safeParse(input).success).toBe(false);
  });
});

test('a method that is not set up is not offered', () => {
  expect(listOfferedMethods(settings)).toEqual(['paypal', 'bank']);
  expect(listOfferedMethods({ ...settings, paypalCurrencies: [] })).toEqual(['bank']);
});

test('a method carries only the currencies of its accounts', () => {
  expect(listUsableMethods(settings, 'USD')).toEqual(['paypal']);
  expect(findMethodRestriction(settings, 'bank', 'USD')).toBe('Bank transfer is not available in USD.');
});

test.for(['TWD', 'HUF'])('PayPal carries 990 %s but not 990.50', (currency) => {
  expect(findMethodRestriction(settings, 'paypal', currency, 99_000)).toBeNull();
  expect(findMethodRestriction(settings, 'paypal', currency, 99_050)).toMatch(/whole amounts/);
});

test('terms that no method carries get a message that names the cause', () => {
  expect(findUnpayableTermsMessage(settings, 'EUR', 99_050)).toBeNull();
  expect(findUnpayableTermsMessage(settings, 'TWD', 99_050)).toMatch(/Round the total/);
  expect(findUnpayableTermsMessage(settings, 'IDR', 99_000)).toMatch(/No payment method carries IDR/);
});

test('formatMethodList joins the last method with "or"', () => {
  expect(formatMethodList(['paypal', 'bank', 'crypto'])).toBe('PayPal, bank transfer or crypto');
});
