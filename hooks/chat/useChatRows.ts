import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useMemberId } from '@/contexts/MemberIdContext';
import { useChatReadMark } from '@/hooks/chat/useChatReadMark';
import { type LiveList, useLiveList } from '@/hooks/data/useLiveList';
import { useNow } from '@/hooks/useNow';
import { outboxStore, unloadSentEntries } from '@/services/chat/outboxStore';
import { buildMessagesQuery } from '@/shared/chat/queries';
import { buildChatRows, type ChatRow } from '@/shared/chat/rows';
import { getThreadPath, type ThreadAddress } from '@/shared/chat/thread';

/** Follows a thread's messages together with its undelivered ones, and marks them read. */
export function useChatRows(thread: ThreadAddress): LiveList<ChatRow> {
  const memberId = useMemberId();
  const threadPath = getThreadPath(memberId, thread);
  const list = useLiveList(buildMessagesQuery(threadPath));
  const { items: messages, hasMore } = list;
  const entries = useStore(outboxStore, (state) => state.entries);
  const now = useNow();

  useChatReadMark(threadPath, messages[0]);
  useEffect(() => unloadSentEntries(), []);

  const rows = useMemo(() => {
    const outboxEntries = entries.filter(
      (entry) => entry.senderId === memberId && getThreadPath(memberId, entry.thread) === threadPath,
    );
    return buildChatRows({ messages, outboxEntries, hasEarlierMessages: hasMore, now });
  }, [messages, entries, hasMore, now, memberId, threadPath]);

  return { ...list, items: rows };
}
