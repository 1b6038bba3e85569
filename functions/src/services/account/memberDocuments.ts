import { FieldPath, type Firestore } from 'firebase-admin/firestore';

import { DATA_POLICY } from '@/functions/src/services/account/dataPolicy';
import type { DataRule, MemberDocument } from '@/functions/src/services/account/dataRule';
import { buildQuery } from '@/functions/src/store/read';
import { LIMITS } from '@/shared/limits';
import type { CollectionName } from '@/shared/store/collections';
import { decodeSnapshot } from '@/shared/store/decodeSnapshot';
import type { QuerySpec } from '@/shared/store/query';

export interface CollectionRule<Name extends CollectionName> extends DataRule<Name> {
  collection: Name;
}

export interface MemberPage<Name extends CollectionName> {
  matches: MemberDocument<Name>[];
  /** The `afterPath` of the next page, or null on the last page. */
  lastPath: string | null;
}

export const COLLECTION_NAMES = Object.keys(DATA_POLICY) as CollectionName[];

export function listCollectionRules<Name extends CollectionName>(collection: Name): CollectionRule<Name>[] {
  return DATA_POLICY[collection].map((rule) => ({ ...rule, collection }));
}

function buildDefaultQuery<Name extends CollectionName>(
  rule: CollectionRule<Name>,
  memberId: string,
): QuerySpec<Name> {
  const { collection, field, pageSize = LIMITS.queryLimit } = rule;
  return {
    collection,
    where: [[field, field === 'memberIds' ? 'array-contains' : '==', memberId]],
    limit: pageSize,
  };
}

/** Reads one page of the documents that `rule` selects, in path order, so that a stored path can resume it. */
export async function readMemberPage<Name extends CollectionName>(
  firestore: Firestore,
  rule: CollectionRule<Name>,
  memberId: string,
  afterPath: string | null,
): Promise<MemberPage<Name>> {
  const spec = rule.buildQuery?.(memberId) ?? buildDefaultQuery(rule, memberId);
  const query = buildQuery(firestore, spec).orderBy(FieldPath.documentId());
  const { docs } = await (afterPath ? query.startAfter(firestore.doc(afterPath)) : query).get();
  return {
    matches: docs.map((snapshot) => ({ memberId, snapshot, document: decodeSnapshot<Name>(snapshot) })),
    lastPath: docs[spec.limit - 1]?.ref.path ?? null,
  };
}
