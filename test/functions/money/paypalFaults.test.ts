import { describe, expect, vi } from 'vitest';

import { handleWebhook } from '@/functions/src/services/money/webhooks';
import type { PayPalClient } from '@/functions/src/services/paypal/types';
import {
  getOnlyItem,
  openChargeback,
  readBalance,
  readDealMoney,
  requireDocument,
  setUpDeal,
  TOTAL,
} from '@/test/functions/money/support';
import { test as emulatorTest } from '@/test/functions/support/fixtures';
import {
  assertMoneyInvariants,
  assertSettledBooks,
  deliverWebhooks,
} from '@/test/functions/support/moneyInvariants';
import type { TestBackend } from '@/test/functions/support/testBackend';
import { approvePayPalPayment, payByPayPal, withdrawBalance } from '@/test/scenarios/money';

const test = emulatorTest.extend({ database: 'memory' });

/** The call fails before taking effect; it takes effect and its reply is lost; the function crashes after the reply. */
const FAULTS = ['server_error', 'lost_response', 'crash'] as const;

function injectFault(server: TestBackend, operation: keyof PayPalClient, fault: (typeof FAULTS)[number]) {
  const firstRequest = operation === 'findRefund' ? 'getCapture' : operation;
  if (fault !== 'crash') return server.paypal.injectFault(firstRequest, fault);
  const callPayPal: (request: never) => Promise<unknown> = server.backend.paypal[operation];
  vi.spyOn(server.backend.paypal, operation).mockImplementationOnce(async (request: unknown) => {
    await callPayPal(request as never);
    throw new Error('Simulated crash');
  });
}

describe.for(FAULTS)('with the fault %s', (fault) => {
  test('in createOrder, a retry charges the buyer once', async ({ server }) => {
    const { buyer, dealId } = await setUpDeal(server, 'agreed');
    injectFault(server, 'createOrder', fault);
    await expect(payByPayPal(buyer, dealId)).rejects.toThrow(/paypalUnavailable|Simulated crash/);
    await server.runSweep();

    await payByPayPal(buyer, dealId);
    await assertSettledBooks(server);
    expect(server.paypal.getRecords().orders).toHaveLength(1);
    expect(await server.readCollection('payments')).toMatchObject([{ status: 'held' }]);
  });

  test.for(['getOrder', 'captureOrder'] as const)(
    'in %s, the sweep funds the deal once',
    async (operation, { server }) => {
      const { buyer, dealId } = await setUpDeal(server, 'agreed');
      injectFault(server, operation, fault);
      await Promise.allSettled([payByPayPal(buyer, dealId)]);
      expect(await readDealMoney(server, dealId)).toMatchObject({ state: 'agreed', status: 'pending' });

      await assertSettledBooks(server);
      expect(server.paypal.getRecords().captures).toHaveLength(1);
      expect(await readDealMoney(server, dealId)).toMatchObject({ state: 'funded', status: 'held' });
    },
  );

  test.for(['findRefund', 'refundCapture'] as const)(
    'in %s, the sweep refunds the buyer once',
    async (operation, { server }) => {
      const { buyer, dealId } = await setUpDeal(server, 'funded');
      injectFault(server, operation, fault);
      await buyer.runCommand('cancelDeal', { dealId, confirmsRefund: true });
      expect(await readBalance(server, buyer)).toMatchObject({ owedBack: TOTAL });
      await assertMoneyInvariants(server);

      await assertSettledBooks(server);
      expect(server.paypal.getRecords().refunds).toMatchObject([{ amount: TOTAL }]);
      expect(await readBalance(server, buyer)).toMatchObject({ owedBack: 0, releasable: 0 });
    },
  );

  test.for(['createPayout', 'getPayout'] as const)(
    'in %s, the sweep pays the traveler once',
    async (operation, { server }) => {
      const { traveler } = await setUpDeal(server, 'delivered');
      injectFault(server, operation, fault);
      const payoutId = await withdrawBalance(traveler, 'paypal');
      expect(await readBalance(server, traveler)).toMatchObject({ releasable: 0, withdrawing: TOTAL });
      await assertMoneyInvariants(server);

      await assertSettledBooks(server);
      expect(server.paypal.getRecords().payouts).toHaveLength(1);
      expect(await requireDocument(server, 'payouts', payoutId)).toMatchObject({ status: 'sent' });
    },
  );

  test('in getRefund, the sweep books the refund once', async ({ server }) => {
    const { buyer, dealId } = await setUpDeal(server, 'funded');
    server.paypal.queueRefundOutcome('PENDING');
    await buyer.runCommand('cancelDeal', { dealId, confirmsRefund: true });
    server.paypal.resolveRefund(getOnlyItem(server.paypal.getRecords().refunds).id, 'COMPLETED');
    injectFault(server, 'getRefund', fault);
    await expect(deliverWebhooks(server)).rejects.toThrow();

    await assertSettledBooks(server);
    expect(await server.readCollection('refunds')).toMatchObject([{ status: 'returned' }]);
  });

  test.for(['verifyWebhook', 'getDispute', 'getCapture'] as const)(
    'in %s, the repeated webhook books the chargeback once',
    async (operation, { server }) => {
      const { dealId } = await setUpDeal(server, 'funded');
      server.paypal.takeWebhooks();
      const disputeId = openChargeback(server);
      const webhook = getOnlyItem(server.paypal.takeWebhooks());
      injectFault(server, operation, fault);
      await expect(handleWebhook(server.backend, webhook)).rejects.toThrow();

      await handleWebhook(server.backend, webhook);
      server.paypal.resolveChargeback(disputeId, 'lost');
      await assertSettledBooks(server);
      expect(await readDealMoney(server, dealId)).toMatchObject({ state: 'refunded' });
    },
  );
});

