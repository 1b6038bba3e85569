import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { markChatRead } from '@/services/chat/markChatRead';
import type { Message } from '@/shared/chat/documents';
import { isReadMarkDue } from '@/shared/chat/summary';
import { getChatSummaryId } from '@/shared/chat/thread';

/** Marks the thread read up to `latestMessage` while its screen is visible. */
export function useChatReadMark(threadPath: string, latestMessage: Message | undefined): void {
  const summaryId = getChatSummaryId(useMemberId(), threadPath);
  const { data: summary, isSynced } = useLiveDocument('chatSummaries', summaryId);
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;
  const lastAttemptKey = useRef('');

  useEffect(() => {
    if (!isVisible || !isSynced || !summary || !latestMessage) return;
    // A refused write restores the same summary, which must not cause the same write again.
    const attemptKey = `${summary.changedAt}:${latestMessage.id}`;
    if (attemptKey === lastAttemptKey.current || !isReadMarkDue(summary, latestMessage)) return;
    lastAttemptKey.current = attemptKey;
    markChatRead(summary.id, latestMessage.createdAt);
  }, [isVisible, isSynced, summary, latestMessage]);
}
