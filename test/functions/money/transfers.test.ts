import { describe, expect } from 'vitest';

import { DAY_MS } from '@/shared/limits';
import { getAmountDue } from '@/shared/money/paymentProgress';
import { findPaymentReference } from '@/shared/money/transferRef';
import {
  getOnlyItem,
  readBalance,
  readDealMoney,
  requireDocument,
  setUpDeal,
  TOTAL,
} from '@/test/functions/money/support';
import { expectRefusal, test as emulatorTest } from '@/test/functions/support/fixtures';
import { assertSettledBooks } from '@/test/functions/support/moneyInvariants';
import { playDeal } from '@/test/scenarios/deals';
import { createTransferRef, payByPayPal, payByTransfer, reportTransfer } from '@/test/scenarios/money';

const test = emulatorTest.extend({ database: 'memory' });

describe('confirming a transfer', () => {
  test.for(['bank', 'crypto'] as const)(
    'a reported %s transfer is held only once a moderator confirms it',
    async (method, { server }) => {
      const { buyer, moderator, dealId } = await setUpDeal(server, 'agreed');
      const transfer = await reportTransfer(buyer, dealId, method);
      expect(await readDealMoney(server, dealId)).toMatchObject({ state: 'agreed', status: 'pending' });
      await moderator.runCommand('confirmTransfer', { ...transfer, amount: TOTAL });
      expect(await readDealMoney(server, dealId)).toMatchObject({ state: 'funded', status: 'held', method });
      await assertSettledBooks(server);
    },
  );

  test('a transfer that the buyer never reported is found by its reference and funds the deal', async ({
    server,
  }) => {
    const { buyer, moderator, dealId } = await setUpDeal(server, 'agreed');
    const { paymentId } = await buyer.runCommand('startPayment', { dealId, method: 'bank' });
    const { providerRef } = await readDealMoney(server, dealId);
    expect(findPaymentReference(`sepa ${providerRef?.replaceAll('-', ' ').toLowerCase()}`)).toBe(providerRef);
    await moderator.runCommand('confirmTransfer', { paymentId, amount: TOTAL, transferRef: 'TX-1001' });
    expect(await readDealMoney(server, dealId)).toMatchObject({ state: 'funded' });
  });

  test('a confirmed transfer cannot be reported again', async ({ server }) => {
    const { buyer, moderator, dealId } = await setUpDeal(server, 'agreed');
    const transfer = await reportTransfer(buyer, dealId);
    await moderator.runCommand('confirmTransfer', { ...transfer, amount: TOTAL });
    await expectRefusal(buyer.runCommand('reportTransfer', transfer), 'transferClosed');
  });

  test('a member cannot confirm', async ({ server }) => {
    const { buyer, dealId } = await setUpDeal(server, 'agreed');
    const transfer = await reportTransfer(buyer, dealId);
    await expectRefusal(
      buyer.runCommand('confirmTransfer', { ...transfer, amount: TOTAL }),
      'moderatorRequired',
    );
  });

  test('a moderator who is a party cannot confirm or refuse', async ({ server }) => {
    const [buyer, moderator] = await Promise.all([
      server.createMember(),
      server.createMember({ isModerator: true }),
    ]);
    const transfer = await reportTransfer(buyer, await playDeal(buyer, moderator, 'agreed'));
    await expectRefusal(
      moderator.runCommand('confirmTransfer', { ...transfer, amount: TOTAL }),
      'conflictOfInterest',
    );
    await expectRefusal(
      moderator.runCommand('rejectTransfer', { ...transfer, reason: 'No' }),
      'conflictOfInterest',
    );
  });

  test('a moderator cannot confirm a PayPal attempt', async ({ server }) => {
    const { buyer, moderator, dealId } = await setUpDeal(server, 'agreed');
    const { paymentId } = await buyer.runCommand('startPayment', { dealId, method: 'paypal' });
    await expectRefusal(
      moderator.runCommand('confirmTransfer', { paymentId, amount: TOTAL, transferRef: 'TX-1001' }),
      'notFound',
    );
  });

  test('one transfer funds one deal, however its id is spelled', async ({ server }) => {
    const { buyer, traveler, moderator, dealId } = await setUpDeal(server, 'agreed');
    const first = await reportTransfer(buyer, dealId, 'crypto');
    const second = await reportTransfer(buyer, await playDeal(buyer, traveler, 'agreed'), 'crypto');
    await moderator.runCommand('confirmTransfer', { ...first, amount: TOTAL });
    const reused = { ...second, transferRef: ` 0x${first.transferRef.toUpperCase()}` };
    await expectRefusal(buyer.runCommand('reportTransfer', reused), 'transferAlreadyBooked');
    await expectRefusal(
      moderator.runCommand('confirmTransfer', { ...reused, amount: TOTAL }),
      'transferAlreadyBooked',
    );
  });

  test('a hash that two buyers report is flagged on both transfers', async ({ server }) => {
    const [first, second] = await Promise.all([setUpDeal(server, 'agreed'), setUpDeal(server, 'agreed')]);
    const { transferRef } = await reportTransfer(first.buyer, first.dealId, 'crypto');
    const { paymentId } = await reportTransfer(second.buyer, second.dealId, 'crypto');
    await second.buyer.runCommand('reportTransfer', { paymentId, transferRef });
    expect(await server.readCollection('transfers')).toMatchObject([
      { isContested: true },
      { isContested: true },
    ]);
  });

  emulatorTest('two moderators who confirm at once book it once', async ({ server }) => {
    const { buyer, moderator, dealId } = await setUpDeal(server, 'agreed');
    const moderators = [moderator, await server.createMember({ isModerator: true })];
    const input = { ...(await reportTransfer(buyer, dealId)), amount: TOTAL };
    const results = await Promise.allSettled(
      moderators.map((member) => member.runCommand('confirmTransfer', input)),
    );
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    expect(await readDealMoney(server, dealId)).toMatchObject({ receivedAmount: TOTAL });
  });

  test('nothing that the traveler reads contains the reported reference', async ({ server }) => {
    const { buyer, moderator, dealId } = await setUpDeal(server, 'agreed');
    const transfer = await reportTransfer(buyer, dealId, 'crypto');
    await moderator.runCommand('rejectTransfer', {
      ...transfer,
      reason: `${transfer.transferRef} went elsewhere`,
    });
    const readable = await Promise.all(
      (['deals', 'payments', 'messages', 'inboxItems'] as const).map(server.readCollection),
    );
    expect(JSON.stringify(readable)).not.toContain(transfer.transferRef);
  });
});

