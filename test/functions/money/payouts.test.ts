import { describe, expect } from 'vitest';

import { DAY_MS } from '@/shared/limits';
import { EMPTY_BALANCE } from '@/shared/money/documents';
import { getOnlyItem, readBalance, requireDocument, setUpDeal, TOTAL } from '@/test/functions/money/support';
import { expectRefusal, test as emulatorTest } from '@/test/functions/support/fixtures';
import { assertSettledBooks, deliverWebhooks } from '@/test/functions/support/moneyInvariants';
import { SAMPLE_PAYOUT_METHODS, withdrawBalance } from '@/test/scenarios/money';

const test = emulatorTest.extend({ database: 'memory' });

describe('withdrawing', () => {
  test('needs a payout method', async ({ server }) => {
    const { traveler } = await setUpDeal(server, 'delivered');
    await expectRefusal(traveler.runCommand('withdrawBalance', { currency: 'EUR' }), 'payoutMethodMissing');
  });

  test('cannot touch held money', async ({ server }) => {
    const { traveler } = await setUpDeal(server, 'funded');
    await expectRefusal(withdrawBalance(traveler, 'paypal'), 'balanceTooLow');
  });

  test('a part leaves the rest releasable', async ({ server }) => {
    const { traveler } = await setUpDeal(server, 'delivered');
    await traveler.runCommand('setPayoutMethod', SAMPLE_PAYOUT_METHODS.bank);
    await traveler.runCommand('withdrawBalance', { currency: 'EUR', amount: 2000 });
    expect(await readBalance(server, traveler)).toMatchObject({
      releasable: TOTAL - 2000,
      withdrawing: 2000,
    });
  });

  test('cannot leave a remainder that is too small to withdraw', async ({ server }) => {
    const { traveler } = await setUpDeal(server, 'delivered');
    await traveler.runCommand('setPayoutMethod', SAMPLE_PAYOUT_METHODS.crypto);
    await expectRefusal(
      traveler.runCommand('withdrawBalance', { currency: 'EUR', amount: TOTAL - 50 }),
      'remainderBelowFee',
    );
  });

  emulatorTest('twice at once pays once', async ({ server }) => {
    const { traveler } = await setUpDeal(server, 'delivered');
    await traveler.runCommand('setPayoutMethod', SAMPLE_PAYOUT_METHODS.paypal);
    const results = await Promise.allSettled(
      [1, 2].map(() => traveler.runCommand('withdrawBalance', { currency: 'EUR' })),
    );
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { refusal: { code: 'balanceTooLow' } } },
    ]);
    expect(server.paypal.getRecords().payouts).toHaveLength(1);
  });

  test('is left to a moderator for a suspended member', async ({ server }) => {
    const { traveler, moderator } = await setUpDeal(server, 'delivered');
    await server.runUnit((unit) => unit.patch('users', traveler.id, { suspended: true }));
    await expectRefusal(withdrawBalance(traveler, 'paypal'), 'accountSuspended');
    await moderator.runCommand('payOutBalance', {
      memberId: traveler.id,
      currency: 'EUR',
      reason: 'Earned before',
    });
    expect(server.paypal.getRecords().payouts).toMatchObject([
      { receiver: SAMPLE_PAYOUT_METHODS.paypal.reference },
    ]);
  });

  test('is not open to a moderator for an active member', async ({ server }) => {
    const { traveler, moderator } = await setUpDeal(server, 'agreed');
    const input = { memberId: traveler.id, currency: 'EUR', reason: 'Asked by e-mail' };
    await expectRefusal(moderator.runCommand('payOutBalance', input), 'payoutNeedsSuspension');
  });
});

