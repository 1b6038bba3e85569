import { expect } from 'vitest';

import type { TripState } from '@/shared/trips/documents';
import { test } from '@/test/functions/support/fixtures';
import { setServerTime, setUpTrip } from '@/test/functions/trips/setup';
import { LIMA, TOKYO } from '@/test/scenarios/places';

const ITINERARY = { from: TOKYO, to: LIMA, departAt: '2099-03-01', arriveAt: '2099-03-02' };

test.for<[string, TripState]>([
  ['2099-02-28T23:59+09:00', 'planned'],
  ['2099-03-01T00:00+09:00', 'active'],
  ['2099-03-02T23:59-05:00', 'active'],
  ['2099-03-03T00:00-05:00', 'completed'],
])('a sweep at %s leaves a trip from Tokyo to Lima %s', async ([instant, expectedState], { server }) => {
  const { readTrip } = await setUpTrip(server, ITINERARY);

  setServerTime(server, instant);
  await server.runSweep();

  expect(await readTrip()).toMatchObject({ state: expectedState });
});

test('a second sweep completes an active trip and clears its timer', async ({ server }) => {
  const { readTrip } = await setUpTrip(server, ITINERARY);
  setServerTime(server, '2099-03-01T12:00Z');
  await server.runSweep();

  setServerTime(server, '2099-03-04T12:00Z');
  await server.runSweep();

  expect(await readTrip()).toMatchObject({ state: 'completed', timerAt: null });
});

test('a sweep leaves a cancelled trip cancelled', async ({ server }) => {
  const { traveler, tripId, readTrip } = await setUpTrip(server, ITINERARY);
  await traveler.runCommand('cancelTrip', { tripId });

  setServerTime(server, '2099-03-04T12:00Z');
  await server.runSweep();

  expect(await readTrip()).toMatchObject({ state: 'cancelled' });
});

test('postponing an active trip makes it planned again', async ({ server }) => {
  setServerTime(server, '2099-03-01T00:00Z');
  const { editTrip, readTrip } = await setUpTrip(server, ITINERARY);

  await editTrip({ departAt: '2099-03-05', arriveAt: '2099-03-06' });

  expect(await readTrip()).toMatchObject({ state: 'planned', timerAt: Date.parse('2099-03-05T00:00+09:00') });
});
