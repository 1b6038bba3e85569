import * as fc from 'fast-check';
import { expect } from 'vitest';

import { handleWebhook } from '@/functions/src/services/money/webhooks';
import { getOnlyItem, openChargeback, readDealMoney, setUpDeal } from '@/test/functions/money/support';
import { test as emulatorTest } from '@/test/functions/support/fixtures';
import {
  assertBooksMatchPayPal,
  assertSettledBooks,
  deliverWebhooks,
} from '@/test/functions/support/moneyInvariants';
import { ORDER_REQUEST, PAYOUT_REQUEST } from '@/test/paypal/scenarios';
import { approvePayPalPayment, payByPayPal, withdrawBalance } from '@/test/scenarios/money';

const test = emulatorTest.extend({ database: 'memory' });

test('a webhook that arrives before the buyer returns funds the deal with one Payment', async ({
  server,
}) => {
  const { buyer, dealId } = await setUpDeal(server, 'agreed');
  const paymentId = await approvePayPalPayment(buyer, dealId);
  await deliverWebhooks(server);
  expect(await readDealMoney(server, dealId)).toMatchObject({ state: 'funded' });
  await buyer.runCommand('refreshPayment', { paymentId });
  expect(await server.readCollection('payments')).toMatchObject([{ status: 'held' }]);
  await assertSettledBooks(server);
});

test.for([1, 2, 3, 4])(
  'repeated webhooks in the order of seed %i book a lost chargeback once',
  async (seed, { server }) => {
    const { buyer, dealId } = await setUpDeal(server, 'agreed');
    server.paypal.injectFault('captureOrder', 'lost_response');
    await payByPayPal(buyer, dealId);
    server.paypal.resolveChargeback(openChargeback(server), 'lost');
    const webhooks = server.paypal.takeWebhooks().flatMap((webhook) => [webhook, webhook]);
    const [shuffledWebhooks = []] = await fc.sample(
      fc.shuffledSubarray(webhooks, { minLength: webhooks.length }),
      {
        seed,
        numRuns: 1,
      },
    );

    for (const webhook of shuffledWebhooks) await handleWebhook(server.backend, webhook);
    expect(await readDealMoney(server, dealId)).toMatchObject({ state: 'refunded', status: 'refunded' });
    expect(await server.readCollection('refunds')).toEqual([]);
    await assertSettledBooks(server);
  },
);

test('a stale success webhook does not undo the return of a payout', async ({ server }) => {
  const { traveler } = await setUpDeal(server, 'delivered');
  await withdrawBalance(traveler, 'paypal');
  server.paypal.setPayoutStatus(getOnlyItem(server.paypal.getRecords().payouts).id, 'RETURNED');
  for (const webhook of server.paypal.takeWebhooks().reverse()) await handleWebhook(server.backend, webhook);
  expect(await server.readCollection('payouts')).toMatchObject([{ status: 'failed' }]);
  await assertSettledBooks(server);
});

test('a webhook confirms a pending refund without the sweep', async ({ server }) => {
  const { buyer, dealId } = await setUpDeal(server, 'funded');
  server.paypal.queueRefundOutcome('PENDING');
  await buyer.runCommand('cancelDeal', { dealId, confirmsRefund: true });
  server.paypal.resolveRefund(getOnlyItem(server.paypal.getRecords().refunds).id, 'COMPLETED');
  await deliverWebhooks(server);
  expect(await server.readCollection('refunds')).toMatchObject([{ status: 'returned' }]);
  await assertBooksMatchPayPal(server);
});

test('a webhook that fails verification changes nothing', async ({ server }) => {
  const { buyer, dealId } = await setUpDeal(server, 'agreed');
  await approvePayPalPayment(buyer, dealId);
  const { headers, rawBody } = getOnlyItem(server.paypal.takeWebhooks());
  const invalidRequests = [
    { headers: {}, rawBody },
    { headers: { ...headers, 'paypal-transmission-sig': 'wrong' }, rawBody },
    { headers, rawBody: rawBody.replace('EUR', 'USD') },
    { headers, rawBody: '' },
  ];
  for (const request of invalidRequests) expect(await handleWebhook(server.backend, request)).toBe(false);
  expect(await readDealMoney(server, dealId)).toMatchObject({ state: 'agreed', stage: 'awaiting_approval' });
});

test('webhooks about other business on the same PayPal account book nothing', async ({ server }) => {
  await server.backend.paypal.createOrder(ORDER_REQUEST);
  server.paypal.approveOrder(getOnlyItem(server.paypal.getRecords().orders).id);
  await server.backend.paypal.createPayout({ ...PAYOUT_REQUEST, payoutId: 'salaries/2027' });
  await deliverWebhooks(server);
  expect(server.paypal.getRecords().captures).toEqual([]);
  expect(await server.readCollection('ledgerEntries')).toEqual([]);
});
