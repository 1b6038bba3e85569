import { describe, expect, vi } from 'vitest';

import { handleBuyerReturn } from '@/functions/src/services/money/payments/buyerReturn';
import { DAY_MS, HOUR_MS } from '@/shared/limits';
import {
  getOnlyItem,
  PAYPAL_FEE,
  readBalance,
  readDealMoney,
  requireDocument,
  setUpDeal,
  TOTAL,
} from '@/test/functions/money/support';
import { expectRefusal, test as emulatorTest } from '@/test/functions/support/fixtures';
import { assertSettledBooks, deliverWebhooks } from '@/test/functions/support/moneyInvariants';
import { approvePayPalPayment, payByPayPal } from '@/test/scenarios/money';

const test = emulatorTest.extend({ database: 'memory' });

describe('starting a PayPal payment', () => {
  test('only the buyer pays', async ({ server }) => {
    const { traveler, moderator, dealId } = await setUpDeal(server, 'agreed');
    await expectRefusal(traveler.runCommand('startPayment', { dealId, method: 'paypal' }), 'wrongDealActor');
    await expectRefusal(moderator.runCommand('startPayment', { dealId, method: 'paypal' }), 'notFound');
  });

  test('a second tap leads to the same order', async ({ server }) => {
    const { buyer, dealId } = await setUpDeal(server, 'agreed');
    const first = await buyer.runCommand('startPayment', { dealId, method: 'paypal' });
    expect(await buyer.runCommand('startPayment', { dealId, method: 'paypal' })).toEqual(first);
    expect(server.paypal.getRecords().orders).toHaveLength(1);
  });

  test('an order that is about to expire is replaced', async ({ server }) => {
    const { buyer, dealId } = await setUpDeal(server, 'agreed');
    await buyer.runCommand('startPayment', { dealId, method: 'paypal' });
    server.advanceTime(2.5 * HOUR_MS);
    await buyer.runCommand('startPayment', { dealId, method: 'paypal' });
    expect(server.paypal.getRecords().orders).toHaveLength(2);
  });

  test('a fee that differs from the one shown is refused', async ({ server }) => {
    const { buyer, dealId } = await setUpDeal(server, 'agreed');
    await expectRefusal(
      buyer.runCommand('startPayment', { dealId, method: 'paypal', shownFee: 0 }),
      'feeChanged',
    );
  });

  test('a return URL outside the app is refused', async ({ server }) => {
    const { buyer, dealId } = await setUpDeal(server, 'agreed');
    const input = { dealId, method: 'paypal', returnUrl: 'https://other.example/' } as const;
    await expectRefusal(buyer.runCommand('startPayment', input), 'returnUrlNotAllowed');
  });

  test('a method that does not carry the currency is refused', async ({ server }) => {
    const { buyer, dealId } = await setUpDeal(server, 'agreed', { request: { currency: 'GBP' } });
    await expectRefusal(buyer.runCommand('startPayment', { dealId, method: 'crypto' }), 'methodUnavailable');
  });
});

