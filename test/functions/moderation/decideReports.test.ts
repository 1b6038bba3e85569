import { describe, expect } from 'vitest';

import { LIMITS } from '@/shared/limits';
import { getReportId } from '@/shared/moderation/reports';
import { listNotifications, REASON, test as emulatorTest } from '@/test/functions/moderation/fixtures';
import { requireDocument } from '@/test/functions/money/support';
import { expectRefusal } from '@/test/functions/support/fixtures';
import { advanceAgreedDeal, makeOffer } from '@/test/scenarios/deals';
import { publishOffer, publishRequest } from '@/test/scenarios/listings';
import { submitReport } from '@/test/scenarios/moderation';
import { uploadPhoto } from '@/test/scenarios/photos';

const test = emulatorTest.extend({ database: 'memory' });

describe.for(['dismissReports', 'takeDownReportedListing'] as const)('%s', (commandName) => {
  test('takes the case out of the queue', async ({ server, moderator, reportedRequest }) => {
    await moderator.runCommand(commandName, { ...reportedRequest, reason: REASON });
    expect(await server.readCollection('reportQueue')).toEqual([]);
  });

  test('is logged with its reason', async ({ server, moderator, reportedRequest }) => {
    await moderator.runCommand(commandName, { ...reportedRequest, reason: REASON });
    expect(await server.readCollection('auditEntries')).toMatchObject([
      { moderatorId: moderator.id, subjectPath: `reportCases/${reportedRequest.caseId}`, reason: REASON },
    ]);
  });

  test('is refused for a decided case', async ({ moderator, reportedRequest }) => {
    await moderator.runCommand('dismissReports', { ...reportedRequest, reason: REASON });
    await expectRefusal(
      moderator.runCommand(commandName, { ...reportedRequest, reason: REASON }),
      'reportCaseResolved',
    );
  });

  test('is refused to a moderator who owns the listing', async ({ moderator, otherMember }) => {
    const caseId = await submitReport(otherMember, 'request', await publishRequest(moderator));
    await expectRefusal(moderator.runCommand(commandName, { caseId, reason: REASON }), 'conflictOfInterest');
  });

  test('is refused to a moderator who is one of the reporters', async ({ moderator, reportedRequest }) => {
    const caseId = await submitReport(moderator, 'request', reportedRequest.requestId);
    await expectRefusal(moderator.runCommand(commandName, { caseId, reason: REASON }), 'conflictOfInterest');
  });
});

describe('a dismissal', () => {
  test('gives the reporter the reason', async ({ server, moderator, otherMember, reportedRequest }) => {
    await moderator.runCommand('dismissReports', { ...reportedRequest, reason: REASON });
    expect(await server.readCollection('reports')).toMatchObject([{ status: 'resolved', reply: REASON }]);
    expect(listNotifications(server, otherMember)).toMatchObject([{ body: REASON, link: '/reports' }]);
  });

  test('changes nothing for the target', async ({ server, moderator, buyer, reportedRequest }) => {
    await moderator.runCommand('dismissReports', { ...reportedRequest, reason: REASON });
    expect(await server.readCollection('requests')).toMatchObject([{ state: 'open' }]);
    expect(listNotifications(server, buyer)).toEqual([]);
  });

  test('resolves more than one page of reports', async ({
    server,
    moderator,
    otherMember,
    reportedRequest,
  }) => {
    const { caseId } = reportedRequest;
    const report = await requireDocument(server, 'reports', getReportId(caseId, otherMember.id));
    const reporterIds = Array.from({ length: LIMITS.queryLimit }, (_, index) => `reporter${index}`);
    await server.runUnit((unit) => {
      for (const reporterId of reporterIds)
        unit.set('reports', { ...report, id: getReportId(caseId, reporterId), reporterId });
    });
    await moderator.runCommand('dismissReports', { caseId, reason: REASON });
    const reports = await server.readCollection('reports');
    expect(reports.filter(({ status }) => status === 'resolved')).toHaveLength(LIMITS.queryLimit + 1);
  });
});

describe('a takedown', () => {
  test('removes the listing and closes its photos to the public', async ({
    server,
    moderator,
    traveler,
    otherMember,
  }) => {
    const photoId = await uploadPhoto(traveler);
    const caseId = await submitReport(
      otherMember,
      'offer',
      await publishOffer(traveler, { photos: [photoId] }),
    );
    await moderator.runCommand('takeDownReportedListing', { caseId, reason: REASON });
    expect(await server.readCollection('offers')).toMatchObject([{ state: 'removed' }]);
    expect(await server.readDocument('photos', photoId)).toMatchObject({
      audience: { memberIds: [traveler.id] },
      attachedTo: [],
    });
  });

  test('cancels an unfunded deal on the listing', async ({
    moderator,
    traveler,
    reportedRequest,
    readDeal,
  }) => {
    const { dealId } = await makeOffer(traveler, reportedRequest.requestId);
    await moderator.runCommand('takeDownReportedListing', { ...reportedRequest, reason: REASON });
    expect(await readDeal(dealId)).toMatchObject({ state: 'cancelled', cancelReason: 'listingRemoved' });
  });

  test('leaves a funded deal on the listing', async ({
    moderator,
    buyer,
    traveler,
    reportedRequest,
    readDeal,
  }) => {
    const proposal = await makeOffer(traveler, reportedRequest.requestId);
    await buyer.runCommand('acceptTerms', proposal);
    await advanceAgreedDeal(buyer, traveler, proposal.dealId, 'funded');
    await moderator.runCommand('takeDownReportedListing', { ...reportedRequest, reason: REASON });
    expect(await readDeal(proposal.dealId)).toMatchObject({ state: 'funded' });
  });

  test('tells the owner the reason but not the reporter', async ({
    server,
    moderator,
    buyer,
    otherMember,
    reportedRequest,
  }) => {
    await moderator.runCommand('takeDownReportedListing', { ...reportedRequest, reason: REASON });
    const ownerNotifications = JSON.stringify(listNotifications(server, buyer));
    expect(ownerNotifications).toContain(REASON);
    expect(ownerNotifications).not.toContain(otherMember.id);
  });

  test('tells the reporter the outcome', async ({ server, moderator, otherMember, reportedRequest }) => {
    await moderator.runCommand('takeDownReportedListing', { ...reportedRequest, reason: REASON });
    expect(listNotifications(server, otherMember)).toMatchObject([
      { body: 'We took the listing down. Thank you for telling us.' },
    ]);
  });

  test('is refused for a reported member', async ({ moderator, buyer, traveler }) => {
    const caseId = await submitReport(buyer, 'user', traveler.id);
    await expectRefusal(
      moderator.runCommand('takeDownReportedListing', { caseId, reason: REASON }),
      'targetNotListing',
    );
  });
});