describe('refusing a transfer', () => {
  test('fails the attempt, after which another method funds the deal', async ({ server }) => {
    const { buyer, moderator, dealId } = await setUpDeal(server, 'agreed');
    const { paymentId } = await reportTransfer(buyer, dealId);
    await moderator.runCommand('rejectTransfer', { paymentId, reason: 'Not on the statement' });
    expect(await readDealMoney(server, dealId)).toMatchObject({ state: 'agreed', status: 'failed' });
    await payByPayPal(buyer, dealId);
    expect(await readDealMoney(server, dealId)).toMatchObject({ state: 'funded', method: 'paypal' });
  });

  test('is refused for a transfer that is already confirmed', async ({ server }) => {
    const { buyer, moderator, dealId } = await setUpDeal(server, 'agreed');
    const transfer = await reportTransfer(buyer, dealId);
    await moderator.runCommand('confirmTransfer', { ...transfer, amount: TOTAL });
    const rejection = moderator.runCommand('rejectTransfer', {
      paymentId: transfer.paymentId,
      reason: 'Not found',
    });
    await expectRefusal(rejection, 'transferNotReported');
  });

  test('keeps a part payment pending', async ({ server }) => {
    const { buyer, moderator, dealId } = await setUpDeal(server, 'agreed');
    const paymentId = await payByTransfer(buyer, moderator, { dealId, amount: 5000 });
    await buyer.runCommand('reportTransfer', { paymentId, transferRef: 'TX-1002' });
    await moderator.runCommand('rejectTransfer', { paymentId, reason: 'Not on the statement' });
    expect(await readDealMoney(server, dealId)).toMatchObject({
      stage: 'awaiting_transfer',
      receivedAmount: 5000,
    });
  });
});

describe('a wrong amount', () => {
  test('1.00 short stays pending until it is topped up', async ({ server }) => {
    const { buyer, moderator, dealId } = await setUpDeal(server, 'agreed');
    const paymentId = await payByTransfer(buyer, moderator, { dealId, amount: TOTAL - 100 });
    expect(getAmountDue(await readDealMoney(server, dealId))).toBe(100);
    await assertSettledBooks(server);

    await moderator.runCommand('confirmTransfer', {
      paymentId,
      amount: 100,
      transferRef: createTransferRef(),
    });
    expect(await readDealMoney(server, dealId)).toMatchObject({ state: 'funded' });
    await assertSettledBooks(server);
  });

  test('a short transfer is owed back when the timer ends', async ({ server }) => {
    const { buyer, moderator, dealId } = await setUpDeal(server, 'agreed');
    await payByTransfer(buyer, moderator, { dealId, amount: TOTAL - 100 });
    server.advanceTime(11 * DAY_MS);
    await assertSettledBooks(server);
    expect(await readDealMoney(server, dealId)).toMatchObject({ state: 'cancelled', status: 'failed' });
    expect(await readBalance(server, buyer)).toMatchObject({ releasable: TOTAL - 100 });
  });

  test('20.00 in excess funds the deal and is owed back', async ({ server }) => {
    const { buyer, moderator, dealId } = await setUpDeal(server, 'agreed');
    await payByTransfer(buyer, moderator, { dealId, amount: TOTAL + 2000 });
    expect(await server.readCollection('refunds')).toMatchObject([{ cause: 'excess', amount: 2000 }]);
    expect(await readBalance(server, buyer)).toMatchObject({ held: TOTAL, releasable: 2000 });
    await assertSettledBooks(server);
  });
});

