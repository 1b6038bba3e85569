import { expect } from 'vitest';

import { DAY_MS } from '@/shared/limits';
import { EMPTY_BALANCE } from '@/shared/money/documents';
import { sumDebits } from '@/shared/money/ledger';
import {
  openChargeback,
  PAYPAL_FEE,
  readBalance,
  readDealMoney,
  requireDocument,
  setUpDeal,
  TOTAL,
} from '@/test/functions/money/support';
import { expectRefusal, test as emulatorTest } from '@/test/functions/support/fixtures';
import { assertSettledBooks, deliverWebhooks } from '@/test/functions/support/moneyInvariants';
import { confirmHandover } from '@/test/scenarios/deals';

const test = emulatorTest.extend({ database: 'memory' });

test('an open chargeback blocks the release', async ({ server }) => {
  const { buyer, traveler, dealId } = await setUpDeal(server, 'in_transit');
  const { token } = await buyer.runCommand('issueHandoverCode', { dealId });
  openChargeback(server);
  await deliverWebhooks(server);
  await expectRefusal(
    traveler.runCommand('confirmHandoverByToken', { dealId, token }),
    'dealLockedByChargeback',
  );
});

test('an open chargeback blocks a refund by a party and by the timer', async ({ server }) => {
  const { buyer, dealId } = await setUpDeal(server, 'funded');
  openChargeback(server);
  await deliverWebhooks(server);
  await expectRefusal(
    buyer.runCommand('cancelDeal', { dealId, confirmsRefund: true }),
    'dealLockedByChargeback',
  );
  server.advanceTime(60 * DAY_MS);
  await assertSettledBooks(server);
  expect(await readDealMoney(server, dealId)).toMatchObject({ state: 'funded', status: 'held' });
});

test('after a won chargeback the deal goes on', async ({ server }) => {
  const { buyer, traveler, dealId } = await setUpDeal(server, 'in_transit');
  const disputeId = openChargeback(server);
  await deliverWebhooks(server);
  server.paypal.resolveChargeback(disputeId, 'won');
  await deliverWebhooks(server);
  await confirmHandover(buyer, traveler, dealId);
  expect(await readBalance(server, traveler)).toMatchObject({ releasable: TOTAL });
  await assertSettledBooks(server);
});

test('a chargeback lost before release counts as the refund', async ({ server }) => {
  const { buyer, dealId } = await setUpDeal(server, 'purchased');
  const disputeId = openChargeback(server);
  await deliverWebhooks(server);
  server.paypal.resolveChargeback(disputeId, 'lost');
  await deliverWebhooks(server);
  expect(await readDealMoney(server, dealId)).toMatchObject({ state: 'refunded', status: 'refunded' });
  expect(await readBalance(server, buyer)).toEqual(EMPTY_BALANCE);
  await assertSettledBooks(server);
});

test('a chargeback lost after release is the loss of the operator, not of the traveler', async ({
  server,
}) => {
  const { traveler, dealId } = await setUpDeal(server, 'delivered');
  server.paypal.resolveChargeback(openChargeback(server), 'lost');
  await deliverWebhooks(server);
  await assertSettledBooks(server);
  expect(await readDealMoney(server, dealId)).toMatchObject({ state: 'delivered', status: 'released' });
  expect(await readBalance(server, traveler)).toMatchObject({ releasable: TOTAL });
  expect(sumDebits((await requireDocument(server, 'books', 'EUR')).totals, 'losses')).toBe(
    TOTAL + PAYPAL_FEE,
  );
});

test.for(['won', 'lost'] as const)(
  'a buyer who cancels before the chargeback is known, and has it %s, is paid back once',
  async (outcome, { server }) => {
    const { buyer, dealId } = await setUpDeal(server, 'funded');
    const disputeId = openChargeback(server);
    await buyer.runCommand('cancelDeal', { dealId, confirmsRefund: true });
    await deliverWebhooks(server);
    server.paypal.resolveChargeback(disputeId, outcome);
    await assertSettledBooks(server);
    expect(server.paypal.getRecords().refunds).toHaveLength(1);
    expect(await readBalance(server, buyer)).toEqual(EMPTY_BALANCE);
  },
);

test('the moderator gets the terms, receipt, capture id and scan time, and no handover place', async ({
  server,
}) => {
  const { dealId } = await setUpDeal(server, 'delivered');
  const scannedAt = server.getTime();
  server.advanceTime(DAY_MS);
  const disputeId = openChargeback(server);
  await deliverWebhooks(server);

  const deal = await requireDocument(server, 'deals', dealId);
  const { captureId } = await readDealMoney(server, dealId);
  const chargeback = await requireDocument(server, 'chargebacks', disputeId);
  expect(chargeback).toMatchObject({
    terms: { total: TOTAL },
    receiptPhotoId: deal.proofUrl,
    captureId,
    scannedAt,
  });
  expect(JSON.stringify(chargeback)).not.toContain(deal.handoverPlace);
});
