import { useEffect, useState } from 'react';

import { useMemberId } from '@/contexts/MemberIdContext';
import { usePinnedCacheEntry } from '@/hooks/data/usePinnedCacheEntry';
import { readCache } from '@/services/storage/cache';
import type { CollectionName, DocumentOf } from '@/shared/store/collections';
import type { QuerySpec } from '@/shared/store/query';

/** Pins the saved copy of a query and reads it once, without contacting the server. Undefined until read. */
export function useSavedList<Name extends CollectionName>(
  spec: QuerySpec<Name>,
): DocumentOf<Name>[] | undefined {
  const memberId = useMemberId();
  const cacheKey = JSON.stringify(spec);
  const [items, setItems] = useState<DocumentOf<Name>[]>();
  usePinnedCacheEntry(cacheKey);
  useEffect(() => {
    void readCache<DocumentOf<Name>[]>(memberId, cacheKey).then((savedItems) => setItems(savedItems ?? []));
  }, [memberId, cacheKey]);
  return items;
}
