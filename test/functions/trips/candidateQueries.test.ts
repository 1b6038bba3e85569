import { expect } from 'vitest';

import type { CommandPayload } from '@/shared/commands/table';
import type { Place } from '@/shared/places/place';
import { buildCandidateRequestsQuery, buildCandidateTripsQuery } from '@/shared/trips/queries';
import { test } from '@/test/functions/support/fixtures';
import { setUpTrip } from '@/test/functions/trips/setup';
import { publishRequest } from '@/test/scenarios/listings';
import { LISBON } from '@/test/scenarios/places';
import { createTripInput } from '@/test/scenarios/trips';

const VIENNA: Place = {
  city: 'Vienna',
  country: 'AT',
  location: { latitude: 48.21, longitude: 16.37, timeZone: 'Europe/Vienna' },
};
const BRATISLAVA: Place = {
  city: 'Bratislava',
  country: 'SK',
  location: { latitude: 48.15, longitude: 17.11, timeZone: 'Europe/Bratislava' },
};
const { departAt, arriveAt } = createTripInput();

test.for<[string, number, Partial<CommandPayload<'publishRequest'>>]>([
  ['a nearby city across a border', 1, { destination: BRATISLAVA }],
  ['any origin', 1, { originCountry: null }],
  ['a deadline on the arrival day', 1, { deadline: arriveAt }],
  ['a deadline before the arrival day', 0, { deadline: departAt }],
  ['another origin', 0, { originCountry: 'US' }],
  ['a distant city', 0, { destination: LISBON }],
])(
  'a request with %s gives %i candidates in each direction',
  async ([, expectedCount, overrides], { server }) => {
    const { buyer, tripId } = await setUpTrip(server, { to: VIENNA, departAt, arriveAt });
    const requestId = await publishRequest(buyer, { destination: VIENNA, ...overrides });

    const [requests, trips] = await server.runUnit(async (unit) => {
      const [trip, request] = await Promise.all([
        unit.require('trips', tripId),
        unit.require('requests', requestId),
      ]);
      return Promise.all([
        unit.query(buildCandidateRequestsQuery(trip.routeKeys, trip.arriveAt)),
        unit.query(buildCandidateTripsQuery(request.routeKey, request.deadline)),
      ]);
    });

    expect(requests).toHaveLength(expectedCount);
    expect(trips).toHaveLength(expectedCount);
  },
);