test.for(['rate_limit', 'timeout', 'malformed_response'] as const)(
  'the sweep finishes a capture after the fault %s',
  async (fault, { server }) => {
    const { buyer, dealId } = await setUpDeal(server, 'agreed');
    server.paypal.injectFault('captureOrder', fault);
    await payByPayPal(buyer, dealId);
    await assertSettledBooks(server);
    expect(await readDealMoney(server, dealId)).toMatchObject({ state: 'funded' });
  },
);

test('an expired access token is renewed without a failure', async ({ server }) => {
  const { buyer, dealId } = await setUpDeal(server, 'agreed');
  const paymentId = await approvePayPalPayment(buyer, dealId);
  server.paypal.expireTokens();
  await buyer.runCommand('refreshPayment', { paymentId });
  expect(await readDealMoney(server, dealId)).toMatchObject({ state: 'funded' });
});

test('the sweep finishes a payment after a failed token request', async ({ server }) => {
  const { buyer, dealId } = await setUpDeal(server, 'agreed');
  const paymentId = await approvePayPalPayment(buyer, dealId);
  server.paypal.expireTokens();
  server.paypal.injectFault('createToken', 'server_error');
  await buyer.runCommand('refreshPayment', { paymentId });
  await assertSettledBooks(server);
  expect(await readDealMoney(server, dealId)).toMatchObject({ state: 'funded' });
});

test('a capture whose reply is lost is returned if the deal is cancelled before the sweep', async ({
  server,
}) => {
  const { buyer, traveler, dealId } = await setUpDeal(server, 'agreed');
  server.paypal.injectFault('captureOrder', 'lost_response');
  await payByPayPal(buyer, dealId);
  await traveler.runCommand('cancelDeal', { dealId });
  await assertSettledBooks(server);
  expect(await server.readCollection('refunds')).toMatchObject([{ cause: 'late', status: 'returned' }]);
});

test('a capture that failed is not retried if the deal is cancelled before the sweep', async ({ server }) => {
  const { buyer, traveler, dealId } = await setUpDeal(server, 'agreed');
  server.paypal.injectFault('captureOrder', 'server_error');
  await payByPayPal(buyer, dealId);
  await traveler.runCommand('cancelDeal', { dealId });
  await assertSettledBooks(server);
  expect(server.paypal.getRecords().captures).toEqual([]);
  expect(await readDealMoney(server, dealId)).toMatchObject({ status: 'failed' });
});
