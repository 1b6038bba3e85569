import { describe, expect } from 'vitest';

import { DAY_MS, LIMITS } from '@/shared/limits';
import { test as emulatorTest } from '@/test/functions/moderation/fixtures';
import { readDealMoney } from '@/test/functions/money/support';
import { expectRefusal } from '@/test/functions/support/fixtures';
import { assertSettledBooks } from '@/test/functions/support/moneyInvariants';
import { openDispute, withdrawDispute } from '@/test/scenarios/moderation';
import { uploadPhoto } from '@/test/scenarios/photos';

const test = emulatorTest.extend({ database: 'memory' });

describe('statements', () => {
  test('a statement is stored with its author and photos', async ({ server, traveler, dispute }) => {
    const statement = {
      disputeId: dispute.disputeId,
      text: 'I have the item.',
      photoIds: [await uploadPhoto(traveler)],
    };
    await traveler.runCommand('addDisputeStatement', statement);
    expect(await server.readCollection('disputeStatements')).toMatchObject([
      { ...statement, ownerId: traveler.id },
    ]);
  });

  test('moderators can see the photos of a statement', async ({ server, traveler, dispute }) => {
    const photoId = await uploadPhoto(traveler);
    await traveler.runCommand('addDisputeStatement', { ...dispute, text: 'See photo.', photoIds: [photoId] });
    expect(await server.readDocument('photos', photoId)).toMatchObject({
      audience: { includesModerators: true },
      deleteAt: null,
    });
  });

  test('the statement limit applies to each party separately', async ({
    server,
    buyer,
    traveler,
    dispute,
  }) => {
    const statement = { ...dispute, text: 'One more thing.' };
    for (let count = 0; count < LIMITS.statementsPerParty; count += 1)
      await buyer.runCommand('addDisputeStatement', statement);
    await expectRefusal(buyer.runCommand('addDisputeStatement', statement), 'statementLimitReached');
    await traveler.runCommand('addDisputeStatement', statement);
    expect(await server.readCollection('disputeStatements')).toHaveLength(LIMITS.statementsPerParty + 1);
  });

  test('only a party adds a statement', async ({ moderator, dispute }) => {
    await expectRefusal(
      moderator.runCommand('addDisputeStatement', { ...dispute, text: 'Hello' }),
      'notFound',
    );
  });

  test('a resolved dispute takes no statement', async ({ buyer, traveler, dispute }) => {
    await traveler.runCommand('concedeDispute', dispute);
    await expectRefusal(
      buyer.runCommand('addDisputeStatement', { ...dispute, text: 'Also' }),
      'disputeResolved',
    );
  });
});

describe('conceding', () => {
  test('refunds the buyer', async ({ server, traveler, dispute }) => {
    await traveler.runCommand('concedeDispute', dispute);
    expect(await readDealMoney(server, dispute.dealId)).toMatchObject({
      state: 'refunded',
      status: 'refunded',
    });
    await assertSettledBooks(server);
  });

  test('resolves the dispute without a moderator’s decision', async ({ server, traveler, dispute }) => {
    await traveler.runCommand('concedeDispute', dispute);
    expect(await server.readDocument('disputes', dispute.disputeId)).toMatchObject({
      status: 'resolved',
      decision: null,
    });
  });

  test('is refused to the buyer', async ({ buyer, dispute }) => {
    await expectRefusal(buyer.runCommand('concedeDispute', dispute), 'wrongDealActor');
  });
});

describe('withdrawal', () => {
  test('restores the earlier state and restarts its timer', async ({
    server,
    buyer,
    traveler,
    dispute,
    readDeal,
  }) => {
    server.advanceTime(60 * DAY_MS);
    await withdrawDispute(buyer, traveler, dispute.disputeId);
    expect(await readDeal(dispute.dealId)).toMatchObject({
      state: 'purchased',
      timerAt: server.getTime() + 30 * DAY_MS,
    });
  });

  test('cannot be accepted before it is proposed', async ({ traveler, dispute }) => {
    await expectRefusal(traveler.runCommand('acceptDisputeWithdrawal', dispute), 'proposalNotPending');
  });

  test('cannot be accepted by its proposer', async ({ buyer, dispute }) => {
    await expectRefusal(withdrawDispute(buyer, buyer, dispute.disputeId), 'ownProposal');
  });

  test('cannot be accepted after its proposer took it back', async ({ buyer, traveler, dispute }) => {
    await buyer.runCommand('proposeDisputeWithdrawal', dispute);
    await buyer.runCommand('dismissDisputeWithdrawal', dispute);
    await expectRefusal(traveler.runCommand('acceptDisputeWithdrawal', dispute), 'proposalNotPending');
  });
});

describe('a second dispute', () => {
  test('starts afresh and refers to the withdrawn one', async ({ server, buyer, traveler, dispute }) => {
    await buyer.runCommand('addDisputeStatement', { ...dispute, text: 'Still nothing.' });
    await withdrawDispute(buyer, traveler, dispute.disputeId);
    const secondDisputeId = await openDispute(traveler, dispute.dealId);
    expect(await server.readDocument('disputes', secondDisputeId)).toMatchObject({
      status: 'open',
      previousDisputeId: dispute.disputeId,
      statementCounts: { buyer: 0, traveler: 0 },
    });
  });

  test('does not inherit the first one’s withdrawal proposal', async ({ buyer, traveler, dispute }) => {
    await withdrawDispute(buyer, traveler, dispute.disputeId);
    const disputeId = await openDispute(buyer, dispute.dealId);
    await expectRefusal(traveler.runCommand('acceptDisputeWithdrawal', { disputeId }), 'proposalNotPending');
  });

  test('is not conceded by a command that names the first', async ({ buyer, traveler, dispute }) => {
    await withdrawDispute(buyer, traveler, dispute.disputeId);
    await openDispute(buyer, dispute.dealId);
    await expectRefusal(traveler.runCommand('concedeDispute', dispute), 'disputeResolved');
  });
});
