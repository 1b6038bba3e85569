import { deliverMessage } from '@/services/chat/deliverMessage';
import { markOutboxEntrySent, outboxStore, storeOutboxEntry } from '@/services/chat/outboxStore';
import { createId } from '@/services/commands';
import { sessionStore } from '@/services/session';
import type { OutboxEntry } from '@/shared/chat/outboxEntry';
import { getThreadPath } from '@/shared/chat/thread';
import { isRetryable, REFUSALS } from '@/shared/refusals';

/** The last queued attempt of each thread. Attempts run in sequence, so that messages keep their order. */
const lastAttemptByThread = new Map<string, Promise<void>>();
const queuedEntryIds = new Set<string>();

function isSenderSignedIn({ senderId }: OutboxEntry): boolean {
  return sessionStore.getState().memberId === senderId;
}

/** After a sign-out, an undelivered entry stays stored as it is, for its sender's next sign-in. */
async function attemptDelivery(entry: OutboxEntry): Promise<void> {
  if (!isSenderSignedIn(entry)) return;
  const refusal = await deliverMessage(entry);
  if (!refusal) return markOutboxEntrySent(entry);
  if (!isSenderSignedIn(entry)) return;
  if (isRetryable(refusal)) return storeOutboxEntry({ ...entry, delivery: { status: 'unanswered' } });
  return storeOutboxEntry({ ...entry, delivery: { status: 'failed', reason: refusal.message } });
}

/** Sets `delivery` on the loaded entry, even when the device cannot store it. */
function setDeliveryStatus(entry: OutboxEntry, delivery: OutboxEntry['delivery']): void {
  storeOutboxEntry({ ...entry, delivery }).catch(() => undefined);
}

/** Queues one attempt to deliver `entry`, unless one is already queued. */
export function sendOutboxEntry(entry: OutboxEntry): void {
  if (queuedEntryIds.has(entry.id)) return;
  queuedEntryIds.add(entry.id);
  setDeliveryStatus(entry, { status: 'sending' });

  const threadPath = getThreadPath(entry.senderId, entry.thread);
  const attempt = Promise.resolve(lastAttemptByThread.get(threadPath))
    .then(() => attemptDelivery(entry))
    .catch(() => setDeliveryStatus(entry, { status: 'failed', reason: REFUSALS.messageNotStored }))
    .finally(() => queuedEntryIds.delete(entry.id));
  lastAttemptByThread.set(threadPath, attempt);
}

export function sendNewMessage(message: Pick<OutboxEntry, 'senderId' | 'thread' | 'content'>): void {
  // Photos picked together are created in one millisecond, and must keep their order after a restart.
  const previousTime = outboxStore.getState().entries.at(-1)?.createdAt ?? 0;
  const createdAt = Math.max(Date.now(), previousTime + 1);
  sendOutboxEntry({ ...message, id: createId(), createdAt, delivery: { status: 'sending' } });
}

/** Sends the entries that a lost connection or a restart has interrupted. */
export function sendInterruptedEntries(): void {
  for (const entry of outboxStore.getState().entries) {
    const { status } = entry.delivery;
    if (status === 'sending' || status === 'unanswered') sendOutboxEntry(entry);
  }
}