describe('settling a PayPal payment', () => {
  test('a completed capture holds the total, and the buyer pays the fee on top', async ({ server }) => {
    const { buyer, traveler, dealId } = await setUpDeal(server, 'funded');
    expect(await readDealMoney(server, dealId)).toMatchObject({
      state: 'funded',
      status: 'held',
      amount: TOTAL,
      fee: PAYPAL_FEE,
    });
    expect(server.paypal.getRecords()).toMatchObject({
      captures: [{ amount: TOTAL + PAYPAL_FEE }],
      balances: { EUR: TOTAL },
    });
    expect(await readBalance(server, buyer)).toMatchObject({ held: TOTAL, releasable: 0 });
    expect(await readBalance(server, traveler)).toMatchObject({ held: TOTAL, releasable: 0 });
    await assertSettledBooks(server);
  });

  test('a refusal keeps the deal agreed, with the message from PayPal', async ({ server }) => {
    const { buyer, dealId } = await setUpDeal(server, 'agreed');
    await payByPayPal(buyer, dealId, 'refused');
    expect(await readDealMoney(server, dealId)).toMatchObject({
      state: 'agreed',
      status: 'failed',
      message: expect.stringMatching(/instrument/i),
    });
  });

  test('a retry after a refusal is a new Payment that funds the deal', async ({ server }) => {
    const { buyer, dealId } = await setUpDeal(server, 'agreed');
    const refusedId = await payByPayPal(buyer, dealId, 'refused');
    expect(await payByPayPal(buyer, dealId)).not.toBe(refusedId);
    expect(await readDealMoney(server, dealId)).toMatchObject({ state: 'funded', message: null });
    await assertSettledBooks(server);
  });

  test('a pending capture funds nothing and blocks a second attempt', async ({ server }) => {
    const { buyer, dealId } = await setUpDeal(server, 'agreed');
    await payByPayPal(buyer, dealId, 'pending');
    expect(await readDealMoney(server, dealId)).toMatchObject({ state: 'agreed', status: 'pending' });
    await expectRefusal(buyer.runCommand('startPayment', { dealId, method: 'bank' }), 'paymentUnderWay');
  });

  test.for([
    ['COMPLETED', { state: 'funded', status: 'held' }],
    ['DECLINED', { state: 'agreed', status: 'failed' }],
  ] as const)(
    'a capture that is %s after five days pending is settled by the sweep',
    async ([status, expected], { server }) => {
      const { buyer, dealId } = await setUpDeal(server, 'agreed');
      await payByPayPal(buyer, dealId, 'pending');
      server.advanceTime(4 * DAY_MS);
      await server.runSweep();
      server.advanceTime(DAY_MS);
      server.paypal.resolveCapture(getOnlyItem(server.paypal.getRecords().captures).id, status);
      await assertSettledBooks(server);
      expect(await readDealMoney(server, dealId)).toMatchObject(expected);
    },
  );

  test('the sweep settles a buyer who approves and closes the app', async ({ server }) => {
    const { buyer, dealId } = await setUpDeal(server, 'agreed');
    await approvePayPalPayment(buyer, dealId);
    await assertSettledBooks(server);
    expect(await readDealMoney(server, dealId)).toMatchObject({ state: 'funded' });
  });

  test('an order that is never approved fails when it expires', async ({ server }) => {
    const { buyer, dealId } = await setUpDeal(server, 'agreed');
    await buyer.runCommand('startPayment', { dealId, method: 'paypal' });
    server.advanceTime(4 * HOUR_MS);
    await server.runSweep();
    expect(await readDealMoney(server, dealId)).toMatchObject({
      state: 'agreed',
      status: 'failed',
      nextCheckAt: null,
    });
  });

  test('an approved order of a cancelled deal is never captured', async ({ server }) => {
    const { buyer, traveler, dealId } = await setUpDeal(server, 'agreed');
    await approvePayPalPayment(buyer, dealId);
    await traveler.runCommand('cancelDeal', { dealId });
    await deliverWebhooks(server);
    await assertSettledBooks(server);
    expect(server.paypal.getRecords().captures).toEqual([]);
  });

  test('an approved order is never captured after a switch to another method', async ({ server }) => {
    const { buyer, dealId } = await setUpDeal(server, 'agreed');
    await approvePayPalPayment(buyer, dealId);
    await buyer.runCommand('startPayment', { dealId, method: 'bank' });
    await deliverWebhooks(server);
    expect(server.paypal.getRecords().captures).toEqual([]);
  });

  test('a capture that completes after the deal ended is returned with its fee', async ({ server }) => {
    const { buyer, traveler, dealId } = await setUpDeal(server, 'agreed');
    await payByPayPal(buyer, dealId, 'pending');
    await traveler.runCommand('cancelDeal', { dealId });
    server.paypal.resolveCapture(getOnlyItem(server.paypal.getRecords().captures).id, 'COMPLETED');
    await assertSettledBooks(server);
    expect(await server.readCollection('refunds')).toMatchObject([
      { cause: 'late', status: 'returned', amount: TOTAL + PAYPAL_FEE },
    ]);
  });

  test('a capture of the wrong amount funds nothing and is returned', async ({ server }) => {
    const { buyer, dealId } = await setUpDeal(server, 'agreed');
    const { createOrder } = server.backend.paypal;
    vi.spyOn(server.backend.paypal, 'createOrder').mockImplementation((request) =>
      createOrder({ ...request, amount: 500 }),
    );
    await payByPayPal(buyer, dealId);
    expect(await readDealMoney(server, dealId)).toMatchObject({ state: 'agreed', status: 'failed' });
    expect(server.paypal.getRecords().refunds).toMatchObject([{ amount: 500 }]);
    await assertSettledBooks(server);
  });

  test('a capture in the wrong currency funds nothing and is returned', async ({ server }) => {
    const { buyer, dealId } = await setUpDeal(server, 'agreed');
    const { createOrder } = server.backend.paypal;
    vi.spyOn(server.backend.paypal, 'createOrder').mockImplementation((request) =>
      createOrder({ ...request, currency: 'MXN' }),
    );
    await payByPayPal(buyer, dealId);
    expect(await readDealMoney(server, dealId)).toMatchObject({ state: 'agreed', status: 'failed' });
    expect(server.paypal.getRecords().refunds).toMatchObject([
      { currency: 'MXN', amount: TOTAL + PAYPAL_FEE },
    ]);
    await assertSettledBooks(server);
  });

  emulatorTest(
    'a payment that races a cancellation leaves the deal total with the buyer',
    async ({ server }) => {
      const { buyer, traveler, dealId } = await setUpDeal(server, 'agreed');
      const paymentId = await approvePayPalPayment(buyer, dealId);
      await Promise.all([
        buyer.runCommand('refreshPayment', { paymentId }),
        traveler.runCommand('cancelDeal', { dealId, confirmsRefund: true }),
      ]);
      await assertSettledBooks(server);
      expect(server.paypal.getRecords().balances.EUR ?? 0).toBeLessThanOrEqual(0);
    },
  );
});

