import { expect } from 'vitest';

import { expectRefusal, test } from '@/test/functions/support/fixtures';
import { DEAL_WEIGHT_GRAMS, findNotifications, setServerTime, setUpTrip } from '@/test/functions/trips/setup';
import { publishOffer } from '@/test/scenarios/listings';
import { LIMA } from '@/test/scenarios/places';
import { createTripInput } from '@/test/scenarios/trips';

const MARCH_DAYS = { departAt: '2099-03-01', arriveAt: '2099-03-03' };

test('a change of days notifies the buyer of an active deal', async ({ server }) => {
  const { buyer, addDeal, editTrip } = await setUpTrip(server);
  const dealId = await addDeal('funded');

  await editTrip(MARCH_DAYS);

  expect(findNotifications(server, 'Trip changed')).toMatchObject([
    { userId: buyer.id, event: { link: `/deals/${dealId}` } },
  ]);
});

test('a change of route writes the new itinerary to the deal chat', async ({ server }) => {
  const { addDeal, editTrip } = await setUpTrip(server, MARCH_DAYS);
  await addDeal('negotiating');

  await editTrip({ to: LIMA });

  expect(await server.readCollection('messages')).toContainEqual(
    expect.objectContaining({
      text: 'The trip now leaves Tokyo on 1 Mar 2099 and arrives in Lima on 3 Mar 2099.',
    }),
  );
});

test('a change of note and capacity notifies nobody', async ({ server }) => {
  const { addDeal, editTrip } = await setUpTrip(server);
  await addDeal('agreed');

  await editTrip({ note: 'No liquids', capacityKg: 12 });

  expect(findNotifications(server, 'Trip changed')).toEqual([]);
});

test('the buyer of a cancelled deal is not notified', async ({ server }) => {
  const { addDeal, editTrip } = await setUpTrip(server);
  await addDeal('cancelled');

  await editTrip(MARCH_DAYS);

  expect(findNotifications(server, 'Trip changed')).toEqual([]);
});

test('the capacity can be reduced to the agreed weight', async ({ server }) => {
  const { addDeal, editTrip, readTrip } = await setUpTrip(server);
  await addDeal('agreed');

  await editTrip({ capacityKg: 3 });

  expect(await readTrip()).toMatchObject({ capacityKg: 3, reservedGrams: DEAL_WEIGHT_GRAMS });
});

test('the capacity cannot be reduced below the agreed weight', async ({ server }) => {
  const { addDeal, editTrip } = await setUpTrip(server);
  await addDeal('agreed');

  await expectRefusal(editTrip({ capacityKg: 2.999 }), 'tripCapacityBelowReserved');
});

test('the days can change while the agreed weight exceeds the capacity', async ({ server }) => {
  const { tripId, editTrip, readTrip } = await setUpTrip(server, { capacityKg: 1 });
  await server.runUnit((unit) => unit.patch('trips', tripId, { reservedGrams: 1500 }));

  await editTrip(MARCH_DAYS);

  expect(await readTrip()).toMatchObject(MARCH_DAYS);
});

test('the arrival can change after the departure day has passed', async ({ server }) => {
  const { editTrip, readTrip } = await setUpTrip(server, MARCH_DAYS);
  setServerTime(server, '2099-03-03T12:00Z');

  await editTrip({ arriveAt: '2099-03-04' });

  expect(await readTrip()).toMatchObject({ state: 'active', arriveAt: '2099-03-04' });
});

test('the departure cannot move to a day that has passed', async ({ server }) => {
  const { editTrip } = await setUpTrip(server);
  await expectRefusal(editTrip({ departAt: '2020-01-01' }), 'tripDayPassed');
});

test('a distant new destination unlinks an offered item and keeps it published', async ({ server }) => {
  const { traveler, tripId, editTrip } = await setUpTrip(server);
  const offerId = await publishOffer(traveler, { tripId });

  await editTrip({ to: LIMA });

  expect(await server.readDocument('offers', offerId)).toMatchObject({ tripId: null, state: 'active' });
});

test('a cancelled trip cannot be edited', async ({ server }) => {
  const { traveler, tripId, editTrip } = await setUpTrip(server);
  await traveler.runCommand('cancelTrip', { tripId });

  await expectRefusal(editTrip(MARCH_DAYS), 'tripAlreadyEnded');
});

test('another member cannot edit the trip', async ({ server }) => {
  const { buyer, tripId } = await setUpTrip(server);
  await expectRefusal(buyer.runCommand('editTrip', { ...createTripInput(), tripId }), 'notFound');
});
