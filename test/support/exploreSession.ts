import type { Firestore } from 'firebase-admin/firestore';

import { iteratePages } from '@/functions/src/store/read';
import type { Listing } from '@/shared/listings/documents';
import { DEFAULT_CRITERIA, type ExploreCriteria } from '@/shared/listings/exploreCriteria';
import { planExploreQueries } from '@/shared/listings/exploreQueries';
import { selectExploreResults } from '@/shared/listings/exploreResults';
import { getListingPath } from '@/shared/listings/listing';
import { SeenListings, summarizeListing } from '@/shared/listings/seenListings';
import { writeDocuments } from '@/test/support/writeDocuments';

export function writeListings(firestore: Firestore, listings: Listing[]) {
  const entries = listings.map((listing) => [getListingPath(listing), listing] as const);
  return writeDocuments(firestore, Object.fromEntries(entries));
}

/** Runs Explore's own query plan and merge against `firestore`, from an empty cache. */
export async function openExploreSession(firestore: Firestore, overrides: Partial<ExploreCriteria> = {}) {
  const criteria = { ...DEFAULT_CRITERIA, ...overrides };
  const seenListings = new SeenListings();
  const streams = planExploreQueries(criteria).map((query) => ({
    ...query,
    pages: iteratePages(firestore, query.spec),
    items: [] as Listing[],
    hasMore: true,
    isSynced: true,
  }));

  async function readPage(stream: (typeof streams)[number]) {
    const page: Listing[] = (await stream.pages.next()).value ?? [];
    stream.items.push(...page);
    stream.hasMore = page.length === stream.spec.limit;
    for (const listing of page) seenListings.upsert(summarizeListing(listing, 0));
  }

  function getResults() {
    return selectExploreResults({
      criteria,
      streams,
      seenListings,
      blockedMemberIds: new Set(),
      now: Date.now(),
    });
  }

  await Promise.all(streams.map(readPage));
  return {
    getListings: () => getResults().listings,
    hasMore: () => getResults().nextStreams.length > 0,
    loadMore: () => Promise.all(getResults().nextStreams.map(readPage)),
    getReadCount: () => streams.reduce((sum, { items }) => sum + items.length, 0),
  };
}
