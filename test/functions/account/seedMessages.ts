import { appendMessage } from '@/functions/src/services/chat/appendMessage';
import type { TestBackend } from '@/test/functions/support/testBackend';

/** Writes text messages, alternating between a deal thread and a direct thread. */
export function seedMessages(server: TestBackend, senderId: string, messageCount: number) {
  return server.runUnit((unit) => {
    for (let index = 0; index < messageCount; index += 1) {
      appendMessage(unit, index % 2 === 0 ? 'deals/deal1' : 'threads/thread1', senderId, {
        kind: 'text',
        text: `Text ${index}`,
      });
    }
  });
}
