import { type ExploreCriteria, getSearchText, type ListingSort, resolveSort } from './exploreCriteria';
import type { ExploreQuery } from './exploreQueries';
import { matchesFilters } from './filters';
import { buildKeywords } from './keywords';
import { getListingOwnerId, getUnitPrice, isListingAvailable, type ListingSummary } from './listing';
import type { SeenListings } from './seenListings';

/** In a search, each check rebuilds the keywords of a title, so only the best matches are checked. */
const MAX_KEYWORD_CHECK_COUNT = 60;
/** The documents that may be read without the member asking for more: a base, and a share for each result. */
const BASE_READ_BUDGET = 120;
const READ_BUDGET_PER_RESULT = 3;

/** The pages read so far of one of Explore's queries. */
export interface ListingStream extends Pick<ExploreQuery, 'kind' | 'keyword'> {
  items: ListingSummary[];
  hasMore: boolean;
  /** False while `items` are a saved copy. */
  isSynced: boolean;
}

interface ExploreInputs<Stream extends ListingStream> {
  criteria: ExploreCriteria;
  streams: Stream[];
  /** Must already hold the items of every synced stream. */
  seenListings: SeenListings;
  blockedMemberIds: ReadonlySet<string>;
  now: number;
}

interface ExploreResults<Stream extends ListingStream> {
  listings: ListingSummary[];
  /** Seen listings that the server no longer returns. */
  staleListings: ListingSummary[];
  /** The streams whose next page continues `listings`. Empty when no unread page could match. */
  nextStreams: Stream[];
  /** True when so few of the read documents matched that automatic paging could read the whole database. */
  isReadBudgetSpent: boolean;
}

function getSortKey(listing: ListingSummary, sort: ListingSort): number {
  if (sort === 'lowestPrice') return getUnitPrice(listing);
  return sort === 'highestReward' ? -listing.reward : -listing.createdAt;
}

/** Reproduces the order of the streams. Firestore breaks ties by id, in the direction of the sort. */
function compareListings(left: ListingSummary, right: ListingSummary, sort: ListingSort): number {
  const difference = getSortKey(left, sort) - getSortKey(right, sort);
  if (difference !== 0 || left.id === right.id) return difference;
  const idOrder = left.id < right.id ? -1 : 1;
  return sort === 'lowestPrice' ? idOrder : -idOrder;
}

/** True when no unread page of `stream` can hold a listing that sorts before `listing`. */
function isWithinReadRange(listing: ListingSummary, stream: ListingStream, sort: ListingSort): boolean {
  const lastItem = stream.items.at(-1);
  return !stream.hasMore || !lastItem || compareListings(listing, lastItem, sort) <= 0;
}

function isExpectedInStream(listing: ListingSummary, stream: ListingStream, sort: ListingSort): boolean {
  if (!stream.isSynced || stream.kind !== listing.kind || !isWithinReadRange(listing, stream, sort))
    return false;
  return stream.keyword === null || buildKeywords(listing.title).includes(stream.keyword);
}

function findStaleListings(
  matches: ListingSummary[],
  streams: ListingStream[],
  criteria: ExploreCriteria,
): ListingSummary[] {
  const sort = resolveSort(criteria);
  const receivedIds = new Set(streams.flatMap(({ items }) => items.map(({ id }) => id)));
  return matches
    .filter(({ id }) => !receivedIds.has(id))
    .slice(0, getSearchText(criteria) ? MAX_KEYWORD_CHECK_COUNT : undefined)
    .filter((listing) => streams.some((stream) => isExpectedInStream(listing, stream, sort)));
}

function listCandidates({ criteria, streams, seenListings }: ExploreInputs<ListingStream>): ListingSummary[] {
  const searchText = getSearchText(criteria);
  if (searchText) return seenListings.search(searchText);
  const listings = [...streams.flatMap(({ items }) => items), ...seenListings.listAll()];
  return [...new Map(listings.map((listing) => [listing.id, listing])).values()];
}

/** A sorted list ends where the first stream runs out of read pages, so that a later page only appends to it. */
function orderListings<Stream extends ListingStream>(
  listings: ListingSummary[],
  unfinishedStreams: Stream[],
  sort: ListingSort,
): Pick<ExploreResults<Stream>, 'listings' | 'nextStreams'> {
  if (sort === 'bestMatch') return { listings, nextStreams: unfinishedStreams };

  function hasFinalPosition(listing: ListingSummary): boolean {
    return unfinishedStreams.every((stream) => isWithinReadRange(listing, stream, sort));
  }

  return {
    listings: listings.filter(hasFinalPosition).sort((left, right) => compareListings(left, right, sort)),
    nextStreams: unfinishedStreams.filter(({ items }) => items.slice(-1).every(hasFinalPosition)),
  };
}

/** Merges the seen listings with the pages read so far into the list that Explore shows. */
export function selectExploreResults<Stream extends ListingStream>(
  inputs: ExploreInputs<Stream>,
): ExploreResults<Stream> {
  const { criteria, streams, blockedMemberIds, now } = inputs;
  const matches = listCandidates(inputs).filter(
    (listing) =>
      matchesFilters(listing, criteria.filters) &&
      isListingAvailable(listing, now) &&
      !blockedMemberIds.has(getListingOwnerId(listing)),
  );
  const staleListings = findStaleListings(matches, streams, criteria);
  const { listings, nextStreams } = orderListings(
    matches.filter((listing) => !staleListings.includes(listing)),
    streams.filter(({ hasMore }) => hasMore),
    resolveSort(criteria),
  );
  const readCount = streams.reduce((sum, { items }) => sum + items.length, 0);
  const isReadBudgetSpent = readCount >= BASE_READ_BUDGET + READ_BUDGET_PER_RESULT * listings.length;
  return { listings, staleListings, nextStreams, isReadBudgetSpent };
}
