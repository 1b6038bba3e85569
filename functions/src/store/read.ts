import type { Firestore, Query } from 'firebase-admin/firestore';

import type { CollectionName, DocumentOf } from '@/shared/store/collections';
import { decodeSnapshot } from '@/shared/store/decodeSnapshot';
import { getCollectionPath, type QuerySpec } from '@/shared/store/query';

export function buildQuery<Name extends CollectionName>(firestore: Firestore, spec: QuerySpec<Name>): Query {
  let query: Query = spec.isCollectionGroup
    ? firestore.collectionGroup(spec.collection)
    : firestore.collection(getCollectionPath(spec));
  for (const [field, operator, value] of spec.where) query = query.where(field, operator, value);
  if (spec.orderBy) query = query.orderBy(...spec.orderBy);
  return query.limit(spec.limit);
}

/** Reads one document outside a transaction. */
export async function readDocument<Name extends CollectionName>(
  firestore: Firestore,
  collection: Name,
  id: string,
): Promise<DocumentOf<Name> | null> {
  const snapshot = await firestore.collection(collection).doc(id).get();
  return snapshot.exists ? decodeSnapshot<Name>(snapshot) : null;
}

/** Reads up to `spec.limit` documents outside a transaction. */
export async function readFirstPage<Name extends CollectionName>(
  firestore: Firestore,
  spec: QuerySpec<Name>,
): Promise<DocumentOf<Name>[]> {
  const { docs } = await buildQuery(firestore, spec).get();
  return docs.map((snapshot) => decodeSnapshot<Name>(snapshot));
}

/** Yields every match of `spec` outside a transaction, reading `spec.limit` documents at a time. */
export async function* iteratePages<Name extends CollectionName>(
  firestore: Firestore,
  spec: QuerySpec<Name>,
): AsyncGenerator<DocumentOf<Name>[]> {
  let query = buildQuery(firestore, spec);
  while (true) {
    const { docs } = await query.get();
    if (docs.length > 0) yield docs.map((snapshot) => decodeSnapshot<Name>(snapshot));
    if (docs.length < spec.limit) return;
    query = query.startAfter(docs.at(-1));
  }
}
