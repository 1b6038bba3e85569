import type { AnyQuerySpec } from '@/dev/indexes/querySpecs';
import type { CollectionName, DocumentOf } from '@/shared/store/collections';
import type { QuerySpec } from '@/shared/store/query';

type IndexField = { fieldPath: string; order: string } | { fieldPath: string; arrayConfig: 'CONTAINS' };

type ExpiringCollectionName = {
  [Name in CollectionName]: 'deleteAt' extends keyof DocumentOf<Name> ? Name : never;
}[CollectionName];

/** Does not compile until every collection that has a `deleteAt` field is listed. */
const TTL_COLLECTIONS: Record<ExpiringCollectionName, true> = {
  accountDeletions: true,
  commandReceipts: true,
  downloadGrants: true,
  photoFiles: true,
  photos: true,
  rateLimitCounters: true,
  tripInvitations: true,
};

const UNINDEXED_FIELDS: [CollectionName, string][] = [
  ['commandReceipts', 'result'],
  ['messages', 'text'],
  ['photoFiles', 'bytes'],
];

/** Returns the fields of the composite index that `spec` needs, or null when the automatic indexes serve it. */
export function findCompositeFields<Name extends CollectionName>({
  where,
  orderBy,
}: QuerySpec<Name>): IndexField[] | null {
  const rangeFields = where.filter(([, operator]) => /[<>]/.test(operator)).map(([field]) => field);
  const sortFields = [...new Set([...(orderBy ? [orderBy[0]] : []), ...rangeFields.sort()])];
  const filterFields = where
    .filter(([field]) => !sortFields.includes(field))
    .sort(([leftField], [rightField]) => leftField.localeCompare(rightField))
    .map(([fieldPath, operator]): IndexField =>
      operator.startsWith('array')
        ? { fieldPath, arrayConfig: 'CONTAINS' }
        : { fieldPath, order: 'ASCENDING' },
    );

  const order = orderBy?.[1] === 'desc' ? 'DESCENDING' : 'ASCENDING';
  const fields = [...filterFields, ...sortFields.map((fieldPath) => ({ fieldPath, order }))];
  return sortFields.length > 0 && fields.length > 1 ? fields : null;
}

function buildCompositeIndexes(spec: AnyQuerySpec): object[] {
  const fields = findCompositeFields(spec);
  const queryScope = spec.isCollectionGroup ? 'COLLECTION_GROUP' : 'COLLECTION';
  return fields ? [{ collectionGroup: spec.collection, queryScope, fields }] : [];
}

/** Automatic indexes do not cover collection group queries. */
function buildGroupOverrides(spec: AnyQuerySpec): object[] {
  if (!spec.isCollectionGroup || findCompositeFields(spec)) return [];
  const indexes = ['COLLECTION', 'COLLECTION_GROUP'].map((queryScope) => ({
    order: 'ASCENDING',
    queryScope,
  }));
  return spec.where.map(([fieldPath]) => ({ collectionGroup: spec.collection, fieldPath, indexes }));
}

function sortUnique(entries: object[]): unknown[] {
  return [...new Set(entries.map((entry) => JSON.stringify(entry)))]
    .sort()
    .map((text): unknown => JSON.parse(text));
}

/** Returns the content of firestore.indexes.json. */
export function buildIndexFile(specs: AnyQuerySpec[]): { indexes: unknown[]; fieldOverrides: unknown[] } {
  return {
    indexes: sortUnique(specs.flatMap(buildCompositeIndexes)),
    fieldOverrides: sortUnique([
      ...specs.flatMap(buildGroupOverrides),
      ...UNINDEXED_FIELDS.map(([collectionGroup, fieldPath]) => ({
        collectionGroup,
        fieldPath,
        indexes: [],
      })),
      ...Object.keys(TTL_COLLECTIONS).map((collectionGroup) => ({
        collectionGroup,
        fieldPath: 'deleteAt',
        ttl: true,
        indexes: [],
      })),
    ]),
  };
}
