import { onDocumentCreated } from 'firebase-functions/firestore';

import type { FunctionRuntime } from '@/functions/src/backend';
import { handleNewMessage, type ThreadReference } from '@/functions/src/services/chat/handleNewMessage';
import { decodeSnapshot } from '@/shared/store/decodeSnapshot';

export function createChatTriggers({ secrets, getBackend }: FunctionRuntime): Record<string, unknown> {
  return {
    messageCreated: onDocumentCreated(
      { document: '{collection}/{threadId}/messages/{messageId}', secrets, retry: true },
      async ({ data, params }) => {
        const thread = { collection: params.collection, id: params.threadId } as ThreadReference;
        if (data) await handleNewMessage(getBackend(), thread, decodeSnapshot<'messages'>(data));
      },
    ),
  };
}
