import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { PAYPAL_CURRENCIES } from '@/data/paypalCurrencies';
import { moneyObjectSchema, serializeMoney } from '@/functions/src/services/paypal/money';

test.each([
  [1250, 'USD', '12.50'],
  [10_000, 'EUR', '100.00'],
  [1500, 'JPY', '1500'],
  [99_000, 'HUF', '990'],
  [99_050, 'TWD', '990.50'],
])('%i minor units of %s serialize as %s', (amount, currency, value) => {
  expect(serializeMoney({ amount, currency })).toEqual({ currency_code: currency, value });
});

test('parsing inverts serializing in every PayPal currency', async () => {
  const amounts = fc.record({ amount: fc.nat(), currency: fc.constantFrom(...PAYPAL_CURRENCIES) });
  await fc.assert(
    fc.property(amounts, (money) => {
      expect(moneyObjectSchema.parse(serializeMoney(money))).toEqual(money);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  ['1.50', 'JPY'],
  ['12.345', 'USD'],
  ['1e3', 'USD'],
  ['', 'USD'],
  ['99999999999999999999', 'USD'],
  ['1.00', 'ZZZ'],
])('"%s" %s fails parsing', (value, currency) => {
  expect(moneyObjectSchema.safeParse({ currency_code: currency, value }).success).toBe(false);
});
