import type { CollectionName, DocumentOf } from './collections';

type KeyOfUnion<Union> = Union extends unknown ? keyof Union & string : never;
type FieldName<Name extends CollectionName> = KeyOfUnion<DocumentOf<Name>>;
type FilterOperator = '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains' | 'array-contains-any';

export type QueryFilter<Name extends CollectionName> = [FieldName<Name>, FilterOperator, unknown];

/**
 * A Firestore query as plain data. The app and the server both run it, the app's cache uses it as a key,
 * and a test checks every `shared/<area>/queries.ts` against firestore.indexes.json.
 */
export interface QuerySpec<Name extends CollectionName> {
  collection: Name;
  /** The parent document of a subcollection, such as "deals/abc". */
  parentPath?: string;
  /** Queries every subcollection named `collection`. Server only. */
  isCollectionGroup?: boolean;
  where: QueryFilter<Name>[];
  orderBy?: [FieldName<Name>, 'asc' | 'desc'];
  /** The page size. */
  limit: number;
}

export function getCollectionPath(query: { collection: CollectionName; parentPath?: string }): string {
  return query.parentPath ? `${query.parentPath}/${query.collection}` : query.collection;
}
