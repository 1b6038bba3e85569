import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { CollectionName, DocumentOf } from '@/shared/store/collections';
import type { QueryFilter, QuerySpec } from '@/shared/store/query';

/** A document that refers to the member `memberId`. */
export interface MemberDocument<Name extends CollectionName> {
  memberId: string;
  document: DocumentOf<Name>;
  snapshot: QueryDocumentSnapshot;
}

/** How export and deletion treat the documents whose `field` holds a member's id. */
export interface DataRule<Name extends CollectionName> {
  field: QueryFilter<Name>[0];
  /** Replaces the default query on `field`. */
  buildQuery?: (memberId: string) => QuerySpec<Name>;
  /** Replaces the default number of documents per read and per transaction. */
  pageSize?: number;
  /** A function returns the fields to export. */
  onExport: 'include' | 'omit' | ((match: MemberDocument<Name>) => object);
  /** A function anonymises the document or removes it with its dependants. It must be idempotent. */
  onDelete: 'delete' | 'keep' | ((unit: UnitOfWork, match: MemberDocument<Name>) => void | Promise<void>);
}