describe('the return from PayPal', () => {
  test('settles the order and leads to the URL that the app gave', async ({ server }) => {
    const { buyer, dealId } = await setUpDeal(server, 'agreed');
    const returnUrl = `valisa://deals/${dealId}/checkout`;
    await buyer.runCommand('startPayment', { dealId, method: 'paypal', returnUrl });
    const orderId = getOnlyItem(server.paypal.getRecords().orders).id;
    server.paypal.approveOrder(orderId);
    expect(await handleBuyerReturn(server.backend, { orderId, isCancelled: false })).toBe(returnUrl);
    expect(await readDealMoney(server, dealId)).toMatchObject({ state: 'funded' });
  });

  test.for([
    [false, 'pending'],
    [true, 'failed'],
  ] as const)(
    'without an approval and with isCancelled %s leaves the Payment %s',
    async ([isCancelled, status], { server }) => {
      const { buyer, dealId } = await setUpDeal(server, 'agreed');
      const { paymentId } = await buyer.runCommand('startPayment', { dealId, method: 'paypal' });
      await handleBuyerReturn(server.backend, {
        orderId: getOnlyItem(server.paypal.getRecords().orders).id,
        isCancelled,
      });
      expect(await requireDocument(server, 'payments', paymentId)).toMatchObject({ status });
    },
  );

  test('leads nowhere for an unknown order', async ({ server }) => {
    expect(await handleBuyerReturn(server.backend, { orderId: 'UNKNOWN', isCancelled: false })).toBeNull();
  });
});
