import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, View } from 'react-native';

import { ThreadRow } from '@/components/chat/ThreadRow';
import { Button, IconButton } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import type { ChatRow } from '@/shared/chat/rows';
import { isPinnedAfterScroll, type ScrollPosition } from '@/shared/chat/scrollPosition';
import type { Deal } from '@/shared/deals/documents';

// FlashList's own autoscroll stops following when a row grows after it was added, as a term card does.
const CONTENT_POSITION = { startRenderingFromBottom: true };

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
  const isPinnedToEnd = useRef(true);
  const previousPosition = useRef<ScrollPosition | null>(null);
  const memberId = useMemberId();
  const lastRow = rows.at(-1);
  const ownLastRowKey =
    lastRow?.type === 'message' && lastRow.message.senderId === memberId ? lastRow.key : null;

  useEffect(() => {
    if (!ownLastRowKey) return;
    isPinnedToEnd.current = true;
    listRef.current?.scrollToEnd({ animated: false });
  }, [ownLastRowKey]);

  function handleResize(): void {
    if (isPinnedToEnd.current) listRef.current?.scrollToEnd({ animated: false });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    const position = {
      offset: contentOffset.y,
      contentHeight: contentSize.height,
      distanceToEnd: contentSize.height - contentOffset.y - layoutMeasurement.height,
    };
    isPinnedToEnd.current = isPinnedAfterScroll(isPinnedToEnd.current, previousPosition.current, position);
    previousPosition.current = position;
    setLastSeenKey(isPinnedToEnd.current ? null : (lastSeenKey ?? lastRow?.key ?? null));
  }

  return (
    <View className="flex-1" onLayout={handleResize}>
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
        onContentSizeChange={handleResize}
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
