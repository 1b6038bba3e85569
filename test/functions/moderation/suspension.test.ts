import { describe, expect } from 'vitest';

import type { CaseReference } from '@/shared/moderation/documents';
import { listNotifications, REASON, test as emulatorTest } from '@/test/functions/moderation/fixtures';
import { expectRefusal } from '@/test/functions/support/fixtures';
import type { TestMember } from '@/test/functions/support/testMember';
import { confirmHandover, makeOffer, playDeal } from '@/test/scenarios/deals';
import { publishRequest } from '@/test/scenarios/listings';
import { openDispute, submitReport, suspendMember } from '@/test/scenarios/moderation';
import { payByPayPal } from '@/test/scenarios/money';
import { publishTrip } from '@/test/scenarios/trips';

const test = emulatorTest.extend({ database: 'memory' });

function suspendFromCase(
  moderator: TestMember,
  member: TestMember,
  collection: CaseReference['collection'],
  id: string,
) {
  return moderator.runCommand('suspendMember', {
    memberId: member.id,
    source: { collection, id },
    reason: REASON,
  });
}

function liftSuspension(moderator: TestMember, member: TestMember) {
  return moderator.runCommand('liftSuspension', { memberId: member.id, reason: REASON });
}

describe('a suspended member', () => {
  test.for<[string, (member: TestMember) => Promise<unknown>]>([
    ['publish a listing', publishRequest],
    ['publish a trip', publishTrip],
    ['start a deal', (member) => makeOffer(member, 'request1')],
    ['pay', (member) => payByPayPal(member, 'deal1')],
    ['withdraw', (member) => member.runCommand('withdrawBalance', { currency: 'EUR' })],
  ])('cannot %s', async ([, runAction], { moderator, otherMember, buyer }) => {
    await suspendMember(moderator, otherMember, buyer.id);
    await expectRefusal(runAction(buyer), 'accountSuspended');
  });

  test('can finish a funded deal', async ({ moderator, otherMember, buyer, traveler, readDeal }) => {
    const dealId = await playDeal(buyer, traveler, 'in_transit');
    await suspendMember(moderator, otherMember, traveler.id);
    await confirmHandover(buyer, traveler, dealId);
    expect(await readDeal(dealId)).toMatchObject({ state: 'delivered' });
  });

  test('can dispute a funded deal', async ({ moderator, otherMember, buyer, traveler, readDeal }) => {
    const dealId = await playDeal(buyer, traveler, 'funded');
    await suspendMember(moderator, otherMember, buyer.id);
    await openDispute(buyer, dealId);
    expect(await readDeal(dealId)).toMatchObject({ state: 'disputed' });
  });

  test('is told the reason', async ({ server, moderator, otherMember, buyer }) => {
    await suspendMember(moderator, otherMember, buyer.id, REASON);
    expect(listNotifications(server, buyer)).toMatchObject([
      { title: 'Your account is suspended', body: REASON },
    ]);
  });
});

describe('suspending', () => {
  test('is logged with its reason', async ({ server, moderator, otherMember, buyer }) => {
    await suspendMember(moderator, otherMember, buyer.id, REASON);
    expect(await server.readCollection('auditEntries')).toMatchObject([
      { action: 'suspendMember', moderatorId: moderator.id, memberIds: [buyer.id], reason: REASON },
    ]);
  });

  test('resolves the open case that it came from', async ({ server, moderator, buyer, reportedRequest }) => {
    await suspendFromCase(moderator, buyer, 'reportCases', reportedRequest.caseId);
    expect(await server.readCollection('reportQueue')).toEqual([]);
    expect(await server.readCollection('reports')).toMatchObject([{ status: 'resolved' }]);
  });

  test('can follow a takedown in the same case', async ({ server, moderator, buyer, reportedRequest }) => {
    await moderator.runCommand('takeDownReportedListing', { ...reportedRequest, reason: REASON });
    await suspendFromCase(moderator, buyer, 'reportCases', reportedRequest.caseId);
    expect(await server.readDocument('users', buyer.id)).toMatchObject({ suspended: true });
  });

  test('from a dispute leaves the dispute open', async ({ server, moderator, traveler, dispute }) => {
    await suspendFromCase(moderator, traveler, 'disputes', dispute.disputeId);
    expect(await server.readDocument('users', traveler.id)).toMatchObject({ suspended: true });
    expect(await server.readDocument('disputes', dispute.disputeId)).toMatchObject({ status: 'open' });
  });

  test('is refused for a member whom the case is not about', async ({
    moderator,
    traveler,
    reportedRequest,
  }) => {
    await expectRefusal(
      suspendFromCase(moderator, traveler, 'reportCases', reportedRequest.caseId),
      'notFound',
    );
  });

  test('is refused for a member who is already suspended', async ({ moderator, otherMember, buyer }) => {
    await suspendMember(moderator, otherMember, buyer.id);
    await expectRefusal(suspendMember(moderator, otherMember, buyer.id), 'memberAlreadySuspended');
  });

  test('is refused to the moderator who reported', async ({ moderator, buyer }) => {
    const caseId = await submitReport(moderator, 'user', buyer.id);
    await expectRefusal(suspendFromCase(moderator, buyer, 'reportCases', caseId), 'conflictOfInterest');
  });

  test('is refused to a moderator who is a party to the dispute', async ({ moderator, traveler }) => {
    const disputeId = await openDispute(traveler, await playDeal(moderator, traveler, 'funded'));
    await expectRefusal(suspendFromCase(moderator, traveler, 'disputes', disputeId), 'conflictOfInterest');
  });
});

describe('lifting a suspension', () => {
  test('lets the member publish again', async ({ server, moderator, otherMember, buyer }) => {
    await suspendMember(moderator, otherMember, buyer.id);
    await liftSuspension(moderator, buyer);
    await publishRequest(buyer);
    expect(await server.readCollection('requests')).toMatchObject([{ isHidden: false }]);
  });

  test('takes the member off the list of suspended members', async ({
    server,
    moderator,
    otherMember,
    buyer,
  }) => {
    await suspendMember(moderator, otherMember, buyer.id);
    expect(await server.readCollection('suspensions')).toMatchObject([{ ownerId: buyer.id }]);
    await liftSuspension(moderator, buyer);
    expect(await server.readCollection('suspensions')).toEqual([]);
  });

  test('gives the reason to the member and to the log', async ({ server, moderator, otherMember, buyer }) => {
    await suspendMember(moderator, otherMember, buyer.id);
    await liftSuspension(moderator, buyer);
    expect(listNotifications(server, buyer).at(-1)).toMatchObject({
      title: 'Your suspension is lifted',
      body: REASON,
    });
    expect(await server.readCollection('auditEntries')).toContainEqual(
      expect.objectContaining({ action: 'liftSuspension', reason: REASON }),
    );
  });

  test('is refused for a member who is not suspended', async ({ moderator, buyer }) => {
    await expectRefusal(liftSuspension(moderator, buyer), 'memberNotSuspended');
  });

  test('is refused to a moderator who reported in its case', async ({ server, moderator, buyer }) => {
    const reportingModerator = await server.createMember({ isModerator: true });
    await suspendMember(moderator, reportingModerator, buyer.id);
    await expectRefusal(liftSuspension(reportingModerator, buyer), 'conflictOfInterest');
  });

  test('is refused to the suspended moderator', async ({ server, moderator, otherMember }) => {
    const suspendedModerator = await server.createMember({ isModerator: true });
    await suspendMember(moderator, otherMember, suspendedModerator.id);
    await expectRefusal(liftSuspension(suspendedModerator, suspendedModerator), 'moderatorRequired');
  });
});
