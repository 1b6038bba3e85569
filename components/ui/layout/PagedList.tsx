import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/controls/Button';
import { ErrorState } from '@/components/ui/feedback/ErrorState';
import { RetryNotice } from '@/components/ui/feedback/RetryNotice';
import { ListSkeleton, type ListLayout } from '@/components/ui/feedback/Skeleton';

export interface PagedListState<Item> {
  items: readonly Item[];
  isLoading: boolean;
  error: string | null;
  hasMore?: boolean;
  /** When true, only the "Show more" button calls `loadMore`; scrolling to the end does not. */
  isAutoLoadPaused?: boolean;
  loadMore?: () => void;
  retry: () => void;
}

interface PagedListProps<Item> {
  list: PagedListState<Item>;
  renderItem: (item: Item, index: number) => ReactNode;
  getKey: (item: Item) => string;
  /** Rendered only when there are no items and no unread page. */
  empty: ReactElement;
  /** `cards` and the two-column `grid` get gutters and gaps; `rows` span the full width. */
  layout?: ListLayout;
  /** Scrolls with the items, spans the full width and stays visible in every state. */
  header?: ReactElement;
  /** The list scrolls to its top whenever this value changes. */
  scrollResetKey?: string;
}

function getCellClasses(layout: ListLayout, index: number): string | undefined {
  if (layout === 'rows') return undefined;
  if (layout === 'cards') return 'px-4 py-1.5';
  return index % 2 === 0 ? 'py-2 pl-4 pr-1.5' : 'py-2 pl-1.5 pr-4';
}

export function PagedList<Item>({
  list,
  renderItem,
  getKey,
  empty,
  layout = 'cards',
  header,
  scrollResetKey,
}: PagedListProps<Item>): ReactElement {
  const { items, isLoading, error, hasMore, isAutoLoadPaused = false, loadMore, retry } = list;
  const isEmpty = items.length === 0;
  const canAutoLoad = hasMore && !isAutoLoadPaused && !isLoading && error === null;
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  function renderCell({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    return <View className={getCellClasses(layout, index)}>{renderItem(item, index)}</View>;
  }

  function renderStatus(): ReactElement | null {
    if (error !== null && isEmpty) return <ErrorState message={error} onRetry={retry} />;
    if (error !== null) return <RetryNotice message={error} onRetry={retry} className="m-4" />;
    if (isLoading) return <ListSkeleton layout={layout} count={isEmpty ? 4 : 2} />;
    if (hasMore && loadMore)
      return <Button label="Show more" variant="quiet" onPress={loadMore} className="m-4" />;
    return isEmpty ? empty : null;
  }

  return (
    <FlashList
      ref={listRef}
      tabIndex={0}
      data={items}
      renderItem={renderCell}
      keyExtractor={getKey}
      numColumns={layout === 'grid' ? 2 : 1}
      ListHeaderComponent={header}
      ListFooterComponent={<View className="pb-6">{renderStatus()}</View>}
      onEndReached={canAutoLoad ? loadMore : undefined}
      // Anchoring would scroll newly inserted first items out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}
