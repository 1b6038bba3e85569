import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { LIMITS } from '../limits';
import { computeDistanceKm } from '../places/distance';
import type { PlaceLocation } from '../places/place';
import { buildRouteKey, buildTripRouteKeys } from './routeKeys';

const MAX_IN_FILTER_VALUES = 30;

function createLocation(latitude: number, longitude: number): PlaceLocation {
  return { latitude, longitude, timeZone: 'UTC' };
}

function createDegreesArbitrary(maxDegrees: number): fc.Arbitrary<number> {
  return fc.integer({ min: -maxDegrees * 100, max: maxDegrees * 100 }).map((hundredths) => hundredths / 100);
}

const LISBON = createLocation(38.72, -9.13);

test('the keys of a trip include the key of every nearby destination', async () => {
  const [latitudes, longitudes, offsets] = [
    createDegreesArbitrary(89),
    createDegreesArbitrary(180),
    createDegreesArbitrary(1),
  ];
  await fc.assert(
    fc.property(
      latitudes,
      longitudes,
      offsets,
      offsets,
      (latitude, longitude, latitudeOffset, longitudeOffset) => {
        const tripDestination = createLocation(latitude, longitude);
        const requestDestination = createLocation(latitude + latitudeOffset, longitude + longitudeOffset);
        fc.pre(computeDistanceKm(tripDestination, requestDestination) <= LIMITS.nearbyDistanceKm);

        expect(buildTripRouteKeys('JP', tripDestination)).toContain(buildRouteKey('JP', requestDestination));
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});

test('the keys of a trip cover a destination across the antimeridian', () => {
  const routeKeys = buildTripRouteKeys('NZ', createLocation(-16.8, 179.9));
  expect(routeKeys).toContain(buildRouteKey('NZ', createLocation(-16.8, -179.9)));
});

test('the keys of a trip cover a request from anywhere', () => {
  expect(buildTripRouteKeys('JP', LISBON)).toContain(buildRouteKey(null, LISBON));
});

test('the keys of a trip exclude another origin country', () => {
  expect(buildTripRouteKeys('JP', LISBON)).not.toContain(buildRouteKey('US', LISBON));
});

test('the keys of a trip fit one Firestore `in` filter', () => {
  expect(buildTripRouteKeys('JP', LISBON).length).toBeLessThanOrEqual(MAX_IN_FILTER_VALUES);
});
