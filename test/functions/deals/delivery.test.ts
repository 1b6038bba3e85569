import { expect } from 'vitest';

import { addDays, getUtcDay } from '@/shared/calendar/day';
import { dealCommands } from '@/shared/deals/commands';
import { DAY_MS } from '@/shared/limits';
import { test as emulatorTest } from '@/test/functions/deals/fixtures';
import { expectRefusal } from '@/test/functions/support/fixtures';
import { buildTerms, confirmHandover, playDeal, uploadProof } from '@/test/scenarios/deals';
import { uploadPhoto } from '@/test/scenarios/photos';
import { LIMA } from '@/test/scenarios/places';

const test = emulatorTest.extend({ database: 'memory' });

const LATER_DAY = addDays(getUtcDay(Date.now()), 20);
const LATER_TIME = `${LATER_DAY}T09:00`;

test('the timeline records each step of a delivered deal', async ({ buyer, traveler, readDeal }) => {
  const { timeline } = await readDeal(await playDeal(buyer, traveler, 'delivered'));
  expect(timeline.map(({ actor, action }) => `${actor} ${action}`)).toEqual([
    'traveler propose',
    'buyer accept',
    'system fund',
    'traveler uploadProof',
    'traveler markInTransit',
    'traveler confirmHandover',
  ]);
});

test('a step notifies only the other party', async ({ server, buyer, traveler }) => {
  await playDeal(buyer, traveler, 'in_transit');
  expect(
    server.notifications.filter(({ event }) => event.title === 'Test Member is on the way'),
  ).toMatchObject([{ userId: buyer.id }]);
});

test('no notification or chat line contains the handover place', async ({ server, buyer, traveler }) => {
  await playDeal(buyer, traveler, 'delivered', { terms: { handoverPlace: 'Unique Place 7' } });
  const records = [
    server.notifications,
    await server.readCollection('inboxItems'),
    await server.readCollection('messages'),
  ];
  expect(JSON.stringify(records)).not.toContain('Unique Place 7');
});

test('every command on another member’s deal is refused as not found', async ({
  buyer,
  traveler,
  otherMember,
}) => {
  const dealId = await playDeal(buyer, traveler, 'in_transit');
  const input = {
    ...buildTerms(),
    dealId,
    proposalId: 'id',
    photoId: 'id',
    localTime: LATER_TIME,
    isAccepted: true,
    token: 'token',
    code: '123456',
    stars: 5,
  };
  const { makeOffer, buyItem, ...commandsOnDeal } = dealCommands;
  for (const name of Object.keys(commandsOnDeal) as (keyof typeof commandsOnDeal)[]) {
    await expectRefusal(otherMember.runCommand(name, input), 'notFound');
  }
});

test('the receipt is visible to the two parties and to moderators only', async ({
  server,
  buyer,
  traveler,
}) => {
  await playDeal(buyer, traveler, 'purchased');
  expect(await server.readCollection('photos')).toMatchObject([
    { audience: { memberIds: [buyer.id, traveler.id], includesModerators: true }, deleteAt: null },
  ]);
});

test('another member’s photo is refused as a receipt', async ({ buyer, traveler }) => {
  const dealId = await playDeal(buyer, traveler, 'funded');
  await expectRefusal(
    traveler.runCommand('uploadProof', { dealId, photoId: await uploadPhoto(buyer) }),
    'photoUnavailable',
  );
});

test('suspended members can finish a funded deal', async ({ server, buyer, traveler, readDeal }) => {
  const dealId = await playDeal(buyer, traveler, 'funded');
  await server.runUnit((unit) =>
    [buyer, traveler].forEach(({ id }) => unit.patch('users', id, { suspended: true })),
  );
  await uploadProof(traveler, dealId);
  await traveler.runCommand('markInTransit', { dealId });
  await confirmHandover(buyer, traveler, dealId);
  expect((await readDeal(dealId)).state).toBe('delivered');
});

test('cancelling a funded deal refunds its Payment', async ({ buyer, traveler, readDeal }) => {
  const dealId = await playDeal(buyer, traveler, 'funded');
  await buyer.runCommand('cancelDeal', { dealId, confirmsRefund: true });
  expect(await readDeal(dealId)).toMatchObject({ state: 'cancelled', paymentStatus: 'refunded' });
});

test('a cancellation that was confirmed before funding does not become a refund', async ({
  buyer,
  traveler,
}) => {
  const dealId = await playDeal(buyer, traveler, 'funded');
  await expectRefusal(
    traveler.runCommand('cancelDeal', { dealId, confirmsRefund: false }),
    'dealFundedMeanwhile',
  );
});

test('a purchased deal cannot be cancelled', async ({ buyer, traveler }) => {
  const dealId = await playDeal(buyer, traveler, 'purchased');
  await expectRefusal(buyer.runCommand('cancelDeal', { dealId, confirmsRefund: true }), 'wrongDealState');
});

test('an accepted meeting time moves the timer but not the terms', async ({ buyer, traveler, readDeal }) => {
  const dealId = await playDeal(buyer, traveler, 'funded', { request: { destination: LIMA } });
  const { handoverAt } = await readDeal(dealId);
  await traveler.runCommand('proposeMeeting', { dealId, localTime: LATER_TIME });
  await buyer.runCommand('answerMeeting', { dealId, localTime: LATER_TIME, isAccepted: true });
  expect(await readDeal(dealId)).toMatchObject({
    handoverAt,
    timerAt: Date.parse(`${LATER_TIME}-05:00`) + 14 * DAY_MS,
  });
});

test('a declined meeting time leaves the timer as it was', async ({ buyer, traveler, readDeal }) => {
  const dealId = await playDeal(buyer, traveler, 'funded');
  const { timerAt } = await readDeal(dealId);
  await buyer.runCommand('proposeMeeting', { dealId, localTime: LATER_TIME });
  await traveler.runCommand('answerMeeting', { dealId, localTime: LATER_TIME, isAccepted: false });
  expect(await readDeal(dealId)).toMatchObject({ timerAt, meeting: null, pendingMeeting: null });
});

test('a meeting time that has been replaced cannot be accepted', async ({ buyer, traveler }) => {
  const dealId = await playDeal(buyer, traveler, 'funded');
  await traveler.runCommand('proposeMeeting', { dealId, localTime: LATER_TIME });
  await traveler.runCommand('proposeMeeting', { dealId, localTime: `${LATER_DAY}T23:00` });
  await expectRefusal(
    buyer.runCommand('answerMeeting', { dealId, localTime: LATER_TIME, isAccepted: true }),
    'proposalNotPending',
  );
});
