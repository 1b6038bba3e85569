import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import { getChatSummaryId, getThreadPath, type ThreadAddress } from '@/shared/chat/thread';

export function useUnreadMessageCount(thread: ThreadAddress): number {
  const memberId = useMemberId();
  const summaryId = getChatSummaryId(memberId, getThreadPath(memberId, thread));
  return useLiveDocument('chatSummaries', summaryId).data?.unreadMessageIds.length ?? 0;
}
