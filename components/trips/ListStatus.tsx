import type { ReactElement } from 'react';

import { Button, Notice, Skeleton, SkeletonGroup } from '@/components/ui';
import type { LiveList } from '@/hooks/data/useLiveList';

interface ListStatusProps {
  list: LiveList<unknown>;
  /** Rendered only when there are no items and no unread page. */
  empty?: ReactElement;
}

/** The loading, error, next-page or empty state of a list that is one section of a scrolling screen. */
export function ListStatus({ list, empty }: ListStatusProps): ReactElement | null {
  if (list.error)
    return <Notice tone="warning" message={list.error} action={{ label: 'Retry', onPress: list.retry }} />;
  if (list.isLoading) {
    return (
      <SkeletonGroup>
        <Skeleton className="h-24 rounded-md" />
      </SkeletonGroup>
    );
  }
  if (list.hasMore) return <Button label="Show more" variant="quiet" onPress={list.loadMore} />;
  return list.items.length === 0 ? (empty ?? null) : null;
}
