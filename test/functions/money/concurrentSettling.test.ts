import { expect, vi } from 'vitest';

import { handleBuyerReturn } from '@/functions/src/services/money/payments/buyerReturn';
import { handleWebhook } from '@/functions/src/services/money/webhooks';
import { MINUTE_MS } from '@/shared/limits';
import { getOnlyItem, readDealMoney, setUpDeal } from '@/test/functions/money/support';
import { test } from '@/test/functions/support/fixtures';
import { assertSettledBooks } from '@/test/functions/support/moneyInvariants';
import type { TestBackend } from '@/test/functions/support/testBackend';
import { approvePayPalPayment, withdrawBalance } from '@/test/scenarios/money';

/** Starts all `tasks` at once, and returns how often Firestore reran a transaction because it collided. */
async function countTransactionRetries(
  { backend: { firestore } }: TestBackend,
  tasks: (() => Promise<unknown>)[],
) {
  const runTransaction = firestore.runTransaction.bind(firestore);
  let attemptCount = 0;
  using spy = vi.spyOn(firestore, 'runTransaction').mockImplementation((work) =>
    runTransaction((transaction) => {
      attemptCount += 1;
      return work(transaction);
    }),
  );
  await Promise.all(tasks.map((runTask) => runTask()));
  return attemptCount - spy.mock.calls.length;
}

/** Returns three deliveries of the only queued webhook. */
function repeatWebhook(server: TestBackend) {
  const webhook = getOnlyItem(server.paypal.takeWebhooks());
  return Array.from({ length: 3 }, () => () => handleWebhook(server.backend, webhook));
}

test('the buyer’s return and three webhooks at once capture once, without a collision', async ({
  server,
}) => {
  const { buyer, dealId } = await setUpDeal(server, 'agreed');
  await approvePayPalPayment(buyer, dealId);
  const orderId = getOnlyItem(server.paypal.getRecords().orders).id;
  const returnToApp = () => handleBuyerReturn(server.backend, { orderId, isCancelled: false });

  expect(await countTransactionRetries(server, [returnToApp, ...repeatWebhook(server)])).toBe(0);
  expect(await readDealMoney(server, dealId)).toMatchObject({ state: 'funded' });
  expect(server.paypal.getRecords().captures).toHaveLength(1);
  await assertSettledBooks(server);
});

test('three webhooks at once book a refund without a collision', async ({ server }) => {
  const { buyer, dealId } = await setUpDeal(server, 'funded');
  server.paypal.takeWebhooks();
  server.paypal.injectFault('refundCapture', 'lost_response');
  await buyer.runCommand('cancelDeal', { dealId, confirmsRefund: true });

  expect(await countTransactionRetries(server, repeatWebhook(server))).toBe(0);
  expect(await server.readCollection('refunds')).toMatchObject([{ status: 'returned' }]);
});

test('three webhooks at once book a payout without a collision', async ({ server }) => {
  const { traveler } = await setUpDeal(server, 'delivered');
  server.paypal.queuePayoutOutcome('PENDING');
  await withdrawBalance(traveler, 'paypal');
  server.paypal.takeWebhooks();
  server.paypal.setPayoutStatus(getOnlyItem(server.paypal.getRecords().payouts).id, 'SUCCESS');

  expect(await countTransactionRetries(server, repeatWebhook(server))).toBe(0);
  expect(await server.readCollection('payouts')).toMatchObject([{ status: 'sent' }]);
});

test('an order is settled although a crashed function left its lock', async ({ server }) => {
  const { buyer, dealId } = await setUpDeal(server, 'agreed');
  const paymentId = await approvePayPalPayment(buyer, dealId);
  await server.runUnit((unit) => unit.set('locks', { id: paymentId, createdAt: unit.now }));
  // Each reading advances the clock, so that the wait for the lock times out.
  vi.spyOn(server.backend, 'getTime').mockImplementation(async () => {
    server.advanceTime(MINUTE_MS);
    return server.getTime();
  });

  await buyer.runCommand('refreshPayment', { paymentId });
  expect(await readDealMoney(server, dealId)).toMatchObject({ state: 'funded' });
  expect(await server.readCollection('locks')).toEqual([]);
});
