import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, View } from 'react-native';

import { ThreadRow } from '@/components/chat/ThreadRow';
import { Button, IconButton } from '@/components/ui';
import type { ChatRow } from '@/shared/chat/rows';
import type { Deal } from '@/shared/deals/documents';

/** The list follows new messages only within this fraction of its height from the end. */
const FOLLOW_THRESHOLD = 0.2;

const CONTENT_POSITION = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
  animateAutoScrollToBottom: false,
};

function getRowType(row: ChatRow): string {
  return row.type === 'day' ? row.type : row.message.kind;
}

function countMessagesAfter(rows: ChatRow[], key: string): number {
  const index = rows.findIndex((row) => row.key === key);
  return rows.slice(index + 1).filter((row) => row.type === 'message').length;
}

interface MessageListProps {
  rows: ChatRow[];
  deal: Deal | null;
  /** Null when the first message of the thread is loaded. */
  onLoadEarlier: (() => void) | null;
}

/** Opens at the latest message, and keeps its position when rows are added while the member reads history. */
export function MessageList({ rows, deal, onLoadEarlier }: MessageListProps): ReactElement {
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  /** The key of the row that was last when the member scrolled away from the end. Null while at the end. */
  const [lastSeenKey, setLastSeenKey] = useState<string | null>(null);
  const lastRow = rows.at(-1);
  const lastOutboxEntryId = lastRow?.type === 'message' ? lastRow.outboxEntry?.id : undefined;

  useEffect(() => {
    if (lastOutboxEntryId) listRef.current?.scrollToEnd({ animated: false });
  }, [lastOutboxEntryId]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    const isAtEnd = distanceToEnd <= layoutMeasurement.height * FOLLOW_THRESHOLD;
    setLastSeenKey(isAtEnd ? null : (lastSeenKey ?? lastRow?.key ?? null));
  }

  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        tabIndex={0}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={getRowType}
        renderItem={({ item }) => <ThreadRow row={item} deal={deal} />}
        ListHeaderComponent={
          // The height is the same without the button, so that loading the last page shifts nothing.
          <View className="min-h-header justify-center px-4">
            {onLoadEarlier && (
              <Button label="Show earlier messages" variant="quiet" isCompact onPress={onLoadEarlier} />
            )}
          </View>
        }
        maintainVisibleContentPosition={CONTENT_POSITION}
        onStartReached={onLoadEarlier}
        onScroll={handleScroll}
        keyboardShouldPersistTaps="handled"
      />
      {lastSeenKey !== null && (
        <View className="absolute bottom-3 right-4">
          <IconButton
            icon="chevron-down"
            label="Go to the latest message"
            variant="outlined"
            count={countMessagesAfter(rows, lastSeenKey)}
            onPress={() => listRef.current?.scrollToEnd({ animated: false })}
          />
        </View>
      )}
    </View>
  );
}
