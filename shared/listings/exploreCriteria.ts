import { hasFilters, type ListingFilters, NO_FILTERS } from './filters';

export const LISTING_SORTS = ['bestMatch', 'newest', 'lowestPrice', 'highestReward'] as const;
export type ListingSort = (typeof LISTING_SORTS)[number];

export interface ExploreCriteria {
  query: string;
  filters: ListingFilters;
  /** The member's choice. Null leaves it to `resolveSort`. */
  sort: ListingSort | null;
}

export const DEFAULT_CRITERIA: ExploreCriteria = { query: '', filters: NO_FILTERS, sort: null };

/** Bounds the cost of a keystroke after a whole page has been pasted into the search field. */
const MAX_SEARCH_TEXT_LENGTH = 200;

export function getSearchText({ query }: ExploreCriteria): string {
  return query.trim().slice(0, MAX_SEARCH_TEXT_LENGTH);
}

/** True when there is a search or any filter. */
export function hasSearchOrFilters(criteria: ExploreCriteria): boolean {
  return getSearchText(criteria) !== '' || hasFilters(criteria.filters);
}

/** Amounts are comparable only within one currency, so these sorts need the price filter's. */
export function isAmountSort(sort: ListingSort): boolean {
  return sort === 'lowestPrice' || sort === 'highestReward';
}

/** Returns the chosen sort where it applies, and otherwise the one that Firestore can serve with the fewest reads. */
export function resolveSort(criteria: ExploreCriteria): ListingSort {
  const { sort, filters } = criteria;
  const { price } = filters;
  if (sort === 'newest' || (sort && isAmountSort(sort) && price)) return sort;
  if (getSearchText(criteria)) return 'bestMatch';
  return price && (price.min !== null || price.max !== null) ? 'lowestPrice' : 'newest';
}
