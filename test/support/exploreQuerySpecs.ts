import { LISTING_SORTS } from '@/shared/listings/exploreCriteria';
import { planExploreQueries } from '@/shared/listings/exploreQueries';
import { type ListingFilters, NO_FILTERS } from '@/shared/listings/filters';

const SAMPLE_FILTERS: Partial<ListingFilters>[] = [
  { category: 'food' },
  { originCountry: 'JP' },
  { destCountry: 'PT' },
  { price: { currency: 'EUR', min: 100, max: 5000 } },
];

/** Returns each distinct query that Explore can send: every subset of filters, with every sort, with and without a search. */
export function listExploreQuerySpecs() {
  const filterSubsets = SAMPLE_FILTERS.reduce<ListingFilters[]>(
    (subsets, filter) => subsets.flatMap((subset) => [subset, { ...subset, ...filter }]),
    [NO_FILTERS],
  );
  const specs = filterSubsets
    .flatMap((filters) =>
      LISTING_SORTS.flatMap((sort) => ['', 'tea'].map((query) => ({ query, filters, sort }))),
    )
    .flatMap((criteria) => planExploreQueries(criteria).map(({ spec }) => spec));
  return [...new Map(specs.map((spec) => [JSON.stringify(spec), spec])).values()];
}
