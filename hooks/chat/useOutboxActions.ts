import { discardOutboxEntry } from '@/services/chat/outboxStore';
import { sendOutboxEntry } from '@/services/chat/sendOutbox';
import type { OutboxEntry } from '@/shared/chat/outboxEntry';

export function useOutboxActions(entry: OutboxEntry): { retryEntry: () => void; discardEntry: () => void } {
  return {
    retryEntry: () => sendOutboxEntry(entry),
    discardEntry: () => void discardOutboxEntry(entry),
  };
}
