import { handleNewMessage, type ThreadReference } from '@/functions/src/services/chat/handleNewMessage';
import { decodeSnapshot } from '@/shared/store/decodeSnapshot';
import type { TestBackend } from '@/test/functions/support/testBackend';

/** Returns a function for each stored message, oldest first, that delivers its trigger. */
export async function listMessageTriggers({ backend }: TestBackend) {
  const { docs } = await backend.firestore.collectionGroup('messages').orderBy('createdAt').get();
  return docs.map((snapshot) => {
    const [collection, id] = snapshot.ref.path.split('/');
    return () =>
      handleNewMessage(backend, { collection, id } as ThreadReference, decodeSnapshot<'messages'>(snapshot));
  });
}

/** Delivers the trigger of every stored message, also of those delivered before. */
export async function deliverMessageTriggers(server: TestBackend) {
  for (const deliverTrigger of await listMessageTriggers(server)) await deliverTrigger();
}

export async function readChatSummary(server: TestBackend, ownerId: string) {
  return (await server.readCollection('chatSummaries')).find((summary) => summary.ownerId === ownerId);
}

export async function readMessageInboxItems(server: TestBackend) {
  return (await server.readCollection('inboxItems')).filter(({ topic }) => topic === 'messages');
}
