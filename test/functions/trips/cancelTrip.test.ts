import { expect } from 'vitest';

import { expectRefusal, test } from '@/test/functions/support/fixtures';
import { findNotifications, setUpTrip } from '@/test/functions/trips/setup';
import { buyItem } from '@/test/scenarios/deals';
import { publishOffer } from '@/test/scenarios/listings';

test.for(['negotiating', 'agreed'] as const)('cancels a deal that is %s', async (state, { server }) => {
  const { traveler, tripId, addDeal } = await setUpTrip(server);
  const dealId = await addDeal(state);

  await traveler.runCommand('cancelTrip', { tripId });

  expect(await server.readDocument('deals', dealId)).toMatchObject({
    state: 'cancelled',
    cancelReason: 'tripCancelled',
  });
});

test('releases the request and the weight of an agreed deal', async ({ server }) => {
  const { traveler, tripId, addDeal, readTrip } = await setUpTrip(server);
  await addDeal('agreed');

  await traveler.runCommand('cancelTrip', { tripId });

  expect(await server.readCollection('requests')).toMatchObject([{ state: 'open' }]);
  expect(await readTrip()).toMatchObject({ state: 'cancelled', reservedGrams: 0 });
});

test('leaves a funded deal in escrow', async ({ server }) => {
  const { traveler, tripId, addDeal } = await setUpTrip(server);
  const dealId = await addDeal('funded');

  await traveler.runCommand('cancelTrip', { tripId });

  expect(await server.readDocument('deals', dealId)).toMatchObject({
    state: 'funded',
    paymentStatus: 'held',
  });
});

test('sends the escrow notification for a funded deal only', async ({ server }) => {
  const { buyer, traveler, tripId, addDeal } = await setUpTrip(server);
  await addDeal('agreed');
  const fundedDealId = await addDeal('funded');

  await traveler.runCommand('cancelTrip', { tripId });

  expect(findNotifications(server, 'Trip cancelled')).toMatchObject([
    { userId: buyer.id, event: { link: `/deals/${fundedDealId}` } },
  ]);
});

test('removes an offered item, also one that an agreed deal had sold out', async ({ server }) => {
  const { buyer, traveler, tripId } = await setUpTrip(server);
  const offerId = await publishOffer(traveler, { tripId, qtyAvailable: 1 });
  await traveler.runCommand('acceptTerms', await buyItem(buyer, offerId));

  await traveler.runCommand('cancelTrip', { tripId });

  expect(await server.readDocument('offers', offerId)).toMatchObject({ state: 'removed' });
});

test('keeps an offered item that is not on the trip', async ({ server }) => {
  const { traveler, tripId } = await setUpTrip(server);
  const offerId = await publishOffer(traveler);

  await traveler.runCommand('cancelTrip', { tripId });

  expect(await server.readDocument('offers', offerId)).toMatchObject({ state: 'active' });
});

test('another member cannot cancel the trip', async ({ server }) => {
  const { buyer, tripId } = await setUpTrip(server);
  await expectRefusal(buyer.runCommand('cancelTrip', { tripId }), 'notFound');
});
