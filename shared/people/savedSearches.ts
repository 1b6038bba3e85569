import { LIMITS } from '../limits';
import { describeFilters } from '../listings/filters';
import { foldText } from '../text/foldText';
import type { SearchSubscription, SearchCriteria } from './documents';

/** Returns the display text of the query and of each filter that is set. */
export function describeSearch({ query, filters }: SearchCriteria): string[] {
  const filterLabels = Object.values(describeFilters(filters)).filter((label) => label !== null);
  return query ? [`“${query}”`, ...filterLabels] : filterLabels;
}

function normalizeSearch(criteria: SearchCriteria): string {
  return foldText(describeSearch(criteria).join()).replace(/\s+/g, ' ');
}

/** Ignores case, accents and spacing. */
export function findSavedSearch(
  searches: SearchSubscription[],
  criteria: SearchCriteria,
): SearchSubscription | undefined {
  return searches.find((search) => normalizeSearch(search) === normalizeSearch(criteria));
}

/** Returns undefined when the member has reached `LIMITS.savedSearchCount`. */
export function findUnusedSearchId(
  searches: Pick<SearchSubscription, 'id'>[],
  ownerId: string,
): string | undefined {
  const allowedIds = Array.from({ length: LIMITS.savedSearchCount }, (_, index) => `${ownerId}_${index}`);
  return allowedIds.find((id) => !searches.some((search) => search.id === id));
}
