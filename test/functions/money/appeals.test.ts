import { expect } from 'vitest';

import { sumDebits } from '@/shared/money/ledger';
import { openChargeback, readBalance, readDealMoney, setUpDeal, TOTAL } from '@/test/functions/money/support';
import { test } from '@/test/functions/support/fixtures';
import { assertSettledBooks, deliverWebhooks } from '@/test/functions/support/moneyInvariants';
import type { TestBackend } from '@/test/functions/support/testBackend';

/** Loses a chargeback and appeals it. The webhooks of each step arrive before the next step. */
async function playAppeal(server: TestBackend, outcome: 'won' | 'lost') {
  const disputeId = openChargeback(server);
  server.paypal.resolveChargeback(disputeId, 'lost');
  await deliverWebhooks(server);
  server.paypal.appealChargeback(disputeId);
  await deliverWebhooks(server);
  server.paypal.resolveChargeback(disputeId, outcome);
  await deliverWebhooks(server);
  await assertSettledBooks(server);
}

async function readLoss(server: TestBackend) {
  const entries = await server.readCollection('ledgerEntries');
  const lines = entries.flatMap((entry) => entry.lines);
  return sumDebits(lines, 'losses');
}

test('an appeal won after release recovers the operator’s loss', async ({ server }) => {
  await setUpDeal(server, 'delivered');
  await playAppeal(server, 'won');
  expect(await readLoss(server)).toBe(0);
  expect(await server.readCollection('refunds')).toEqual([]);
});

test('a lost appeal books the loss once', async ({ server }) => {
  const { dealId } = await setUpDeal(server, 'delivered');
  await playAppeal(server, 'lost');
  expect(await readLoss(server)).toBe((await readDealMoney(server, dealId)).receivedAmount);
});

test('an appeal won on a deal that the chargeback refunded gives the buyer the total again', async ({
  server,
}) => {
  const { buyer, dealId } = await setUpDeal(server, 'funded');
  await playAppeal(server, 'won');
  expect(await readDealMoney(server, dealId)).toMatchObject({ state: 'refunded' });
  expect(await readBalance(server, buyer)).toMatchObject({ releasable: TOTAL, owedBack: 0 });
  expect(await readLoss(server)).toBe(0);
});

test('a reversal that is reported after the won appeal leaves the deal funded', async ({ server }) => {
  const { dealId } = await setUpDeal(server, 'funded');
  const disputeId = openChargeback(server);
  server.paypal.resolveChargeback(disputeId, 'lost');
  server.paypal.appealChargeback(disputeId);
  server.paypal.resolveChargeback(disputeId, 'won');
  await deliverWebhooks(server);
  await assertSettledBooks(server);
  expect(await readDealMoney(server, dealId)).toMatchObject({ state: 'funded', reversedAmount: 0 });
});
