import { expect, test } from 'vitest';

import { buildOfferDocument, buildRequestDocument } from '../../test/support/listingDocuments';
import type { Listing } from './documents';
import { DEFAULT_CRITERIA } from './exploreCriteria';
import { type ListingStream, selectExploreResults } from './exploreResults';
import { SeenListings, summarizeListing } from './seenListings';

const NOW = 1000;
const matcha = buildRequestDocument({ id: 'matcha', title: 'Matcha whisk', createdAt: 1 });
const camera = buildRequestDocument({ id: 'camera', title: 'Film camera', createdAt: 3 });
const teapot = buildOfferDocument({ id: 'teapot', title: 'Iron teapot', createdAt: 2 });

function buildStream(overrides: Partial<ListingStream>): ListingStream {
  return { kind: 'request', keyword: null, items: [], hasMore: false, isSynced: true, ...overrides };
}

function selectResults(seen: Listing[], streams: ListingStream[], { query = '', blockedId = '' } = {}) {
  const seenListings = new SeenListings();
  for (const listing of seen) seenListings.upsert(summarizeListing(listing, NOW));
  const criteria = { ...DEFAULT_CRITERIA, query };
  const results = selectExploreResults({
    criteria,
    streams,
    seenListings,
    blockedMemberIds: new Set([blockedId]),
    now: NOW,
  });
  return { ...results, ids: results.listings.map(({ id }) => id) };
}

test('answers a misspelt search from seen listings before any stream has answered', () => {
  expect(selectResults([matcha, camera], [], { query: 'camrea' }).ids).toEqual(['camera']);
});

test('merges both kinds, newest first', () => {
  expect(selectResults([matcha, camera, teapot], []).ids).toEqual(['camera', 'teapot', 'matcha']);
});

test('hides the listings of a blocked member', () => {
  expect(selectResults([matcha, teapot], [], { blockedId: teapot.travelerId }).ids).toEqual(['matcha']);
});

test('hides a request whose deadline has ended before the sweep closes it', () => {
  expect(selectResults([{ ...matcha, deadlineEndsAt: NOW }], []).ids).toEqual([]);
});

test('withholds a listing that an unread page of the other kind could precede', () => {
  const streams = [
    buildStream({ items: [camera], hasMore: true }),
    buildStream({ kind: 'offer', items: [teapot] }),
  ];
  expect(selectResults([camera, teapot], streams).ids).toEqual(['camera']);
});

test('continues only the stream that limits the list', () => {
  const requests = buildStream({ items: [camera], hasMore: true });
  const offers = buildStream({ kind: 'offer', items: [teapot], hasMore: true });
  expect(selectResults([camera, teapot], [requests, offers]).nextStreams).toEqual([requests]);
});

test('drops a seen listing that its keyword query no longer returns', () => {
  const results = selectResults([matcha], [buildStream({ keyword: 'match' })], { query: 'matcha' });
  expect(results).toMatchObject({ ids: [], staleListings: [{ id: 'matcha' }] });
});

test('keeps a seen listing that only a misspelt keyword failed to return', () => {
  expect(selectResults([camera], [buildStream({ keyword: 'camre' })], { query: 'camrea' }).ids).toEqual([
    'camera',
  ]);
});

test('keeps a seen listing that a saved copy of the stream lacks', () => {
  expect(selectResults([matcha], [buildStream({ isSynced: false })]).ids).toEqual(['matcha']);
});

test('does not call a listing stale while its page is unread', () => {
  expect(
    selectResults([matcha, camera], [buildStream({ items: [camera], hasMore: true })]).staleListings,
  ).toEqual([]);
});

test.each([
  ['matcha', true],
  ['camera', false],
])('after reading 120 cameras, the search %j has spent its read budget: %s', (query, isSpent) => {
  const items = Array.from({ length: 120 }, (_, index) => ({ ...camera, id: `camera${index}` }));
  expect(selectResults(items, [buildStream({ items, hasMore: true })], { query }).isReadBudgetSpent).toBe(
    isSpent,
  );
});
