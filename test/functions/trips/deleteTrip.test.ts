import { expect } from 'vitest';

import { expectRefusal, test } from '@/test/functions/support/fixtures';
import { setUpTrip } from '@/test/functions/trips/setup';
import { publishOffer } from '@/test/scenarios/listings';

test.for(['cancelled', 'delivered'] as const)(
  'deletes a trip whose only deal is %s',
  async (state, { server }) => {
    const { traveler, tripId, addDeal, readTrip } = await setUpTrip(server);
    await addDeal(state);

    await traveler.runCommand('deleteTrip', { tripId });

    expect(await readTrip()).toBeNull();
  },
);

test.for(['negotiating', 'agreed', 'funded'] as const)(
  'refuses while a deal is %s',
  async (state, { server }) => {
    const { traveler, tripId, addDeal } = await setUpTrip(server);
    await addDeal(state);

    await expectRefusal(traveler.runCommand('deleteTrip', { tripId }), 'tripHasActiveDeal');
  },
);

test('removes the items offered on the trip', async ({ server }) => {
  const { traveler, tripId } = await setUpTrip(server);
  const offerId = await publishOffer(traveler, { tripId });

  await traveler.runCommand('deleteTrip', { tripId });

  expect(await server.readDocument('offers', offerId)).toMatchObject({ state: 'removed' });
});

test('another member cannot delete the trip', async ({ server }) => {
  const { buyer, tripId } = await setUpTrip(server);
  await expectRefusal(buyer.runCommand('deleteTrip', { tripId }), 'notFound');
});
