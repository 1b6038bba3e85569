import { describe, expect, test } from 'vitest';

import { HOUR_MS } from '@/shared/limits';
import { setUpStandIn } from '@/test/paypal/fixtures';
import {
  createApprovedOrder,
  createTestCapture,
  createTestOrder,
  ORDER_REQUEST,
} from '@/test/paypal/scenarios';

describe('createOrder', () => {
  test('creates an order that awaits approval and carries the payment id', async () => {
    const paypal = await setUpStandIn();
    const { orderId } = await createTestOrder(paypal);
    expect(await paypal.client.getOrder(orderId)).toEqual({
      orderId,
      status: 'awaiting_approval',
      paymentId: 'payment-1',
      amount: 10_000,
      currency: 'USD',
      capture: null,
      refunds: [],
    });
  });

  test.each([
    { hours: 1, orderCount: 1 },
    { hours: 6, orderCount: 2 },
  ])('a repeat after $hours h leaves $orderCount order(s)', async ({ hours, orderCount }) => {
    const paypal = await setUpStandIn();
    await createTestOrder(paypal);
    paypal.advanceClock(hours * HOUR_MS);
    await createTestOrder(paypal);
    expect(paypal.controls.getRecords().orders).toHaveLength(orderCount);
  });

  test('a repeat after approval returns the order with the return URL as its link', async () => {
    const paypal = await setUpStandIn();
    const orderId = await createApprovedOrder(paypal);
    expect(await createTestOrder(paypal)).toMatchObject({
      orderId,
      approvalUrl: `${ORDER_REQUEST.returnUrl}&token=${orderId}`,
    });
  });

  test.each([
    { amount: 99_050, currency: 'TWD', issue: 'DECIMAL_PRECISION' },
    { amount: 10_000, currency: 'IDR', issue: 'INVALID_CURRENCY_CODE' },
    { amount: -100, currency: 'USD', issue: 'CANNOT_BE_ZERO_OR_NEGATIVE' },
  ])('$amount $currency is refused with $issue', async ({ amount, currency, issue }) => {
    const { client } = await setUpStandIn();
    const result = await client.createOrder({ ...ORDER_REQUEST, amount, currency });
    expect(result).toMatchObject({ status: 'refused', kind: 'permanent', issue });
  });

  test('truncates a long description without splitting a surrogate pair', async () => {
    const paypal = await setUpStandIn();
    await createTestOrder(paypal, { description: '🍵'.repeat(200) });
    expect(paypal.controls.getRecords().orders[0]?.description).toBe('🍵'.repeat(127));
  });
});

describe('captureOrder', () => {
  test('returns a completed capture with its fee', async () => {
    expect(await createTestCapture(await setUpStandIn())).toMatchObject({
      status: 'completed',
      paymentId: 'payment-1',
      amount: 10_000,
      currency: 'USD',
      fee: 548,
    });
  });

  test.each(['pending', 'declined'] as const)('reports a %s capture despite HTTP 201', async (status) => {
    expect(await createTestCapture(await setUpStandIn(), status)).toMatchObject({ status, fee: null });
  });

  test("returns PayPal's message for a declined instrument", async () => {
    const paypal = await setUpStandIn();
    const result = await paypal.client.captureOrder(await createApprovedOrder(paypal, 'refused'));
    expect(result).toMatchObject({ kind: 'permanent', issue: 'INSTRUMENT_DECLINED' });
    expect(result).toHaveProperty('message', expect.stringContaining('declined by the processor or bank'));
  });

  test('refuses an unapproved order temporarily', async () => {
    const paypal = await setUpStandIn();
    const { orderId } = await createTestOrder(paypal);
    expect(await paypal.client.captureOrder(orderId)).toMatchObject({ kind: 'temporary' });
  });

  test('refuses an expired order permanently', async () => {
    const paypal = await setUpStandIn();
    const orderId = await createApprovedOrder(paypal);
    paypal.advanceClock(3 * HOUR_MS);
    expect(await paypal.client.captureOrder(orderId)).toMatchObject({ kind: 'permanent' });
  });

  test.each([0, 7])('a repeat after %i h returns the first capture', async (hours) => {
    const paypal = await setUpStandIn();
    const orderId = await createApprovedOrder(paypal);
    const firstCapture = await paypal.client.captureOrder(orderId);
    paypal.advanceClock(hours * HOUR_MS);
    expect(await paypal.client.captureOrder(orderId)).toEqual(firstCapture);
    expect(paypal.controls.getRecords().balances).toEqual({ USD: 9_452 });
  });
});

describe('getCapture', () => {
  test.each([
    ['COMPLETED', { status: 'completed', fee: 548 }],
    ['DECLINED', { status: 'declined', fee: null }],
  ] as const)('follows a pending capture to %s', async (status, expected) => {
    const paypal = await setUpStandIn();
    const { captureId, orderId } = await createTestCapture(paypal, 'pending');
    paypal.controls.resolveCapture(captureId, status);
    expect(await paypal.client.getCapture(captureId)).toMatchObject({ ...expected, orderId });
  });
});
