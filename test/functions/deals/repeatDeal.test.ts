import { expect } from 'vitest';

import { test } from '@/test/functions/deals/fixtures';
import { expectRefusal } from '@/test/functions/support/fixtures';
import { buildTerms, buyItem, playDeal } from '@/test/scenarios/deals';
import { publishOffer } from '@/test/scenarios/listings';
import { uploadPhoto } from '@/test/scenarios/photos';
import { publishTrip } from '@/test/scenarios/trips';
import type { CommandClient } from '@/test/support/commandClient';

function repeatDeal(party: CommandClient, dealId: string) {
  return party.runCommand('repeatDeal', { ...buildTerms(), dealId });
}

test('the owner of a request offers again to the same traveler', async ({ buyer, traveler, readDeal }) => {
  const photoId = await uploadPhoto(buyer);
  const cancelledId = await playDeal(buyer, traveler, 'cancelled', { request: { photos: [photoId] } });

  const { dealId } = await repeatDeal(buyer, cancelledId);

  expect(await readDeal(dealId)).toMatchObject({
    state: 'negotiating',
    photoId,
    turnMemberIds: [traveler.id],
  });
});

test('the owner of an offered item offers the same quantity again', async ({ buyer, traveler, readDeal }) => {
  const { dealId: cancelledId } = await buyItem(buyer, await publishOffer(traveler), { quantity: 2 });
  await traveler.runCommand('cancelDeal', { dealId: cancelledId });

  const { dealId } = await repeatDeal(traveler, cancelledId);

  expect(await readDeal(dealId)).toMatchObject({ quantity: 2, turnMemberIds: [buyer.id] });
});

test('offering again from both sides leads to one deal', async ({ buyer, traveler }) => {
  const cancelledId = await playDeal(buyer, traveler, 'cancelled');
  const { dealId } = await repeatDeal(buyer, cancelledId);
  expect(await repeatDeal(traveler, cancelledId)).toEqual({ dealId, proposalId: null });
});

test('the new deal keeps an open trip', async ({ buyer, traveler, readDeal }) => {
  const tripId = await publishTrip(traveler);
  const { dealId } = await repeatDeal(
    buyer,
    await playDeal(buyer, traveler, 'cancelled', { terms: { tripId } }),
  );
  expect(await readDeal(dealId)).toMatchObject({ tripId });
});

test('the new deal drops a cancelled trip', async ({ buyer, traveler, readDeal }) => {
  const tripId = await publishTrip(traveler);
  const cancelledId = await playDeal(buyer, traveler, 'cancelled', { terms: { tripId } });
  await traveler.runCommand('cancelTrip', { tripId });

  const { dealId } = await repeatDeal(buyer, cancelledId);

  expect(await readDeal(dealId)).toMatchObject({ tripId: null });
});

test('a deal that is not cancelled cannot be repeated', async ({ buyer, traveler }) => {
  await expectRefusal(repeatDeal(buyer, await playDeal(buyer, traveler, 'negotiating')), 'wrongDealState');
});

test('a deal cannot be repeated after a block', async ({ buyer, traveler }) => {
  const cancelledId = await playDeal(buyer, traveler, 'cancelled');
  await traveler.runCommand('blockMember', { memberId: buyer.id });
  await expectRefusal(repeatDeal(buyer, cancelledId), 'memberUnavailable');
});

test('a deal cannot be repeated with a suspended member', async ({ server, buyer, traveler }) => {
  const cancelledId = await playDeal(buyer, traveler, 'cancelled');
  await server.runUnit((unit) => unit.patch('users', traveler.id, { suspended: true }));
  await expectRefusal(repeatDeal(buyer, cancelledId), 'memberUnavailable');
});
