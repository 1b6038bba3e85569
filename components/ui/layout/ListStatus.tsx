import type { ReactElement } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { RetryNotice } from '@/components/ui/feedback/RetryNotice';
import { Skeleton, SkeletonGroup } from '@/components/ui/feedback/Skeleton';
import type { PagedListState } from '@/components/ui/layout/PagedList';

interface ListStatusProps {
  list: PagedListState<unknown>;
  /** Rendered only when there are no items and no unread page. */
  empty?: ReactElement;
}

/** The loading, error, next-page or empty state of a list that is one section of a scrolling screen. */
export function ListStatus({ list, empty }: ListStatusProps): ReactElement | null {
  if (list.error) return <RetryNotice message={list.error} onRetry={list.retry} />;
  if (list.isLoading) {
    return (
      <SkeletonGroup>
        <Skeleton className="h-24 rounded-md" />
      </SkeletonGroup>
    );
  }
  if (list.hasMore && list.loadMore)
    return <Button label="Show more" variant="quiet" onPress={list.loadMore} />;
  return list.items.length === 0 ? (empty ?? null) : null;
}
