import { expect } from 'vitest';

import { RATE_LIMITS } from '@/shared/limits';
import type { TripInput } from '@/shared/trips/commands';
import { expectRefusal, test } from '@/test/functions/support/fixtures';
import { setServerTime } from '@/test/functions/trips/setup';
import { AUCKLAND, HONOLULU, LIMA, LISBON, TOKYO } from '@/test/scenarios/places';
import { createTripInput, publishTrip } from '@/test/scenarios/trips';

test('publishes a planned trip with its calendar days as typed', async ({ server }) => {
  const traveler = await server.createMember();

  const tripId = await publishTrip(traveler, {
    from: AUCKLAND,
    departAt: '2099-03-01',
    arriveAt: '2099-03-02',
  });

  expect(await server.readDocument('trips', tripId)).toMatchObject({
    travelerId: traveler.id,
    fromCity: 'Auckland',
    toCountry: 'PT',
    departAt: '2099-03-01',
    arriveAt: '2099-03-02',
    reservedGrams: 0,
    state: 'planned',
  });
});

test('a repeated command id publishes one trip', async ({ server }) => {
  const traveler = await server.createMember();

  await traveler.runCommand('publishTrip', createTripInput(), 'draft1');
  await traveler.runCommand('publishTrip', createTripInput(), 'draft1');

  expect(await server.readCollection('trips')).toHaveLength(1);
});

test.for<[string, Partial<TripInput>, string, string]>([
  ['no capacity', { capacityKg: 0 }, 'capacityKg', 'at least 0.1 kg'],
  ['a capacity above the limit', { capacityKg: 100.5 }, 'capacityKg', 'at most 100 kg'],
  ['a note above the limit', { note: 'a'.repeat(501) }, 'note', 'at most 500 characters'],
  ['the same city at both ends', { from: LISBON, to: LISBON }, 'to', 'different city'],
  [
    'an arrival before the departure across the date line',
    { from: AUCKLAND, to: HONOLULU, departAt: '2099-03-02', arriveAt: '2099-03-01' },
    'arriveAt',
    'enter the departure day',
  ],
  [
    'a day that does not exist',
    { departAt: '2099-02-30', arriveAt: '2099-03-01' },
    'departAt',
    'Choose a date',
  ],
])('refuses %s', async ([, overrides, field, expectedText], { server }) => {
  await expect(publishTrip(await server.createMember(), overrides)).rejects.toMatchObject({
    refusal: { code: 'invalidInput', field, message: expect.stringContaining(expectedText) as string },
  });
});

test('refuses a time zone that does not exist', async ({ server }) => {
  const from = { ...TOKYO, location: { ...TOKYO.location, timeZone: 'Asia/Nowhere' } };
  await expectRefusal(publishTrip(await server.createMember(), { from }), 'invalidInput');
});

test('refuses a departure day that has ended in the departure city', async ({ server }) => {
  setServerTime(server, '2099-03-01T12:00Z');
  const trip = { from: AUCKLAND, departAt: '2099-03-01', arriveAt: '2099-03-03' };

  await expectRefusal(publishTrip(await server.createMember(), trip), 'tripDayPassed');
});

test('accepts a departure day that has ended in UTC but not in the departure city', async ({ server }) => {
  setServerTime(server, '2099-03-02T03:00Z');

  const tripId = await publishTrip(await server.createMember(), {
    from: LIMA,
    departAt: '2099-03-01',
    arriveAt: '2099-03-02',
  });

  expect(await server.readDocument('trips', tripId)).toMatchObject({ state: 'active' });
});

test('a suspended member cannot publish a trip', async ({ server }) => {
  const traveler = await server.createMember();
  await server.runUnit((unit) => unit.patch('users', traveler.id, { suspended: true }));

  await expectRefusal(publishTrip(traveler), 'accountSuspended');
});

test('refuses a trip above the hourly limit', async ({ server }) => {
  const traveler = await server.createMember();
  for (let count = 0; count < RATE_LIMITS.listings.maxCount; count += 1) await publishTrip(traveler);

  await expectRefusal(publishTrip(traveler), 'rateLimitReached');
});
