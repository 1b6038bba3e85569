import { useStore } from 'zustand';

import { useMemberId } from '@/contexts/MemberIdContext';
import { outboxStore } from '@/services/chat/outboxStore';
import { hasDeliveryFailed } from '@/shared/chat/outboxEntry';
import { getChatLink, type ThreadAddress } from '@/shared/chat/thread';

/** Returns each thread in which a message of the member has not been sent. */
export function useUnsentThreads(): ThreadAddress[] {
  const memberId = useMemberId();
  const failedEntries = useStore(outboxStore, (state) => state.entries).filter(
    (entry) => entry.senderId === memberId && hasDeliveryFailed(entry),
  );
  return [...new Map(failedEntries.map(({ thread }) => [getChatLink(thread), thread])).values()];
}