describe('money at the wrong time', () => {
  test('a second transfer is owed back and leaves the funding Payment held', async ({ server }) => {
    const { buyer, moderator, dealId } = await setUpDeal(server, 'agreed');
    const paymentId = await payByTransfer(buyer, moderator, { dealId, amount: TOTAL });
    await moderator.runCommand('confirmTransfer', {
      paymentId,
      amount: TOTAL,
      transferRef: createTransferRef(),
    });
    expect(await readDealMoney(server, dealId)).toMatchObject({ state: 'funded', status: 'held' });
    expect(await server.readCollection('refunds')).toMatchObject([{ cause: 'duplicate', amount: TOTAL }]);
    await assertSettledBooks(server);
  });

  test('a top-up that arrives after the deal is cancelled is owed back with the first part', async ({
    server,
  }) => {
    const { buyer, traveler, moderator, dealId } = await setUpDeal(server, 'agreed');
    const topUp = {
      paymentId: await payByTransfer(buyer, moderator, { dealId, amount: 5000 }),
      transferRef: 'TX-1002',
    };
    await buyer.runCommand('reportTransfer', topUp);
    await traveler.runCommand('cancelDeal', { dealId });
    await moderator.runCommand('confirmTransfer', { ...topUp, amount: TOTAL - 5000 });
    expect(await server.readCollection('refunds')).toMatchObject([{ cause: 'late', amount: TOTAL }]);
    await assertSettledBooks(server);
  });

  test('a transfer that overtakes a pending capture funds the deal, and the capture is returned', async ({
    server,
  }) => {
    const { buyer, moderator, dealId } = await setUpDeal(server, 'agreed');
    const { paymentId } = await buyer.runCommand('startPayment', { dealId, method: 'bank' });
    await payByPayPal(buyer, dealId, 'pending');
    await moderator.runCommand('confirmTransfer', {
      paymentId,
      amount: TOTAL,
      transferRef: createTransferRef(),
    });
    server.paypal.resolveCapture(getOnlyItem(server.paypal.getRecords().captures).id, 'COMPLETED');
    await assertSettledBooks(server);
    expect(await readDealMoney(server, dealId)).toMatchObject({
      state: 'funded',
      method: 'bank',
      status: 'held',
    });
    expect(await server.readCollection('refunds')).toMatchObject([
      { cause: 'duplicate', status: 'returned' },
    ]);
  });

  test('money for a deleted account waits for a moderator to return it', async ({ server }) => {
    const { buyer, moderator, dealId } = await setUpDeal(server, 'agreed');
    const { paymentId } = await buyer.runCommand('startPayment', { dealId, method: 'bank' });
    await buyer.runCommand('cancelDeal', { dealId, confirmsRefund: true });
    await server.runUnit((unit) => unit.delete('users', buyer.id));
    await moderator.runCommand('confirmTransfer', {
      paymentId,
      amount: TOTAL,
      transferRef: createTransferRef(),
    });
    const refund = getOnlyItem(await server.readCollection('refunds'));
    expect(refund.status).toBe('awaiting_moderator');

    await moderator.runCommand('markRefundReturned', { refundId: refund.id, transferRef: 'RETURN-1' });
    expect(await requireDocument(server, 'refunds', refund.id)).toMatchObject({ status: 'returned' });
    await assertSettledBooks(server);
  });
});

describe('the payment timer', () => {
  test('is extended to ten days only by the first pay-to details', async ({ server }) => {
    const { buyer, dealId } = await setUpDeal(server, 'agreed');
    const timerAt = server.getTime() + 10 * DAY_MS;
    await buyer.runCommand('startPayment', { dealId, method: 'bank' });
    server.advanceTime(9 * DAY_MS);
    await buyer.runCommand('startPayment', { dealId, method: 'crypto' });
    expect(await requireDocument(server, 'deals', dealId)).toMatchObject({ timerAt });
  });

  test('does not run while a moderator is awaited', async ({ server }) => {
    const { buyer, dealId } = await setUpDeal(server, 'agreed');
    await reportTransfer(buyer, dealId);
    server.advanceTime(90 * DAY_MS);
    await server.runSweep();
    expect(await readDealMoney(server, dealId)).toMatchObject({ state: 'agreed', status: 'pending' });
  });
});
