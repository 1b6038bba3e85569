import { doc, serverTimestamp, updateDoc } from 'firebase/firestore';

import { getFirebase } from '@/services/firebase';

/** Marks every message up to `readAt` as read. */
export function markChatRead(summaryId: string, readAt: number): void {
  const changes = { readAt, unreadMessageIds: [], hasUnread: false, changedAt: serverTimestamp() };
  // The rules refuse the mark when a newer message has arrived. Showing that message marks the chat again.
  updateDoc(doc(getFirebase().firestore, 'chatSummaries', summaryId), changes).catch(() => undefined);
}