describe('a PayPal payout', () => {
  test('is paid less its fee', async ({ server }) => {
    const { traveler } = await setUpDeal(server, 'delivered');
    const payoutId = await withdrawBalance(traveler, 'paypal');
    expect(await requireDocument(server, 'payouts', payoutId)).toMatchObject({
      status: 'sent',
      amount: 11_764,
      fee: 236,
    });
    expect(await readBalance(server, traveler)).toEqual(EMPTY_BALANCE);
    await assertSettledBooks(server);
  });

  test.for(['FAILED', 'BLOCKED', 'VALIDATION_ERROR'] as const)(
    'that ends as %s is releasable again',
    async (outcome, { server }) => {
      const { traveler } = await setUpDeal(server, 'delivered');
      server.paypal.queuePayoutOutcome(outcome);
      await withdrawBalance(traveler, 'paypal');
      expect(await readBalance(server, traveler)).toMatchObject({ releasable: TOTAL, withdrawing: 0 });
      await assertSettledBooks(server);
    },
  );

  test.for(['PENDING', 'ONHOLD', 'UNCLAIMED', 'INSUFFICIENT_FUNDS'] as const)(
    'that meets %s stays in flight',
    async (outcome, { server }) => {
      const { traveler } = await setUpDeal(server, 'delivered');
      server.paypal.queuePayoutOutcome(outcome);
      await withdrawBalance(traveler, 'paypal');
      expect(await readBalance(server, traveler)).toMatchObject({ releasable: 0, withdrawing: TOTAL });
      await assertSettledBooks(server);
    },
  );

  test('that stays unclaimed for 30 days is releasable again', async ({ server }) => {
    const { traveler } = await setUpDeal(server, 'delivered');
    server.paypal.queuePayoutOutcome('UNCLAIMED');
    await withdrawBalance(traveler, 'paypal');
    server.advanceTime(31 * DAY_MS);
    await assertSettledBooks(server);
    expect(await readBalance(server, traveler)).toMatchObject({ releasable: TOTAL });
  });

  test('with an unknown outcome goes to a moderator once a retry could pay twice', async ({ server }) => {
    const { traveler, moderator } = await setUpDeal(server, 'delivered');
    server.paypal.injectFault('createPayout', 'lost_response');
    const payoutId = await withdrawBalance(traveler, 'paypal');
    server.advanceTime(31 * DAY_MS);
    await server.runSweep();
    expect(server.paypal.getRecords().payouts).toHaveLength(1);
    expect(await readBalance(server, traveler)).toMatchObject({ withdrawing: TOTAL });
    expect(await moderator.runCommand('claimPayout', { payoutId })).toEqual({ payoutRef: null });
  });

  test('in flight cannot be claimed by a moderator', async ({ server }) => {
    const { traveler, moderator } = await setUpDeal(server, 'delivered');
    server.paypal.queuePayoutOutcome('PENDING');
    await expectRefusal(
      moderator.runCommand('claimPayout', { payoutId: await withdrawBalance(traveler, 'paypal') }),
      'notFound',
    );
  });

  test('that comes back after the account is deleted goes before a moderator', async ({ server }) => {
    const { traveler } = await setUpDeal(server, 'delivered');
    await withdrawBalance(traveler, 'paypal');
    await server.runUnit((unit) => unit.delete('users', traveler.id));
    server.paypal.setPayoutStatus(getOnlyItem(server.paypal.getRecords().payouts).id, 'REFUNDED');
    await deliverWebhooks(server);
    expect(await server.readCollection('refunds')).toMatchObject([
      { status: 'awaiting_moderator', amount: TOTAL },
    ]);
    await assertSettledBooks(server);
  });
});

describe('a manual payout', () => {
  test.for(['bank', 'crypto'] as const)('by %s is claimed and marked sent', async (method, { server }) => {
    const { traveler, moderator } = await setUpDeal(server, 'delivered');
    const payoutId = await withdrawBalance(traveler, method);
    expect(await moderator.runCommand('claimPayout', { payoutId })).toEqual({
      payoutRef: SAMPLE_PAYOUT_METHODS[method].reference,
    });
    await moderator.runCommand('markPayoutSent', { payoutId, transferRef: 'OUT-1' });
    expect(await requireDocument(server, 'payouts', payoutId)).toMatchObject({
      status: 'sent',
      providerRef: 'OUT-1',
    });
    await assertSettledBooks(server);
  });

  test('cannot be marked sent without a claim', async ({ server }) => {
    const { traveler, moderator } = await setUpDeal(server, 'delivered');
    const payoutId = await withdrawBalance(traveler, 'bank');
    await expectRefusal(
      moderator.runCommand('markPayoutSent', { payoutId, transferRef: 'OUT-1' }),
      'payoutNotClaimed',
    );
  });

  test('is closed to other moderators until its claimant loses the role', async ({ server }) => {
    const { traveler, moderator } = await setUpDeal(server, 'delivered');
    const otherModerator = await server.createMember({ isModerator: true });
    const payoutId = await withdrawBalance(traveler, 'bank');
    await moderator.runCommand('claimPayout', { payoutId });
    await expectRefusal(otherModerator.runCommand('claimPayout', { payoutId }), 'payoutClaimedByOther');
    await expectRefusal(
      otherModerator.runCommand('markPayoutFailed', { payoutId, reason: 'No' }),
      'payoutClaimedByOther',
    );

    await server.runUnit((unit) => unit.patch('users', moderator.id, { role: 'member' }));
    expect(await otherModerator.runCommand('claimPayout', { payoutId })).toEqual({
      payoutRef: SAMPLE_PAYOUT_METHODS.bank.reference,
    });
  });

  test('cannot be claimed by its owner', async ({ server }) => {
    const { traveler } = await setUpDeal(server, 'delivered');
    traveler.caller.hasModeratorClaim = true;
    await server.runUnit((unit) => unit.patch('users', traveler.id, { role: 'moderator' }));
    await expectRefusal(
      traveler.runCommand('claimPayout', { payoutId: await withdrawBalance(traveler, 'bank') }),
      'conflictOfInterest',
    );
  });

  test('that the bank sends back is releasable again, once', async ({ server }) => {
    const { traveler, moderator } = await setUpDeal(server, 'delivered');
    const payoutId = await withdrawBalance(traveler, 'bank');
    await moderator.runCommand('claimPayout', { payoutId });
    await moderator.runCommand('markPayoutSent', { payoutId, transferRef: 'OUT-1' });
    const failure = { payoutId, reason: 'The account is closed' };
    await moderator.runCommand('markPayoutFailed', failure);
    await expectRefusal(moderator.runCommand('markPayoutFailed', failure), 'payoutFinished');
    expect(await readBalance(server, traveler)).toMatchObject({ releasable: TOTAL });
    await assertSettledBooks(server);
  });
});
