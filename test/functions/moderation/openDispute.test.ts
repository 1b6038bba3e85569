import { expect } from 'vitest';

import { DAY_MS } from '@/shared/limits';
import { listNotifications, test as emulatorTest } from '@/test/functions/moderation/fixtures';
import { expectRefusal } from '@/test/functions/support/fixtures';
import { playDeal } from '@/test/scenarios/deals';
import { openDispute, withdrawDispute } from '@/test/scenarios/moderation';
import { uploadPhoto } from '@/test/scenarios/photos';

const test = emulatorTest.extend({ database: 'memory' });

test.for([
  ['buyer', 'funded'],
  ['traveler', 'funded'],
  ['buyer', 'purchased'],
  ['traveler', 'purchased'],
  ['traveler', 'in_transit'],
] as const)(
  'the %s disputes a deal that is %s',
  async ([role, state], { server, buyer, traveler, readDeal }) => {
    const party = { buyer, traveler }[role];
    const dealId = await playDeal(buyer, traveler, state);
    const disputeId = await openDispute(party, dealId, { reason: ' Wrong colour ' });
    expect(await readDeal(dealId)).toMatchObject({ state: 'disputed', disputeId, timerAt: null });
    expect(await server.readDocument('disputes', disputeId)).toMatchObject({
      dealId,
      openedBy: party.id,
      reason: 'Wrong colour',
      status: 'open',
      decision: null,
    });
  },
);

test.for(['agreed', 'delivered'] as const)(
  'a deal that is %s cannot be disputed',
  async (state, { buyer, traveler }) => {
    await expectRefusal(openDispute(buyer, await playDeal(buyer, traveler, state)), 'wrongDealState');
  },
);

test('the buyer disputes an in_transit deal only from 14 days after the handover time', async ({
  server,
  buyer,
  traveler,
  readDeal,
}) => {
  const dealId = await playDeal(buyer, traveler, 'in_transit');
  server.advanceTime((await readDeal(dealId)).handoverAt + 14 * DAY_MS - server.getTime() - 1);
  await expectRefusal(openDispute(buyer, dealId), 'disputeTooEarly');
  server.advanceTime(1);
  await openDispute(buyer, dealId);
  expect(await readDeal(dealId)).toMatchObject({ state: 'disputed' });
});

test('a stranger cannot dispute a deal', async ({ buyer, traveler, otherMember }) => {
  await expectRefusal(openDispute(otherMember, await playDeal(buyer, traveler, 'funded')), 'notFound');
});

test('a dispute needs a reason', async ({ buyer }) => {
  await expect(openDispute(buyer, 'deal1', { reason: '  ' })).rejects.toMatchObject({
    refusal: { field: 'reason', message: 'Reason is required' },
  });
});

emulatorTest(
  'when both parties open a dispute at once, one dispute exists',
  async ({ server, buyer, traveler }) => {
    const dealId = await playDeal(buyer, traveler, 'funded');
    await Promise.allSettled([openDispute(buyer, dealId), openDispute(traveler, dealId)]);
    expect(await server.readCollection('disputes')).toHaveLength(1);
  },
);

test('evidence is kept for both parties and moderators', async ({ server, buyer, traveler }) => {
  const photoId = await uploadPhoto(buyer);
  await openDispute(buyer, await playDeal(buyer, traveler, 'funded'), { evidence: [photoId] });
  expect(await server.readDocument('photos', photoId)).toMatchObject({
    audience: { memberIds: [buyer.id, traveler.id], includesModerators: true },
    deleteAt: null,
  });
});

test('another member’s photo is refused as evidence', async ({ buyer, traveler }) => {
  const dealId = await playDeal(buyer, traveler, 'funded');
  await expectRefusal(
    openDispute(buyer, dealId, { evidence: [await uploadPhoto(traveler)] }),
    'photoUnavailable',
  );
});

test('the case file has the terms, the receipt and the timeline', async ({ server, dispute, readDeal }) => {
  const { proofUrl, timeline } = await readDeal(dispute.dealId);
  expect(await server.readDocument('disputes', dispute.disputeId)).toMatchObject({
    caseFile: { itemPrice: 10_000, reward: 2000, total: 12_000, currency: 'EUR', proofUrl, timeline },
  });
});

test('the case file does not have the handover place', async ({ server, buyer, traveler }) => {
  const handoverPlace = 'Under the station clock';
  await openDispute(buyer, await playDeal(buyer, traveler, 'purchased', { terms: { handoverPlace } }));
  expect(JSON.stringify(await server.readCollection('disputes'))).not.toContain(handoverPlace);
});

test('the other party is told of the dispute', async ({ server, traveler, dispute }) => {
  expect(listNotifications(server, traveler).at(-1)).toMatchObject({
    title: 'Test Member opened a dispute',
    link: `/deals/${dispute.dealId}`,
  });
});

test('a dispute voids the handover code, even when it is withdrawn', async ({ buyer, traveler }) => {
  const dealId = await playDeal(buyer, traveler, 'in_transit');
  const { token } = await buyer.runCommand('issueHandoverCode', { dealId });
  await withdrawDispute(traveler, buyer, await openDispute(traveler, dealId));
  await expectRefusal(
    traveler.runCommand('confirmHandoverByToken', { dealId, token }),
    'handoverCodeNotIssued',
  );
});

test('the timer opens a dispute that waits for both parties’ statements', async ({
  server,
  buyer,
  traveler,
  readDeal,
}) => {
  const dealId = await playDeal(buyer, traveler, 'in_transit');
  server.advanceTime((await readDeal(dealId)).handoverAt + 30 * DAY_MS - server.getTime());
  await server.runSweep();
  expect(await server.readCollection('disputes')).toMatchObject([{ dealId, openedBy: null, status: 'open' }]);
  expect(await readDeal(dealId)).toMatchObject({ turnMemberIds: [buyer.id, traveler.id] });
});
