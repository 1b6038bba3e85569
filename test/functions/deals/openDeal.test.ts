import { expect } from 'vitest';

import { test } from '@/test/functions/deals/fixtures';
import { expectRefusal } from '@/test/functions/support/fixtures';
import { buildTerms, buyItem, makeOffer, playDeal } from '@/test/scenarios/deals';
import { buildRequestInput, publishOffer, publishRequest } from '@/test/scenarios/listings';
import { uploadPhoto } from '@/test/scenarios/photos';
import { LIMA } from '@/test/scenarios/places';
import { publishTrip } from '@/test/scenarios/trips';

test('an offer opens a negotiating deal that is the buyer’s turn', async ({ buyer, traveler, readDeal }) => {
  const { dealId, proposalId } = await makeOffer(traveler, await publishRequest(buyer));
  expect(await readDeal(dealId)).toMatchObject({
    state: 'negotiating',
    pendingProposal: { id: proposalId },
    turnMemberIds: [buyer.id],
  });
});

test('an offer appears in the chat as one term card', async ({ server, buyer, traveler }) => {
  const { proposalId } = await makeOffer(traveler, await publishRequest(buyer));
  expect(await server.readCollection('messages')).toMatchObject([
    { kind: 'proposal', proposalId, senderId: traveler.id },
  ]);
});

test('19.99 × 3 + 0.10 is a total of exactly 60.07', async ({ buyer, traveler, readDeal }) => {
  const dealId = await playDeal(buyer, traveler, 'agreed', {
    request: { quantity: 3 },
    terms: { itemPrice: 1999, reward: 10 },
  });
  expect((await readDeal(dealId)).total).toBe(6007);
});

test('the handover time is resolved in the destination’s time zone', async ({
  buyer,
  traveler,
  readDeal,
}) => {
  const deal = await readDeal(
    await playDeal(buyer, traveler, 'negotiating', { request: { destination: LIMA } }),
  );
  expect(deal.handoverAt).toBe(Date.parse(`${deal.handoverLocalTime}-05:00`));
});

test('a second offer leads to the same active deal', async ({ buyer, traveler }) => {
  const requestId = await publishRequest(buyer);
  const { dealId } = await makeOffer(traveler, requestId);
  expect(await traveler.runCommand('makeOffer', { ...buildTerms(), requestId })).toEqual({
    dealId,
    proposalId: null,
  });
});

test('two simultaneous Buy commands open one deal', async ({ server, buyer, traveler }) => {
  const input = { ...buildTerms(), offerId: await publishOffer(traveler), quantity: 1 };
  await Promise.all([buyer.runCommand('buyItem', input), buyer.runCommand('buyItem', input)]);
  expect(await server.readCollection('deals')).toHaveLength(1);
});

test('an offer after a cancelled deal opens a new deal', async ({ buyer, traveler }) => {
  const requestId = await publishRequest(buyer);
  const { dealId } = await makeOffer(traveler, requestId);
  await traveler.runCommand('cancelDeal', { dealId });
  expect((await makeOffer(traveler, requestId)).dealId).not.toBe(dealId);
});

test('editing the listing leaves the deal unchanged', async ({ buyer, traveler, readDeal }) => {
  const requestId = await publishRequest(buyer);
  const { dealId } = await makeOffer(traveler, requestId);
  const deal = await readDeal(dealId);
  await buyer.runCommand('editRequest', {
    ...buildRequestInput({ title: 'Teapot', quantity: 5, currency: 'USD' }),
    requestId,
  });
  expect(await readDeal(dealId)).toEqual(deal);
});

test.for([{ quantity: 2 }, { currency: 'USD' }])(
  'an offer priced before the listing changed to %j is refused',
  async (changes, { buyer, traveler }) => {
    const requestId = await publishRequest(buyer, changes);
    await expectRefusal(
      makeOffer(traveler, requestId, { expectedItem: { currency: 'EUR', quantity: 1 } }),
      'dealListingChanged',
    );
  },
);

test('the deal’s photo outlives the listing', async ({ server, buyer, traveler }) => {
  const photoId = await uploadPhoto(buyer);
  const requestId = await publishRequest(buyer, { photos: [photoId] });
  await makeOffer(traveler, requestId);
  await buyer.runCommand('deleteRequest', { requestId });
  expect(await server.readDocument('photos', photoId)).toMatchObject({ audience: 'public', deleteAt: null });
});

test.for([
  { terms: { reward: 0 }, field: 'reward', message: 'Reward must be greater than 0' },
  { terms: { itemPrice: 1_000_001 }, field: 'itemPrice', message: 'Item price can be at most 10,000 EUR' },
  { terms: { handoverPlace: '  ' }, field: 'handoverPlace', message: 'Handover place is required' },
  {
    terms: { handoverLocalTime: '2020-03-01T18:00' },
    field: 'handoverLocalTime',
    message: 'That time has already passed in Lisbon. Propose a later one.',
  },
  {
    terms: { handoverLocalTime: '9999-03-01T18:00' },
    field: 'handoverLocalTime',
    message: 'That is too far ahead. Propose a time within 730 days.',
  },
])('the terms $terms are refused beside $field', async ({ terms, field, message }, { buyer, traveler }) => {
  await expect(makeOffer(traveler, await publishRequest(buyer), terms)).rejects.toMatchObject({
    refusal: { field, message },
  });
});

test('990.50 TWD is refused, because only PayPal carries TWD and it takes whole units', async ({
  buyer,
  traveler,
}) => {
  const requestId = await publishRequest(buyer, { currency: 'TWD' });
  await expectRefusal(makeOffer(traveler, requestId, { itemPrice: 90_000, reward: 9050 }), 'termsNotPayable');
});

test('a member cannot make an offer on their own request', async ({ buyer }) => {
  await expectRefusal(makeOffer(buyer, await publishRequest(buyer)), 'dealWithSelf');
});

test('a member cannot buy their own offered item', async ({ traveler }) => {
  await expectRefusal(buyItem(traveler, await publishOffer(traveler)), 'dealWithSelf');
});

test('a quantity above the stock is refused', async ({ buyer, traveler }) => {
  await expectRefusal(
    buyItem(buyer, await publishOffer(traveler, { qtyAvailable: 2 }), { quantity: 3 }),
    'offerStockTooLow',
  );
});

test('an offer cannot name another member’s trip', async ({ buyer, traveler, otherMember }) => {
  await expectRefusal(
    makeOffer(traveler, await publishRequest(buyer), { tripId: await publishTrip(otherMember) }),
    'notFound',
  );
});

test.for(['cancelled', 'completed'] as const)(
  'an offer cannot name a %s trip',
  async (state, { server, buyer, traveler }) => {
    const tripId = await publishTrip(traveler);
    await server.runUnit((unit) => unit.patch('trips', tripId, { state }));
    await expectRefusal(makeOffer(traveler, await publishRequest(buyer), { tripId }), 'dealTripUnavailable');
  },
);

test('a blocked member cannot start a deal', async ({ server, buyer, traveler }) => {
  await server.backend.firestore
    .doc(`blocks/${buyer.id}_${traveler.id}`)
    .set({ ownerId: buyer.id, blockedId: traveler.id });
  await expectRefusal(makeOffer(traveler, await publishRequest(buyer)), 'memberUnavailable');
});

test('a suspended member cannot start a deal', async ({ server, buyer, traveler }) => {
  await server.runUnit((unit) => unit.patch('users', traveler.id, { suspended: true }));
  await expectRefusal(makeOffer(traveler, await publishRequest(buyer)), 'accountSuspended');
});
