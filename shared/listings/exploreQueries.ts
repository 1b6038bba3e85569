import type { QueryFilter, QuerySpec } from '../store/query';
import type { ListingKind } from './documents';
import { type ExploreCriteria, getSearchText, type ListingSort, resolveSort } from './exploreCriteria';
import type { ListingFilters } from './filters';
import { selectQueryKeywords } from './keywords';
import {
  ANYWHERE_ORIGIN_KEY,
  AVAILABLE_STATES,
  LISTING_COLLECTIONS,
  LISTING_KINDS,
  type ListingCollection,
  PRICE_FIELDS,
} from './listing';

/** Each page size is divided among the kinds of listing that are shown. */
const BROWSE_PAGE_SIZE = 24;
export const KEYWORD_PAGE_SIZE = 30;

type ListingQuerySpec = QuerySpec<ListingCollection>;

export interface ExploreQuery {
  kind: ListingKind;
  keyword: string | null;
  spec: ListingQuerySpec;
}

function buildOrder(kind: ListingKind, sort: ListingSort): ListingQuerySpec['orderBy'] {
  if (sort === 'lowestPrice') return [PRICE_FIELDS[kind], 'asc'];
  return sort === 'highestReward' ? ['reward', 'desc'] : ['createdAt', 'desc'];
}

/** Price bounds are included only when sorting by price: Firestore merges indexes only on equality filters. */
function buildConditions(
  kind: ListingKind,
  { category, originCountry, destCountry, price }: ListingFilters,
  sort: ListingSort,
): QueryFilter<ListingCollection>[] {
  const conditions: QueryFilter<ListingCollection>[] = [
    ['state', '==', AVAILABLE_STATES[kind]],
    ['isHidden', '==', false],
  ];
  if (category) conditions.push(['category', '==', category]);
  if (originCountry) conditions.push(['originKey', 'in', [originCountry, ANYWHERE_ORIGIN_KEY]]);
  if (destCountry) conditions.push(['destCountry', '==', destCountry]);
  if (price) conditions.push(['currency', '==', price.currency]);
  if (price && sort === 'lowestPrice') {
    if (price.min !== null) conditions.push([PRICE_FIELDS[kind], '>=', price.min]);
    if (price.max !== null) conditions.push([PRICE_FIELDS[kind], '<=', price.max]);
  }
  return conditions;
}

/** Plans Explore's Firestore queries: one per kind of listing and, in a search, per keyword. */
export function planExploreQueries(criteria: ExploreCriteria): ExploreQuery[] {
  const { filters } = criteria;
  const searchText = getSearchText(criteria);
  const sort = resolveSort(criteria);
  const kinds = filters.kind ? [filters.kind] : LISTING_KINDS;
  const keywords = searchText ? selectQueryKeywords(searchText) : [null];
  const limit = (searchText ? KEYWORD_PAGE_SIZE : BROWSE_PAGE_SIZE) / kinds.length;

  return kinds.flatMap((kind) =>
    keywords.map((keyword) => {
      const where = buildConditions(kind, filters, sort);
      if (keyword) where.push(['keywords', 'array-contains', keyword]);
      const spec = { collection: LISTING_COLLECTIONS[kind], where, orderBy: buildOrder(kind, sort), limit };
      return { kind, keyword, spec };
    }),
  );
}
