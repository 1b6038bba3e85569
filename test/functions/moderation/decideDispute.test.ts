import { describe, expect } from 'vitest';

import { DISPUTE_DECISIONS, type DisputeDecision } from '@/shared/moderation/documents';
import { listNotifications, REASON, test as emulatorTest } from '@/test/functions/moderation/fixtures';
import { openChargeback, readBalance, readDealMoney, TOTAL } from '@/test/functions/money/support';
import { expectRefusal } from '@/test/functions/support/fixtures';
import { assertSettledBooks, deliverWebhooks } from '@/test/functions/support/moneyInvariants';
import type { TestMember } from '@/test/functions/support/testMember';
import { playDeal } from '@/test/scenarios/deals';
import { openDispute, withdrawDispute } from '@/test/scenarios/moderation';

const test = emulatorTest.extend({ database: 'memory' });

function decideDispute(moderator: TestMember, disputeId: string, decision: DisputeDecision) {
  return moderator.runCommand('decideDispute', { disputeId, decision, reason: REASON });
}

test('a refund returns the total to the buyer', async ({ server, moderator, dispute }) => {
  await decideDispute(moderator, dispute.disputeId, 'refund');
  expect(await readDealMoney(server, dispute.dealId)).toMatchObject({
    state: 'refunded',
    status: 'refunded',
  });
  expect(server.paypal.getRecords().refunds).toMatchObject([{ amount: TOTAL }]);
  await assertSettledBooks(server);
});

test('a release delivers the deal and pays the traveler', async ({
  server,
  moderator,
  traveler,
  dispute,
}) => {
  await decideDispute(moderator, dispute.disputeId, 'release');
  expect(await readDealMoney(server, dispute.dealId)).toMatchObject({
    state: 'delivered',
    status: 'released',
  });
  expect(await readBalance(server, traveler)).toMatchObject({ releasable: TOTAL });
  await assertSettledBooks(server);
});

test('the decision and its reason are stored on the dispute', async ({ server, moderator, dispute }) => {
  await decideDispute(moderator, dispute.disputeId, 'refund');
  expect(await server.readDocument('disputes', dispute.disputeId)).toMatchObject({
    status: 'resolved',
    decision: 'refund',
    decisionReason: REASON,
  });
});

test('both parties are told of the decision', async ({ server, moderator, buyer, traveler, dispute }) => {
  await decideDispute(moderator, dispute.disputeId, 'refund');
  for (const party of [buyer, traveler]) {
    expect(listNotifications(server, party).map(({ title }) => title)).toContain(
      'A moderator ordered a refund',
    );
  }
});

test('the decision is logged with its reason', async ({ server, moderator, dispute }) => {
  await decideDispute(moderator, dispute.disputeId, 'release');
  expect(await server.readCollection('auditEntries')).toMatchObject([
    {
      action: 'decideRelease',
      moderatorId: moderator.id,
      subjectPath: `disputes/${dispute.disputeId}`,
      reason: REASON,
    },
  ]);
});

test.for(['buyer', 'traveler'] as const)(
  'a moderator who is the %s cannot decide',
  async (role, { moderator, otherMember }) => {
    const [buyer, traveler] = role === 'buyer' ? [moderator, otherMember] : [otherMember, moderator];
    const disputeId = await openDispute(otherMember, await playDeal(buyer, traveler, 'funded'));
    await expectRefusal(decideDispute(moderator, disputeId, 'release'), 'conflictOfInterest');
  },
);

test('a decision on a withdrawn dispute does not reach the next one', async ({
  moderator,
  buyer,
  traveler,
  dispute,
}) => {
  await withdrawDispute(buyer, traveler, dispute.disputeId);
  await openDispute(traveler, dispute.dealId);
  await expectRefusal(decideDispute(moderator, dispute.disputeId, 'refund'), 'disputeResolved');
});

emulatorTest(
  'of a refund, a release and a concession at once, one moves the money',
  async ({ server, moderator, traveler, dispute }) => {
    const results = await Promise.allSettled([
      decideDispute(moderator, dispute.disputeId, 'refund'),
      decideDispute(moderator, dispute.disputeId, 'release'),
      traveler.runCommand('concedeDispute', dispute),
    ]);
    const expectedRejection = { reason: { refusal: { code: 'disputeResolved' } } };
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      expectedRejection,
      expectedRejection,
    ]);
    await assertSettledBooks(server);
  },
);

describe('a chargeback', () => {
  test.for(DISPUTE_DECISIONS)(
    'blocks a %s while it is open',
    async (decision, { server, moderator, dispute }) => {
      openChargeback(server);
      await deliverWebhooks(server);
      await expectRefusal(decideDispute(moderator, dispute.disputeId, decision), 'dealLockedByChargeback');
    },
  );

  test('blocks a concession while it is open', async ({ server, traveler, dispute }) => {
    openChargeback(server);
    await deliverWebhooks(server);
    await expectRefusal(traveler.runCommand('concedeDispute', dispute), 'dealLockedByChargeback');
  });

  test('leaves the dispute to the moderator when it is won', async ({
    server,
    moderator,
    dispute,
    readDeal,
  }) => {
    const chargebackId = openChargeback(server);
    await deliverWebhooks(server);
    server.paypal.resolveChargeback(chargebackId, 'won');
    await deliverWebhooks(server);
    await decideDispute(moderator, dispute.disputeId, 'release');
    expect(await readDeal(dispute.dealId)).toMatchObject({ state: 'delivered' });
  });

  test('resolves the dispute when it is lost', async ({ server, dispute }) => {
    server.paypal.resolveChargeback(openChargeback(server), 'lost');
    await deliverWebhooks(server);
    expect(await server.readDocument('disputes', dispute.disputeId)).toMatchObject({
      status: 'resolved',
      decision: null,
    });
  });
});
