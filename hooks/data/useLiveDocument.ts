import { use, useMemo } from 'react';

import { MemberIdContext } from '@/contexts/MemberIdContext';
import { type LoadStatus, useLiveSource } from '@/hooks/data/useLiveSource';
import { getDocumentSource } from '@/services/liveData/liveDocument';
import type { CollectionName, DocumentOf } from '@/shared/store/collections';
import { idSchema } from '@/shared/store/id';

export interface LiveDocument<Document> extends LoadStatus {
  data: Document | null;
}

/** Follows one document, starting from its saved copy. A missing or malformed `id` gives null data. */
export function useLiveDocument<Name extends CollectionName>(
  collection: Name,
  id: string | null | undefined,
): LiveDocument<DocumentOf<Name>> {
  const memberId = use(MemberIdContext);
  const source = useMemo(
    () =>
      memberId && id && idSchema.safeParse(id).success ? getDocumentSource(memberId, collection, id) : null,
    [memberId, collection, id],
  );
  const { state, status } = useLiveSource(source, ({ data }) => data !== undefined);
  return { ...status, data: state?.data ?? null };
}
