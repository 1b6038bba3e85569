import { doc, type Firestore, runTransaction, serverTimestamp } from 'firebase/firestore';

import type { OutboxEntry } from '@/shared/chat/outboxEntry';
import { getMessagePath, getThreadPath } from '@/shared/chat/thread';

/** Uses a transaction, because `setDoc` never fails without a connection: it queues a write that cannot be cancelled. */
export async function writeMessageDocument(
  firestore: Firestore,
  { id, senderId, thread, content }: Pick<OutboxEntry, 'id' | 'senderId' | 'thread' | 'content'>,
): Promise<void> {
  const reference = doc(firestore, getMessagePath(getThreadPath(senderId, thread), id));
  const fields = { ...content, senderId, createdAt: serverTimestamp() };
  await runTransaction(firestore, (transaction) => Promise.resolve(transaction.set(reference, fields)), {
    maxAttempts: 1,
  });
}
