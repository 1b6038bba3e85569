import { expect } from 'vitest';

import { test } from '@/test/functions/deals/fixtures';
import { expectRefusal } from '@/test/functions/support/fixtures';
import { buyItem, makeOffer, playDeal } from '@/test/scenarios/deals';
import { publishOffer, publishRequest } from '@/test/scenarios/listings';
import { payByPayPal } from '@/test/scenarios/money';
import { publishTrip } from '@/test/scenarios/trips';

test.for([
  ['negotiating', 'open'],
  ['agreed', 'matched'],
  ['cancelled', 'open'],
  ['delivered', 'closed'],
] as const)(
  'a deal in state %s leaves its request %s',
  async ([dealState, requestState], { server, buyer, traveler }) => {
    await playDeal(buyer, traveler, dealState);
    expect(await server.readCollection('requests')).toMatchObject([{ state: requestState }]);
  },
);

test('a rival deal cannot be agreed while the request is matched', async ({
  buyer,
  traveler,
  otherMember,
}) => {
  const requestId = await publishRequest(buyer);
  const rival = await makeOffer(otherMember, requestId);
  await buyer.runCommand('acceptTerms', await makeOffer(traveler, requestId));
  await expectRefusal(buyer.runCommand('acceptTerms', rival), 'requestTaken');
});

test('funding cancels the rival deals on the request, with the reason', async ({
  buyer,
  traveler,
  otherMember,
  readDeal,
}) => {
  const requestId = await publishRequest(buyer);
  const winner = await makeOffer(traveler, requestId);
  const rival = await makeOffer(otherMember, requestId);
  await buyer.runCommand('acceptTerms', winner);
  await payByPayPal(buyer, winner.dealId);

  expect(await readDeal(winner.dealId)).toMatchObject({ state: 'funded' });
  expect(await readDeal(rival.dealId)).toMatchObject({ state: 'cancelled', cancelReason: 'rivalFunded' });
});

test('agreement takes the deal’s quantity from the stock, and cancelling returns it', async ({
  server,
  buyer,
  traveler,
}) => {
  const proposal = await buyItem(buyer, await publishOffer(traveler, { qtyAvailable: 3 }), { quantity: 2 });
  await traveler.runCommand('acceptTerms', proposal);
  expect(await server.readCollection('offers')).toMatchObject([{ qtyAvailable: 1 }]);

  await buyer.runCommand('cancelDeal', { dealId: proposal.dealId });
  expect(await server.readCollection('offers')).toMatchObject([{ qtyAvailable: 3 }]);
});

test('cancelling a negotiation adds no stock', async ({ server, buyer, traveler }) => {
  const { dealId } = await buyItem(buyer, await publishOffer(traveler, { qtyAvailable: 3 }));
  await buyer.runCommand('cancelDeal', { dealId });
  expect(await server.readCollection('offers')).toMatchObject([{ qtyAvailable: 3 }]);
});

test('of two simultaneous acceptances for the last item, one is told that it sold out', async ({
  buyer,
  traveler,
  otherMember,
}) => {
  const offerId = await publishOffer(traveler, { qtyAvailable: 1 });
  const proposals = [await buyItem(buyer, offerId), await buyItem(otherMember, offerId)];
  const outcomes = await Promise.allSettled(
    proposals.map((proposal) => traveler.runCommand('acceptTerms', proposal)),
  );
  expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { refusal: { code: 'offerSoldOut' } } },
  ]);
});

test.for([
  { qtyAvailable: 1, expected: { state: 'cancelled', cancelReason: 'soldOut' } },
  { qtyAvailable: 2, expected: { state: 'negotiating' } },
])(
  'funding one of $qtyAvailable units leaves a rival deal $expected.state',
  async ({ qtyAvailable, expected }, { buyer, traveler, otherMember, readDeal }) => {
    const offerId = await publishOffer(traveler, { qtyAvailable });
    const winner = await buyItem(buyer, offerId);
    const rival = await buyItem(otherMember, offerId);
    await traveler.runCommand('acceptTerms', winner);
    await payByPayPal(buyer, winner.dealId);
    expect(await readDeal(rival.dealId)).toMatchObject(expected);
  },
);

test('agreement reserves the weight on the trip, and a refund frees it', async ({
  server,
  buyer,
  traveler,
  readDeal,
}) => {
  const dealId = await playDeal(buyer, traveler, 'funded', {
    terms: { tripId: await publishTrip(traveler) },
  });
  const { weightGrams } = await readDeal(dealId);
  expect(weightGrams).toBeGreaterThan(0);
  expect(await server.readCollection('trips')).toMatchObject([{ reservedGrams: weightGrams }]);

  await traveler.runCommand('cancelDeal', { dealId, confirmsRefund: true });
  expect(await server.readCollection('trips')).toMatchObject([{ reservedGrams: 0 }]);
});
