import { expect } from 'vitest';

import { test } from '@/test/functions/support/fixtures';
import type { TestBackend } from '@/test/functions/support/testBackend';
import { findNotifications, setServerTime, setUpTrip } from '@/test/functions/trips/setup';
import { buyItem } from '@/test/scenarios/deals';
import { publishOffer } from '@/test/scenarios/listings';

/** Offers three units on a trip that ends within a day, which is before any timer of a deal. */
async function setUpOffer(server: TestBackend) {
  setServerTime(server, '2099-03-01T12:00Z');
  const { buyer, traveler, tripId } = await setUpTrip(server, {
    departAt: '2099-03-01',
    arriveAt: '2099-03-01',
  });
  const offerId = await publishOffer(traveler, { tripId });
  return {
    traveler,
    readOffer: () => server.readDocument('offers', offerId),
    openDeal: () => buyItem(buyer, offerId, { handoverLocalTime: '2099-03-05T18:00' }),
  };
}

async function completeTrip(server: TestBackend) {
  setServerTime(server, '2099-03-02T12:00Z');
  await server.runSweep();
}

test('an offered item is sold out once its trip has completed', async ({ server }) => {
  const { readOffer } = await setUpOffer(server);
  await completeTrip(server);
  expect(await readOffer()).toMatchObject({ state: 'soldout', qtyAvailable: 0 });
});

test('the traveler is notified of the unsold item', async ({ server }) => {
  await setUpOffer(server);
  await completeTrip(server);
  expect(findNotifications(server, 'no longer for sale')).toHaveLength(1);
});

test('a negotiating deal on the item is cancelled with the reason', async ({ server }) => {
  const { openDeal } = await setUpOffer(server);
  const { dealId } = await openDeal();

  await completeTrip(server);

  expect(await server.readDocument('deals', dealId)).toMatchObject({
    state: 'cancelled',
    cancelReason: 'tripCompleted',
  });
});

test('an agreed deal on the item continues', async ({ server }) => {
  const { traveler, openDeal } = await setUpOffer(server);
  const proposal = await openDeal();
  await traveler.runCommand('acceptTerms', proposal);

  await completeTrip(server);

  expect(await server.readDocument('deals', proposal.dealId)).toMatchObject({ state: 'agreed' });
});

test('cancelling an agreed deal after the trip returns no stock', async ({ server }) => {
  const { traveler, openDeal, readOffer } = await setUpOffer(server);
  const proposal = await openDeal();
  await traveler.runCommand('acceptTerms', proposal);
  await completeTrip(server);

  await traveler.runCommand('cancelDeal', { dealId: proposal.dealId });

  expect(await readOffer()).toMatchObject({ state: 'soldout' });
});
