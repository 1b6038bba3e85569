import { expect } from 'vitest';

import { DAY_MS } from '@/shared/limits';
import { EMPTY_BALANCE } from '@/shared/money/documents';
import {
  getOnlyItem,
  PAYPAL_FEE,
  readBalance,
  readDealMoney,
  setUpDeal,
  TOTAL,
} from '@/test/functions/money/support';
import { test as emulatorTest } from '@/test/functions/support/fixtures';
import { assertSettledBooks, deliverWebhooks } from '@/test/functions/support/moneyInvariants';
import type { TestBackend } from '@/test/functions/support/testBackend';
import { payByTransfer } from '@/test/scenarios/money';

const test = emulatorTest.extend({ database: 'memory' });

/** Refunds as the operator would on PayPal's own site. */
async function refundExternally(server: TestBackend, amount: number) {
  const captureId = getOnlyItem(server.paypal.getRecords().captures).id;
  await server.backend.paypal.refundCapture({ captureId, requestId: 'dashboard', amount, currency: 'EUR' });
}

test('cancelling returns the deal total through PayPal, but not the fee', async ({ server }) => {
  const { buyer, dealId } = await setUpDeal(server, 'funded');
  await buyer.runCommand('cancelDeal', { dealId, confirmsRefund: true });
  expect(await readDealMoney(server, dealId)).toMatchObject({ state: 'cancelled', status: 'refunded' });
  expect(server.paypal.getRecords().refunds).toMatchObject([{ amount: TOTAL, status: 'COMPLETED' }]);
  expect(await readBalance(server, buyer)).toEqual(EMPTY_BALANCE);
  await assertSettledBooks(server);
});

test('a pending refund stays owed', async ({ server }) => {
  const { buyer, dealId } = await setUpDeal(server, 'funded');
  server.paypal.queueRefundOutcome('PENDING');
  await buyer.runCommand('cancelDeal', { dealId, confirmsRefund: true });
  await assertSettledBooks(server);
  expect(await readBalance(server, buyer)).toMatchObject({ owedBack: TOTAL, releasable: 0 });
});

test('a refund that PayPal refuses for now is sent by the sweep', async ({ server }) => {
  const { buyer, dealId } = await setUpDeal(server, 'funded');
  server.paypal.queueRefundOutcome('REFUND_FAILED_INSUFFICIENT_FUNDS');
  await buyer.runCommand('cancelDeal', { dealId, confirmsRefund: true });
  expect(await readBalance(server, buyer)).toMatchObject({ owedBack: TOTAL, releasable: 0 });
  await assertSettledBooks(server);
  expect(await server.readCollection('refunds')).toMatchObject([{ status: 'returned' }]);
});

test.for(['REFUND_NOT_ALLOWED', 'FAILED'] as const)(
  'a refund that ends as %s becomes releasable',
  async (outcome, { server }) => {
    const { buyer, dealId } = await setUpDeal(server, 'funded');
    server.paypal.queueRefundOutcome(outcome);
    await buyer.runCommand('cancelDeal', { dealId, confirmsRefund: true });
    await assertSettledBooks(server);
    expect(await readBalance(server, buyer)).toMatchObject({ owedBack: 0, releasable: TOTAL });
  },
);

test('a refund whose reply was lost is not repeated after PayPal has forgotten its key', async ({
  server,
}) => {
  const { buyer, dealId } = await setUpDeal(server, 'funded');
  server.paypal.injectFault('refundCapture', 'lost_response');
  await buyer.runCommand('cancelDeal', { dealId, confirmsRefund: true });
  server.advanceTime(50 * DAY_MS);
  await assertSettledBooks(server);
  expect(server.paypal.getRecords().refunds).toHaveLength(1);
  expect(await readBalance(server, buyer)).toEqual(EMPTY_BALANCE);
});

test('a full refund made outside Valisa ends the deal as refunded', async ({ server }) => {
  const { dealId } = await setUpDeal(server, 'purchased');
  await refundExternally(server, TOTAL + PAYPAL_FEE);
  await deliverWebhooks(server);
  expect(await readDealMoney(server, dealId)).toMatchObject({ state: 'refunded', status: 'refunded' });
  await assertSettledBooks(server);
});

test('a buyer who was refunded outside Valisa is not credited on cancelling', async ({ server }) => {
  const { buyer, dealId } = await setUpDeal(server, 'funded');
  await refundExternally(server, TOTAL + PAYPAL_FEE);
  await buyer.runCommand('cancelDeal', { dealId, confirmsRefund: true });
  await assertSettledBooks(server);
  expect(await readBalance(server, buyer)).toEqual(EMPTY_BALANCE);
});

test('a buyer who was partly refunded outside Valisa gets only the remainder', async ({ server }) => {
  const { buyer, dealId } = await setUpDeal(server, 'funded');
  await refundExternally(server, 5000);
  await buyer.runCommand('cancelDeal', { dealId, confirmsRefund: true });
  await assertSettledBooks(server);
  expect(server.paypal.getRecords().refunds).toMatchObject([{ amount: 5000 }, { amount: TOTAL - 5000 }]);
});

test.for(['bank', 'crypto'] as const)(
  'the refund of a %s payment becomes releasable',
  async (method, { server }) => {
    const { buyer, moderator, dealId } = await setUpDeal(server, 'agreed');
    await payByTransfer(buyer, moderator, { dealId, method, amount: TOTAL });
    await buyer.runCommand('cancelDeal', { dealId, confirmsRefund: true });
    expect(await readDealMoney(server, dealId)).toMatchObject({ state: 'cancelled', status: 'refunded' });
    expect(await readBalance(server, buyer)).toMatchObject({ held: 0, releasable: TOTAL });
    await assertSettledBooks(server);
  },
);
