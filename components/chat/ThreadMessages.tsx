import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { MessageList } from '@/components/chat/MessageList';
import { EmptyState, ErrorState, RetryNotice, Skeleton, SkeletonGroup } from '@/components/ui';
import { useChatRows } from '@/hooks/chat/useChatRows';
import type { ThreadAddress } from '@/shared/chat/thread';
import type { Deal } from '@/shared/deals/documents';

function MessagesSkeleton(): ReactElement {
  return (
    <View className="flex-1 justify-end">
      <SkeletonGroup className="gap-3 p-4">
        <Skeleton className="h-10 w-1/2 rounded-md" />
        <Skeleton className="h-16 w-2/3 self-end rounded-md" />
        <Skeleton className="h-10 w-3/5 rounded-md" />
      </SkeletonGroup>
    </View>
  );
}

/** A thread's messages, or its loading, error or empty state. */
export function ThreadMessages({ thread, deal }: { thread: ThreadAddress; deal: Deal | null }): ReactElement {
  const { items: rows, isLoading, error, retry, hasMore, loadMore } = useChatRows(thread);

  if (rows.length > 0) {
    return (
      <>
        {error !== null && <RetryNotice message={error} onRetry={retry} className="m-4" />}
        <MessageList rows={rows} deal={deal} onLoadEarlier={hasMore ? loadMore : null} />
      </>
    );
  }
  if (isLoading) return <MessagesSkeleton />;
  return (
    <ScrollView
      tabIndex={0}
      contentContainerClassName="grow justify-center"
      keyboardShouldPersistTaps="handled"
    >
      {error === null ? (
        <EmptyState
          icon="chatbubbles-outline"
          title="Say hello"
          message="Ask about an item or a trip. Always pay through a deal in Valisa, so that escrow protects you."
        />
      ) : (
        <ErrorState message={error} onRetry={retry} />
      )}
    </ScrollView>
  );
}
