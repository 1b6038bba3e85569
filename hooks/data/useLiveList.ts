import { useMemo } from 'react';

import { useMemberId } from '@/contexts/MemberIdContext';
import { type LoadStatus, useLiveSource } from '@/hooks/data/useLiveSource';
import { useIsOffline } from '@/hooks/useIsOffline';
import { getListSource } from '@/services/liveData/liveList';
import type { CollectionName, DocumentOf } from '@/shared/store/collections';
import type { QuerySpec } from '@/shared/store/query';

const NO_ITEMS: never[] = [];

export interface LiveList<Item> extends LoadStatus {
  items: Item[];
  hasMore: boolean;
  loadMore: () => void;
}

/** Follows a query page by page, starting from its saved copy. `spec` is compared by value; null stays idle. */
export function useLiveList<Name extends CollectionName>(
  spec: QuerySpec<Name> | null,
): LiveList<DocumentOf<Name>> {
  const memberId = useMemberId();
  const isOffline = useIsOffline();
  const serializedSpec = spec && JSON.stringify(spec);
  const source = useMemo(
    () => (serializedSpec ? getListSource(memberId, JSON.parse(serializedSpec) as QuerySpec<Name>) : null),
    [memberId, serializedSpec],
  );
  const { state, status, loadMore } = useLiveSource(source, ({ items }) => items !== undefined);
  return {
    ...status,
    items: state?.items ?? NO_ITEMS,
    hasMore: Boolean(state?.hasMore) && !isOffline,
    loadMore,
  };
}
