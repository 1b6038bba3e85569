import type { Listing } from '../listings/documents';
import { matchesFilters } from '../listings/filters';
import { getStem, listSignificantTerms } from '../listings/keywords';
import { ANYWHERE_ORIGIN_KEY } from '../listings/listing';
import { extractIndexTerms } from '../text/tokenizeText';
import type { SearchCriteria } from './documents';

/** Stands in a match key for a filter that is not set. */
const WILDCARD = '*';
const PLURAL_TERM = /^(.{3,}?)e?s$/;

/** Returns the entry of a listing's `keywords` that both the singular and the plural of `term` produce. */
function getTermKeyword(term: string): string {
  return getStem(term.replace(PLURAL_TERM, '$1'));
}

/** Returns one key, such as ":request:food:JP:*", for each way to take one value from every list. */
function combineFilterValues(valueLists: string[][]): string[] {
  return valueLists.reduce(
    (keys, values) => keys.flatMap((key) => values.map((value) => `${key}:${value}`)),
    [''],
  );
}

/** Indexes a search by its longest term, which tends to be the rarest, or without a term by its equality filters. */
export function buildSearchMatchKeys({ query, filters }: SearchCriteria): string[] {
  const [longestTerm] = listSignificantTerms(query).sort((left, right) => right.length - left.length);
  if (longestTerm) return [getTermKeyword(longestTerm)];

  const { kind, category, originCountry, destCountry } = filters;
  return combineFilterValues([
    [kind ?? WILDCARD],
    [category ?? WILDCARD],
    originCountry ? [originCountry, ANYWHERE_ORIGIN_KEY] : [WILDCARD],
    [destCountry ?? WILDCARD],
  ]);
}

/** Returns every key under which a search that matches `listing` can be indexed. */
export function buildListingMatchKeys({
  keywords,
  kind,
  category,
  originKey,
  destCountry,
}: Listing): string[] {
  const singleTermKeywords = keywords.filter((keyword) => !keyword.includes(' '));
  const filterValues = [kind, category, originKey, destCountry].map((value) => [value, WILDCARD]);
  return [...singleTermKeywords, ...combineFilterValues(filterValues)];
}

/** True when a word of the title starts with `term` or is its singular. Misspellings do not match. */
function containsTerm({ title, keywords }: Listing, term: string): boolean {
  return (
    keywords.includes(getTermKeyword(term)) &&
    extractIndexTerms(title).some(
      (titleTerm) => titleTerm.includes(term) || [`${titleTerm}s`, `${titleTerm}es`].includes(term),
    )
  );
}

/** Stricter than Explore, which also lists partial matches: an alert needs every significant term in the title. */
export function matchesSearch(listing: Listing, { query, filters }: SearchCriteria): boolean {
  if (!matchesFilters(listing, filters)) return false;
  const terms = listSignificantTerms(query);
  return terms.length === 0 ? query === '' : terms.every((term) => containsTerm(listing, term));
}
