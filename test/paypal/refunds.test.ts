import { describe, expect, test } from 'vitest';

import { PayPalUnavailableError } from '@/functions/src/services/paypal/errors';
import { DAY_MS } from '@/shared/limits';
import { setUpStandIn } from '@/test/paypal/fixtures';
import { createTestCapture, createTestRefund, prepareRefundRequest } from '@/test/paypal/scenarios';

describe('refundCapture', () => {
  test('refunds part of a capture', async () => {
    const paypal = await setUpStandIn();
    const request = await prepareRefundRequest(paypal);
    expect(await paypal.client.refundCapture(request)).toMatchObject({ ...request, status: 'completed' });
    expect(await paypal.client.getCapture(request.captureId)).toMatchObject({ refundState: 'partial' });
  });

  test('PayPal keeps its fee after a full refund', async () => {
    const paypal = await setUpStandIn();
    await paypal.client.refundCapture({ ...(await prepareRefundRequest(paypal)), amount: 10_000 });
    expect(paypal.controls.getRecords().balances).toEqual({ USD: -548 });
  });

  test.each([
    { days: 44, amount: 4_000 },
    { days: 46, amount: 4_000 },
    { days: 46, amount: 10_000 },
    { days: 181, amount: 4_000 },
  ])('a repeat of $amount after $days days returns the first refund', async ({ days, amount }) => {
    const paypal = await setUpStandIn();
    const request = { ...(await prepareRefundRequest(paypal)), amount };
    const firstRefund = await paypal.client.refundCapture(request);
    paypal.advanceClock(days * DAY_MS);
    expect(await paypal.client.refundCapture(request)).toEqual(firstRefund);
    expect(paypal.controls.getRecords().refunds).toHaveLength(1);
  });

  test('is refused permanently after 180 days', async () => {
    const paypal = await setUpStandIn();
    const request = await prepareRefundRequest(paypal);
    paypal.advanceClock(180 * DAY_MS);
    expect(await paypal.client.refundCapture(request)).toMatchObject({ kind: 'permanent' });
  });

  test('succeeds on a retry after insufficient funds', async () => {
    const paypal = await setUpStandIn();
    const request = await prepareRefundRequest(paypal);
    paypal.controls.queueRefundOutcome('REFUND_FAILED_INSUFFICIENT_FUNDS');
    expect(await paypal.client.refundCapture(request)).toMatchObject({ kind: 'temporary' });
    expect(await paypal.client.refundCapture(request)).toMatchObject({ status: 'completed' });
  });

  test.each([
    ['open', { kind: 'temporary' }],
    ['won', { status: 'completed' }],
    ['lost', { kind: 'already_refunded' }],
  ] as const)('with a chargeback that is %s returns %o', async (status, expected) => {
    const paypal = await setUpStandIn();
    const request = await prepareRefundRequest(paypal);
    const disputeId = paypal.controls.openChargeback(request.captureId);
    if (status !== 'open') paypal.controls.resolveChargeback(disputeId, status);
    expect(await paypal.client.refundCapture(request)).toMatchObject(expected);
  });
});

describe('getRefund', () => {
  test.each([
    ['COMPLETED', 'completed'],
    ['FAILED', 'failed'],
  ] as const)('follows a pending refund to %s', async (paypalStatus, status) => {
    const paypal = await setUpStandIn();
    paypal.controls.queueRefundOutcome('PENDING');
    const refund = await createTestRefund(paypal);
    expect(refund.status).toBe('pending');
    paypal.controls.resolveRefund(refund.refundId, paypalStatus);
    expect(await paypal.client.getRefund(refund.refundId)).toEqual({ ...refund, status });
  });
});

describe('findRefund', () => {
  test('finds a refund whose response was lost', async () => {
    const paypal = await setUpStandIn();
    const request = await prepareRefundRequest(paypal);
    paypal.controls.injectFault('refundCapture', 'lost_response');
    await expect(paypal.client.refundCapture(request)).rejects.toThrow(PayPalUnavailableError);
    expect(await paypal.client.findRefund(request)).toMatchObject({ ...request, status: 'completed' });
  });

  test('ignores another refund of the same capture', async () => {
    const paypal = await setUpStandIn();
    const request = await prepareRefundRequest(paypal);
    await paypal.client.refundCapture({ ...request, requestId: 'refund-2' });
    expect(await paypal.client.findRefund(request)).toBeNull();
  });
});

describe('getDispute', () => {
  test.each(['open', 'won', 'lost'] as const)('reports a chargeback that is %s', async (status) => {
    const paypal = await setUpStandIn();
    const { captureId } = await createTestCapture(paypal);
    const disputeId = paypal.controls.openChargeback(captureId);
    if (status !== 'open') paypal.controls.resolveChargeback(disputeId, status);
    expect(await paypal.client.getDispute(disputeId)).toMatchObject({ status, captureId, amount: 10_000 });
  });
});
