import { useEffect, useState } from 'react';

import { useMemberId } from '@/contexts/MemberIdContext';
import { readCache } from '@/services/storage/cache';
import type { CollectionName, DocumentOf } from '@/shared/store/collections';
import type { QuerySpec } from '@/shared/store/query';

/** Reads the saved copy of a query once, without contacting the server. It is undefined until it has been read. */
export function useSavedList<Name extends CollectionName>(
  spec: QuerySpec<Name>,
): DocumentOf<Name>[] | undefined {
  const memberId = useMemberId();
  const cacheKey = JSON.stringify(spec);
  const [items, setItems] = useState<DocumentOf<Name>[]>();
  useEffect(() => {
    void readCache<DocumentOf<Name>[]>(memberId, cacheKey).then((savedItems) => setItems(savedItems ?? []));
  }, [memberId, cacheKey]);
  return items;
}
