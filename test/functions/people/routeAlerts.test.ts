import { describe, expect } from 'vitest';

import { sendListingAlerts, sendTripAlerts } from '@/functions/src/services/people/routeAlerts';
import { LIMITS } from '@/shared/limits';
import { type ListingFilters, NO_FILTERS } from '@/shared/listings/filters';
import { buildSearchMatchKeys } from '@/shared/people/searchMatching';
import { readInbox, test } from '@/test/functions/people/fixtures';
import type { TestBackend } from '@/test/functions/support/testBackend';
import type { TestMember } from '@/test/functions/support/testMember';
import { publishOffer, publishRequest } from '@/test/scenarios/listings';
import { blockMember } from '@/test/scenarios/people';
import { LIMA } from '@/test/scenarios/places';
import { publishTrip } from '@/test/scenarios/trips';

async function publishRequestWithAlerts(server: TestBackend, ...args: Parameters<typeof publishRequest>) {
  const requestId = await publishRequest(...args);
  await sendListingAlerts(server.backend, 'requests', requestId);
  return requestId;
}

function seedSearch(
  server: TestBackend,
  owner: TestMember,
  query: string,
  filters?: Partial<ListingFilters>,
) {
  const criteria = { query, filters: { ...NO_FILTERS, ...filters } };
  const fields = { ...criteria, ownerId: owner.id, matchKeys: buildSearchMatchKeys(criteria), createdAt: 0 };
  return server.runUnit((unit) => unit.set('savedSearches', { ...fields, id: unit.createId() }));
}

describe('a traveler', () => {
  test('is alerted to a new request that fits their trip', async ({ server, ana, kenji }) => {
    await publishTrip(kenji);
    const requestId = await publishRequestWithAlerts(server, ana);
    expect(await readInbox(server, kenji)).toMatchObject([
      {
        topic: 'routeAlerts',
        title: 'A new request fits your trip to Lisbon',
        link: `/requests/${requestId}`,
      },
    ]);
  });

  test('gets one inbox item for several requests', async ({ server, ana, kenji }) => {
    const tripId = await publishTrip(kenji);
    await publishRequestWithAlerts(server, ana);
    await publishRequestWithAlerts(server, ana);
    expect(await readInbox(server, kenji)).toMatchObject([
      { title: '2 new requests fit your trip to Lisbon', link: `/trips/${tripId}` },
    ]);
  });

  test('gets one inbox item for a request that fits two trips and a saved search', async ({
    server,
    ana,
    kenji,
  }) => {
    await publishTrip(kenji);
    await publishTrip(kenji);
    await seedSearch(server, kenji, 'matcha');
    await publishRequestWithAlerts(server, ana);
    expect(await readInbox(server, kenji)).toHaveLength(1);
  });

  test('is alerted once when the trigger is delivered twice', async ({ server, ana, kenji }) => {
    await publishTrip(kenji);
    await sendListingAlerts(server.backend, 'requests', await publishRequestWithAlerts(server, ana));
    expect(await readInbox(server, kenji)).toMatchObject([{ eventCount: 1 }]);
    expect(server.notifications).toHaveLength(1);
  });

  test('is alerted although their trip is beyond the first page', async ({ server, ana }) => {
    const travelers = await Promise.all(
      Array.from({ length: LIMITS.pageSize + 1 }, () => server.createMember()),
    );
    await Promise.all(travelers.map((traveler) => publishTrip(traveler)));
    await publishRequestWithAlerts(server, ana);
    expect(await server.readCollection('inboxItems')).toHaveLength(travelers.length);
  });
});

describe('nobody is alerted', () => {
  test.for([
    { mismatch: 'destination', overrides: { destination: LIMA } },
    { mismatch: 'origin', overrides: { originCountry: 'FR' } },
    { mismatch: 'weight', overrides: { quantity: 99 } },
  ])('to a request whose $mismatch does not fit', async ({ overrides }, { server, ana, kenji }) => {
    await publishTrip(kenji, { capacityKg: 2 });
    await publishRequestWithAlerts(server, ana, overrides);
    expect(await readInbox(server, kenji)).toEqual([]);
  });

  test('to their own request', async ({ server, kenji }) => {
    await publishTrip(kenji);
    await seedSearch(server, kenji, 'matcha');
    await publishRequestWithAlerts(server, kenji);
    expect(await readInbox(server, kenji)).toEqual([]);
  });

  test.for(['buyer', 'traveler'])(
    'when the %s has blocked the other',
    async (blocker, { server, ana, kenji }) => {
      await publishTrip(kenji);
      await (blocker === 'buyer' ? blockMember(ana, kenji) : blockMember(kenji, ana));
      await publishRequestWithAlerts(server, ana);
      expect(await readInbox(server, kenji)).toEqual([]);
    },
  );

  test('to a request that was deleted before its trigger arrived', async ({ server, ana, kenji }) => {
    await seedSearch(server, kenji, 'matcha');
    const requestId = await publishRequest(ana);
    await ana.runCommand('deleteRequest', { requestId });
    await sendListingAlerts(server.backend, 'requests', requestId);
    expect(await readInbox(server, kenji)).toEqual([]);
  });
});

describe('a buyer', () => {
  test('is alerted to a new trip that fits their request', async ({ server, ana, kenji }) => {
    const requestId = await publishRequest(ana, { title: 'Matcha' });
    await sendTripAlerts(server.backend, await publishTrip(kenji));
    expect(await readInbox(server, ana)).toMatchObject([
      { title: 'A new trip fits “Matcha”', link: `/requests/${requestId}` },
    ]);
  });

  test('gets one inbox item for several trips', async ({ server, ana, kenji }) => {
    await publishRequest(ana, { title: 'Matcha' });
    await sendTripAlerts(server.backend, await publishTrip(kenji));
    await sendTripAlerts(server.backend, await publishTrip(kenji));
    expect(await readInbox(server, ana)).toMatchObject([{ title: '2 new trips fit “Matcha”' }]);
  });
});

describe('a saved search', () => {
  test('alerts its owner to a matching offer', async ({ server, ana, kenji }) => {
    await seedSearch(server, ana, 'teapot');
    const offerId = await publishOffer(kenji);
    await sendListingAlerts(server.backend, 'offers', offerId);
    expect(await readInbox(server, ana)).toMatchObject([
      { title: 'A new match for “teapot”', link: `/offers/${offerId}` },
    ]);
  });

  test('is found when the listing has more keys than one query takes', async ({ server, ana, kenji }) => {
    await seedSearch(server, ana, '', { destCountry: 'PT' });
    await publishRequestWithAlerts(server, kenji, {
      title: 'Organic ceremonial grade matcha powder, bamboo whisk, scoop, handmade ceramic',
    });
    expect(await readInbox(server, ana)).toHaveLength(1);
  });

  test('applies its filters', async ({ server, ana, kenji }) => {
    await seedSearch(server, ana, 'matcha', { kind: 'offer' });
    await publishRequestWithAlerts(server, kenji);
    expect(await readInbox(server, ana)).toEqual([]);
  });

  test('gives one inbox item for several matches', async ({ server, ana, kenji }) => {
    await seedSearch(server, ana, 'matcha');
    await publishRequestWithAlerts(server, kenji);
    await publishRequestWithAlerts(server, kenji);
    expect(await readInbox(server, ana)).toMatchObject([{ title: '2 new matches for “matcha”' }]);
  });
});
