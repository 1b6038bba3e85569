import type { FirestoreError } from 'firebase/firestore';

import { writeMessageDocument } from '@/services/chat/writeMessageDocument';
import { sendCommand } from '@/services/commands';
import { connectionStore, recheckConnection } from '@/services/connection';
import { getFirebase } from '@/services/firebase';
import type { OutboxEntry } from '@/shared/chat/outboxEntry';
import { createRefusal, type Refusal } from '@/shared/refusals';

async function sendMessageCommand({ id, thread, content }: OutboxEntry): Promise<Refusal | null> {
  const envelope = { thread, messageId: id };
  const outcome = await (content.kind === 'text'
    ? sendCommand('sendTextMessage', { ...envelope, text: content.text }, id)
    : sendCommand('sendPhotoMessage', { ...envelope, photoId: content.photoId }, id));
  return outcome.ok ? null : outcome.refusal;
}

/** Makes one attempt to deliver `entry`. Resolves to null once the server has it, and never rejects. */
export async function deliverMessage(entry: OutboxEntry): Promise<Refusal | null> {
  if (connectionStore.getState().isOffline) return createRefusal('offline');
  if (entry.content.kind === 'photo') return sendMessageCommand(entry);
  try {
    await writeMessageDocument(getFirebase().firestore, entry);
    return null;
  } catch (error) {
    // The rules deny a new thread, a repeated id and a closed thread alike. The command tells them apart.
    if ((error as FirestoreError).code === 'permission-denied') return sendMessageCommand(entry);
    recheckConnection();
    return createRefusal('noReply');
  }
}
