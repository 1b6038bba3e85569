import { expect } from 'vitest';

import { NO_FILTERS } from '@/shared/listings/filters';
import { getUnitPrice, type ListingSummary } from '@/shared/listings/listing';
import { test } from '@/test/functions/support/fixtures';
import { publishOffer, publishRequest } from '@/test/scenarios/listings';
import { openExploreSession, writeListings } from '@/test/support/exploreSession';
import { buildOfferDocument, buildRequestDocument } from '@/test/support/listingDocuments';

/** Two requests for each offer, with many ties in every sort field. */
const LISTINGS = Array.from({ length: 90 }, (_, index) => {
  const price = 100 * (1 + ((index * 7) % 20));
  const fields = {
    id: `listing${index}`,
    title: 'Green tea',
    reward: 1 + (index % 11),
    createdAt: 1 + (index % 40),
  };
  return index % 3 === 0
    ? buildOfferDocument({ ...fields, price })
    : buildRequestDocument({ ...fields, itemPrice: price });
});

const SORT_KEYS = {
  newest: (listing: ListingSummary) => -listing.createdAt,
  lowestPrice: getUnitPrice,
  highestReward: (listing: ListingSummary) => -listing.reward,
};

test.for([
  ['newest', ''],
  ['lowestPrice', ''],
  ['highestReward', ''],
  ['lowestPrice', 'green tea'],
] as const)('sorted by %s with query %j, each page only appends', async ([sort, query], { server }) => {
  await writeListings(server.backend.firestore, LISTINGS);
  const filters = { ...NO_FILTERS, price: { currency: 'EUR', min: null, max: null } };
  const session = await openExploreSession(server.backend.firestore, { query, filters, sort });

  while (session.hasMore()) {
    const previousListings = session.getListings();
    await session.loadMore();
    expect(session.getListings().slice(0, previousListings.length)).toEqual(previousListings);
  }
  const expectedKeys = LISTINGS.map(SORT_KEYS[sort]).toSorted((left, right) => left - right);
  expect(session.getListings().map(SORT_KEYS[sort])).toEqual(expectedKeys);
});

test('the first screen reads 24 listings', async ({ server }) => {
  await writeListings(server.backend.firestore, LISTINGS);
  expect((await openExploreSession(server.backend.firestore)).getReadCount()).toBe(24);
});

test('a search reaches an old listing behind newer ones that share a word', async ({ server }) => {
  await writeListings(server.backend.firestore, [
    ...LISTINGS,
    buildRequestDocument({ title: 'Green crème bowl', createdAt: 0 }),
  ]);
  const session = await openExploreSession(server.backend.firestore, { query: 'GREEN creme' });
  expect(session.getListings()[0]?.title).toBe('Green crème bowl');
});

test('a price range that the first page misses is not reported as finished', async ({ server }) => {
  await writeListings(server.backend.firestore, [
    ...LISTINGS,
    buildRequestDocument({ itemPrice: 50_000, createdAt: 0 }),
  ]);
  const filters = { ...NO_FILTERS, price: { currency: 'EUR', min: 50_000, max: null } };
  const session = await openExploreSession(server.backend.firestore, { filters, sort: 'newest' });

  expect(session.getListings()).toEqual([]);
  expect(session.hasMore()).toBe(true);
});

test('an origin filter includes requests from anywhere', async ({ server }) => {
  const member = await server.createMember();
  await publishRequest(member, { title: 'From anywhere', originCountry: null });
  await publishRequest(member, { title: 'From Japan', originCountry: 'JP' });
  await publishOffer(member, { title: 'From Peru', originCountry: 'PE' });
  const session = await openExploreSession(server.backend.firestore, {
    filters: { ...NO_FILTERS, originCountry: 'PE' },
  });

  expect(
    session
      .getListings()
      .map(({ title }) => title)
      .toSorted(),
  ).toEqual(['From Peru', 'From anywhere']);
});

test('hidden and ended listings are not read', async ({ server }) => {
  await writeListings(server.backend.firestore, [
    buildRequestDocument({ id: 'hidden', isHidden: true }),
    buildRequestDocument({ id: 'matched', state: 'matched' }),
    buildOfferDocument({ state: 'soldout' }),
  ]);
  expect((await openExploreSession(server.backend.firestore)).getReadCount()).toBe(0);
});
