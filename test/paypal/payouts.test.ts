import { describe, expect, test } from 'vitest';

import { DAY_MS } from '@/shared/limits';
import { setUpStandIn } from '@/test/paypal/fixtures';
import { createTestPayout, PAYOUT_REQUEST } from '@/test/paypal/scenarios';

describe('createPayout', () => {
  test('debits the amount and the fee', async () => {
    const paypal = await setUpStandIn();
    await createTestPayout(paypal);
    expect(paypal.controls.getRecords().balances).toEqual({ USD: -5_100 });
  });

  test('a repeat within 30 days returns the first batch', async () => {
    const paypal = await setUpStandIn();
    const batchId = await createTestPayout(paypal);
    paypal.advanceClock(29 * DAY_MS);
    expect(await createTestPayout(paypal)).toBe(batchId);
  });

  test('a repeat after 30 days sends the money again', async () => {
    const paypal = await setUpStandIn();
    await createTestPayout(paypal);
    paypal.advanceClock(30 * DAY_MS);
    await createTestPayout(paypal);
    expect(paypal.controls.getRecords().payouts).toHaveLength(2);
  });

  test('is refused permanently above 20,000 USD', async () => {
    const { client } = await setUpStandIn();
    const result = await client.createPayout({ ...PAYOUT_REQUEST, amount: 2_000_001 });
    expect(result).toMatchObject({ kind: 'permanent', issue: 'VALIDATION_ERROR' });
  });

  test('is refused temporarily for insufficient funds', async () => {
    const { client, controls } = await setUpStandIn();
    controls.queuePayoutOutcome('INSUFFICIENT_FUNDS');
    expect(await client.createPayout(PAYOUT_REQUEST)).toMatchObject({ kind: 'temporary' });
  });
});

describe('getPayout', () => {
  test('returns the payout id, amount and fee', async () => {
    const paypal = await setUpStandIn();
    expect(await paypal.client.getPayout(await createTestPayout(paypal))).toMatchObject({
      payoutId: 'payout-1',
      item: { amount: 5_000, currency: 'USD', fee: 100 },
    });
  });

  test.each([
    ['SUCCESS', 'completed'],
    ['PENDING', 'pending'],
    ['ONHOLD', 'pending'],
    ['UNCLAIMED', 'unclaimed'],
    ['FAILED', 'failed'],
    ['BLOCKED', 'failed'],
    ['RETURNED', 'returned'],
    ['REFUNDED', 'returned'],
  ] as const)('maps the item status %s to %s', async (itemStatus, status) => {
    const paypal = await setUpStandIn();
    const batchId = await createTestPayout(paypal, itemStatus);
    expect(await paypal.client.getPayout(batchId)).toMatchObject({ status });
  });

  test('an unclaimed payout is returned after 30 days', async () => {
    const paypal = await setUpStandIn();
    const batchId = await createTestPayout(paypal, 'UNCLAIMED');
    paypal.advanceClock(30 * DAY_MS);
    expect(await paypal.client.getPayout(batchId)).toMatchObject({ status: 'returned' });
  });
});
