import { expect } from 'vitest';

import { DURATIONS } from '@/shared/limits';
import { expectRefusal, test as emulatorTest } from '@/test/functions/support/fixtures';
import { assertMoneyInvariants } from '@/test/functions/support/moneyInvariants';
import type { TestMember } from '@/test/functions/support/testMember';
import { playDeal } from '@/test/scenarios/deals';
import { openDispute } from '@/test/scenarios/moderation';
import { createTransferRef, payByPayPal, reportTransfer, withdrawBalance } from '@/test/scenarios/money';

const test = emulatorTest.extend({ database: 'memory' });

/** Checks that the advance check and the command itself give the same reason and link. */
async function expectBlocker(member: TestMember, messagePattern: RegExp, link: string) {
  const blocker = { message: expect.stringMatching(messagePattern), link };
  expect(await member.runCommand('checkAccountDeletion', {})).toEqual({ blocker });
  await expect(member.runCommand('deleteAccount', {})).rejects.toMatchObject({
    refusal: { code: 'deletionBlocked', ...blocker },
  });
}

test.for(['funded', 'purchased', 'in_transit'] as const)(
  'a deal in state %s blocks both parties',
  async (state, { server }) => {
    const [buyer, traveler] = [await server.createMember(), await server.createMember()];
    const dealId = await playDeal(buyer, traveler, state);

    await expectBlocker(buyer, /still in escrow/, `/deals/${dealId}`);
    await expectBlocker(traveler, /still in escrow/, `/deals/${dealId}`);
  },
);

test('an open dispute blocks deletion', async ({ server }) => {
  const [buyer, traveler] = [await server.createMember(), await server.createMember()];
  const dealId = await playDeal(buyer, traveler, 'funded');
  await openDispute(buyer, dealId);

  await expectBlocker(traveler, /in dispute/, `/deals/${dealId}`);
});

test('a pending payment blocks deletion', async ({ server }) => {
  const [buyer, traveler] = [await server.createMember(), await server.createMember()];
  const dealId = await playDeal(buyer, traveler, 'agreed');
  await reportTransfer(buyer, dealId);

  await expectBlocker(buyer, /still pending/, `/deals/${dealId}`);
});

test('a balance blocks deletion', async ({ server }) => {
  const traveler = await server.createMember();
  await playDeal(await server.createMember(), traveler, 'delivered');

  await expectBlocker(traveler, /Withdraw it/, '/wallet');
});

test('a payout in flight blocks deletion', async ({ server }) => {
  const traveler = await server.createMember();
  await playDeal(await server.createMember(), traveler, 'delivered');
  await withdrawBalance(traveler, 'bank');

  await expectBlocker(traveler, /on its way/, '/wallet');
});

test('deletion requires a recent sign-in, and its advance check does not', async ({ server }) => {
  const member = await server.createMember();
  member.caller.signInAge = DURATIONS.recentSignIn + 1;

  expect(await member.runCommand('checkAccountDeletion', {})).toEqual({ blocker: null });
  await expectRefusal(member.runCommand('deleteAccount', {}), 'recentSignInRequired');
});

emulatorTest.for(['buyer', 'traveler'] as const)(
  'of a payment and the %s’s deletion, exactly one succeeds',
  async (role, { server }) => {
    const parties = { buyer: await server.createMember(), traveler: await server.createMember() };
    const dealId = await playDeal(parties.buyer, parties.traveler, 'agreed');

    const [deletion, payment] = await Promise.allSettled([
      parties[role].runCommand('deleteAccount', {}),
      payByPayPal(parties.buyer, dealId),
    ]);

    const deal = await server.readDocument('deals', dealId);
    expect([
      { deletion: 'fulfilled', payment: 'rejected', state: 'cancelled' },
      { deletion: 'rejected', payment: 'fulfilled', state: 'funded' },
    ]).toContainEqual({ deletion: deletion.status, payment: payment.status, state: deal?.state });
    await assertMoneyInvariants(server);
  },
);

test('a transfer that arrives after the deletion goes before a moderator', async ({ server }) => {
  const [buyer, traveler] = [await server.createMember(), await server.createMember()];
  const moderator = await server.createMember({ isModerator: true });
  const dealId = await playDeal(buyer, traveler, 'agreed');
  const { paymentId } = await buyer.runCommand('startPayment', { dealId, method: 'bank' });
  await buyer.runCommand('cancelDeal', { dealId });
  await buyer.runCommand('deleteAccount', {});

  await moderator.runCommand('confirmTransfer', {
    paymentId,
    transferRef: createTransferRef(),
    amount: 12_000,
  });

  expect(await server.readCollection('refunds')).toMatchObject([
    { status: 'awaiting_moderator', amount: 12_000 },
  ]);
  await assertMoneyInvariants(server);
});
