import { expect } from 'vitest';

import { HOUR_MS, RATE_LIMITS } from '@/shared/limits';
import { listNotifications, REASON, test } from '@/test/functions/moderation/fixtures';
import { expectRefusal } from '@/test/functions/support/fixtures';
import { playDeal } from '@/test/scenarios/deals';
import { publishOffer, publishRequest } from '@/test/scenarios/listings';
import { submitReport } from '@/test/scenarios/moderation';
import { uploadPhoto } from '@/test/scenarios/photos';

test('a report is stored with its reporter, target and reason', async ({ server, buyer, traveler }) => {
  await submitReport(buyer, 'user', traveler.id, { category: 'abuse', reason: ' Insults in chat ' });
  expect(await server.readCollection('reports')).toMatchObject([
    {
      reporterId: buyer.id,
      targetType: 'user',
      targetId: traveler.id,
      category: 'abuse',
      reason: 'Insults in chat',
      status: 'open',
    },
  ]);
});

test.for([
  ['request', publishRequest],
  ['offer', publishOffer],
] as const)(
  'the case of a reported %s is about its owner',
  async ([targetType, publishListing], { server, buyer, otherMember }) => {
    const caseId = await submitReport(
      otherMember,
      targetType,
      await publishListing(buyer, { title: 'Tea set' }),
    );
    expect(await server.readDocument('reportCases', caseId)).toMatchObject({
      memberIds: [buyer.id],
      content: { title: 'Tea set' },
    });
  },
);

test('the case of a reported deal is about both parties', async ({ server, buyer, traveler }) => {
  const caseId = await submitReport(traveler, 'deal', await playDeal(buyer, traveler, 'agreed'));
  expect(await server.readDocument('reportCases', caseId)).toMatchObject({
    memberIds: [buyer.id, traveler.id],
  });
});

test('the case of a reported deal does not have the handover place', async ({ server, buyer, traveler }) => {
  const handoverPlace = 'Under the station clock';
  await submitReport(buyer, 'deal', await playDeal(buyer, traveler, 'agreed', { terms: { handoverPlace } }));
  expect(JSON.stringify(await server.readCollection('reportCases'))).not.toContain(handoverPlace);
});

test('a stranger cannot report a deal', async ({ buyer, traveler, otherMember }) => {
  await expectRefusal(
    submitReport(otherMember, 'deal', await playDeal(buyer, traveler, 'agreed')),
    'notFound',
  );
});

test.for(['user', 'request', 'offer', 'deal'] as const)(
  'an unknown %s cannot be reported',
  async (targetType, { buyer }) => {
    await expectRefusal(submitReport(buyer, targetType, 'unknown'), 'notFound');
  },
);

test('a deleted listing cannot be reported', async ({ buyer, otherMember }) => {
  const requestId = await publishRequest(buyer);
  await buyer.runCommand('deleteRequest', { requestId });
  await expectRefusal(submitReport(otherMember, 'request', requestId), 'notFound');
});

test('a member cannot report themselves', async ({ buyer }) => {
  await expectRefusal(submitReport(buyer, 'user', buyer.id), 'ownReportTarget');
});

test('a member cannot report their own listing', async ({ buyer }) => {
  await expectRefusal(submitReport(buyer, 'request', await publishRequest(buyer)), 'ownReportTarget');
});

test('the category "other" needs details', async ({ buyer, traveler }) => {
  await expect(
    submitReport(buyer, 'user', traveler.id, { category: 'other', reason: ' ' }),
  ).rejects.toMatchObject({
    refusal: { field: 'reason', message: 'Tell us what is wrong' },
  });
});

test('the target is not told of a report', async ({ server, buyer, traveler }) => {
  await submitReport(buyer, 'user', traveler.id);
  expect(listNotifications(server, traveler)).toEqual([]);
});

test('a reporter has one open report on a target', async ({ otherMember, reportedRequest }) => {
  await expectRefusal(submitReport(otherMember, 'request', reportedRequest.requestId), 'alreadyReported');
});

test('a report after a decision opens a new case', async ({
  server,
  moderator,
  otherMember,
  reportedRequest,
}) => {
  await moderator.runCommand('dismissReports', { ...reportedRequest, reason: REASON });
  const caseId = await submitReport(otherMember, 'request', reportedRequest.requestId);
  expect(caseId).not.toBe(reportedRequest.caseId);
  expect(await server.readCollection('reportQueue')).toMatchObject([{ id: caseId }]);
});

test('a later report joins the case and keeps its position in the queue', async ({
  server,
  traveler,
  reportedRequest,
}) => {
  const firstReportedAt = server.getTime();
  server.advanceTime(HOUR_MS);
  await submitReport(traveler, 'request', reportedRequest.requestId, { category: 'spam' });
  expect(await server.readCollection('reportCases')).toMatchObject([
    { reportCount: 2, categories: ['scam', 'spam'] },
  ]);
  expect(await server.readCollection('reportQueue')).toEqual([
    { id: reportedRequest.caseId, createdAt: firstReportedAt },
  ]);
});

test('simultaneous first reports share one case', async ({
  server,
  buyer,
  traveler,
  otherMember,
  moderator,
}) => {
  await Promise.all(
    [traveler, otherMember, moderator].map((reporter) => submitReport(reporter, 'user', buyer.id)),
  );
  expect(await server.readCollection('reportCases')).toMatchObject([{ reportCount: 3 }]);
});

test('reported photos outlast the deletion of their listing', async ({ server, buyer, otherMember }) => {
  const photoId = await uploadPhoto(buyer);
  const requestId = await publishRequest(buyer, { photos: [photoId] });
  await submitReport(otherMember, 'request', requestId);
  await buyer.runCommand('deleteRequest', { requestId });
  expect(await server.readDocument('photos', photoId)).toMatchObject({ deleteAt: null });
});

test('a report over the hourly limit is refused with the limit', async ({ server, buyer, traveler }) => {
  const targets = await Promise.all(
    Array.from({ length: RATE_LIMITS.reports.maxCount }, () => server.createMember()),
  );
  for (const target of targets) await submitReport(buyer, 'user', target.id);
  await expect(submitReport(buyer, 'user', traveler.id)).rejects.toThrow('limit of 30 reports an hour');
});
