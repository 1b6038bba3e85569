import { collection, limit, orderBy, query, type Query, where } from 'firebase/firestore';

import { getFirebase } from '@/services/firebase';
import type { CollectionName } from '@/shared/store/collections';
import { getCollectionPath, type QuerySpec } from '@/shared/store/query';

export function buildQuery<Name extends CollectionName>(spec: QuerySpec<Name>): Query {
  return query(
    collection(getFirebase().firestore, getCollectionPath(spec)),
    ...spec.where.map(([field, operator, value]) => where(field, operator, value)),
    ...(spec.orderBy ? [orderBy(...spec.orderBy)] : []),
    limit(spec.limit),
  );
}
