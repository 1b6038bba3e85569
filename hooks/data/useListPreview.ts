import { useState } from 'react';

import type { LiveList } from '@/hooks/data/useLiveList';

const INITIAL_ITEM_COUNT = 3;
const ITEM_COUNT_STEP = 10;

/** Limits `list` to its first few items. `loadMore` reveals loaded items before it reads another page. */
export function useListPreview<Item>(list: LiveList<Item>): LiveList<Item> {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);

  function loadMore(): void {
    const nextVisibleCount = visibleCount + ITEM_COUNT_STEP;
    setVisibleCount(nextVisibleCount);
    if (nextVisibleCount > list.items.length) list.loadMore();
  }

  return {
    ...list,
    items: list.items.slice(0, visibleCount),
    hasMore: list.hasMore || list.items.length > visibleCount,
    loadMore,
  };
}
