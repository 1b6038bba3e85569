import { useEffect } from 'react';

import { useMemberId } from '@/contexts/MemberIdContext';
import { pinCacheEntry } from '@/services/storage/cache';

/** Exempts the entry under `cacheKey` from eviction while the component is mounted. */
export function usePinnedCacheEntry(cacheKey: string): void {
  const memberId = useMemberId();
  useEffect(() => pinCacheEntry(memberId, cacheKey), [memberId, cacheKey]);
}
