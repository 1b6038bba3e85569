import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { computePaymentFee, quotePayout } from './fees';
import { operatorSettingsSchema } from './operatorSettings';

const settings = operatorSettingsSchema.parse({
  fees: {
    paypal: { payment: { basisPoints: 499, fixed: { USD: 49 } }, payout: { basisPoints: 200 } },
    crypto: { payout: { fixed: { USD: 100 } } },
  },
});

describe('computePaymentFee', () => {
  test('grosses up: 1,319.00 needs a fee of 69.80', () => {
    expect(computePaymentFee(settings, 'paypal', { amount: 131_900, currency: 'USD' })).toBe(6980);
  });

  test('is zero for a method without a fee', () => {
    expect(computePaymentFee(settings, 'bank', { amount: 131_900, currency: 'USD' })).toBe(0);
  });

  test('is a whole amount where PayPal takes no decimals', () => {
    expect(computePaymentFee(settings, 'paypal', { amount: 99_000, currency: 'TWD' })).toBe(5200);
  });

  test('is the smallest fee that leaves the total after the processor takes its share', async () => {
    const property = fc.property(fc.integer({ min: 1, max: 100_000_000 }), (amount) => {
      const isFeeSufficient = (fee: number) => BigInt(amount + fee) * 9501n >= BigInt(amount + 49) * 10_000n;
      const fee = computePaymentFee(settings, 'paypal', { amount, currency: 'USD' });
      return isFeeSufficient(fee) && !isFeeSufficient(fee - 1);
    });
    await fc.assert(property, { seed: 1 });
  });
});

describe('quotePayout', () => {
  test('takes the fee out of the withdrawal', () => {
    expect(quotePayout(settings, 'paypal', { amount: 10_200, currency: 'USD' })).toEqual({
      amount: 10_000,
      fee: 200,
    });
  });

  test('leaves out a fraction that PayPal cannot send', () => {
    expect(quotePayout(settings, 'paypal', { amount: 10_250, currency: 'HUF' })).toEqual({
      amount: 10_000,
      fee: 200,
    });
  });

  test('stays within the limit of one PayPal payout', () => {
    expect(quotePayout(settings, 'paypal', { amount: 5_000_000, currency: 'USD' })).toEqual({
      amount: 1_960_784,
      fee: 39_216,
    });
  });

  test('is null when the fee would take everything', () => {
    expect(quotePayout(settings, 'crypto', { amount: 100, currency: 'USD' })).toBeNull();
  });
});
