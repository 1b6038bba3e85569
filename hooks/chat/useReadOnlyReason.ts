import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import { useBlockedMemberIds } from '@/hooks/people/useBlockedMemberIds';
import { getDirectThreadId } from '@/shared/chat/thread';
import type { Deal } from '@/shared/deals/documents';

export type ReadOnlyReason = 'memberDeleted' | 'memberBlocked' | 'suspended';

/**
 * Returns why the member cannot write in a thread, or null. A block by the other member is private to them,
 * so it shows only as the refusal of a message.
 */
export function useReadOnlyReason(otherMemberId: string, deal: Deal | null): ReadOnlyReason | null {
  const memberId = useMemberId();
  const { data: user } = useLiveDocument('users', memberId);
  const otherUser = useLiveDocument('users', otherMemberId);
  const isBlocked = useBlockedMemberIds().has(otherMemberId);
  const needsExistingThread = deal === null && user?.suspended === true;
  const directThread = useLiveDocument(
    'threads',
    needsExistingThread ? getDirectThreadId(memberId, otherMemberId) : null,
  );

  if (deal?.isActive) return null;
  if (otherUser.isSynced && !otherUser.data) return 'memberDeleted';
  if (isBlocked) return 'memberBlocked';
  return directThread.isSynced && !directThread.data ? 'suspended' : null;
}
