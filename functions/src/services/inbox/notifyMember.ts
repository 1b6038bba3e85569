import { FieldValue } from 'firebase-admin/firestore';

import type { Backend } from '@/functions/src/backend';
import { hasAccount } from '@/functions/src/services/inbox/hasAccount';
import { readDocument } from '@/functions/src/store/read';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { InboxItem } from '@/shared/inbox/documents';
import { formatNotificationTitle, type NotificationEvent } from '@/shared/inbox/notifier';

const MAX_SOURCE_ID_COUNT = 100;

interface MergedNotification {
  /** Events with the same key share one inbox item. It becomes part of a document id. */
  mergeKey: string;
  /** The id of the document that caused the event. A repeat of it changes nothing. */
  sourceId: string;
  /** Receives the number of events since the member last read the item. */
  buildEvent: (eventCount: number) => NotificationEvent;
}

async function sendNotification(backend: Backend, memberId: string, event: NotificationEvent): Promise<void> {
  if (!backend.notifier) return;
  const actor = event.actorId ? await readDocument(backend.firestore, 'users', event.actorId) : null;
  const title = formatNotificationTitle(event.title, actor?.displayName ?? 'A member');
  await backend.notifier.send(memberId, { ...event, title });
}

/** Reads what a notification needs to know of its recipient. Returns null for a deleted account. */
export async function readRecipient(
  unit: UnitOfWork,
  memberId: string,
): Promise<{ mutedTopics: string[] } | null> {
  const [isMember, settings] = await Promise.all([
    hasAccount(unit, memberId),
    unit.get('settings', memberId),
  ]);
  return isMember ? { mutedTopics: settings?.mutedTopics ?? [] } : null;
}

async function writeInboxItem(
  unit: UnitOfWork,
  fields: Pick<InboxItem, 'id' | 'ownerId' | 'eventCount' | 'sourceIds'>,
  event: NotificationEvent,
): Promise<void> {
  const { id, ownerId } = fields;
  const recipient = await readRecipient(unit, ownerId);
  if (!recipient) return;

  const item: Omit<InboxItem, 'changedAt'> = {
    ...event,
    ...fields,
    actorId: event.actorId ?? null,
    isRead: false,
    createdAt: unit.now,
  };
  unit.setAtPath(`inboxItems/${id}`, { ...item, changedAt: FieldValue.serverTimestamp() });
  if (!recipient.mutedTopics.includes(event.topic)) {
    unit.afterCommit(() => sendNotification(unit.backend, ownerId, event));
  }
}

/**
 * Writes an inbox item in the unit's transaction, and hands the event to the Notifier after the commit.
 * It does nothing for a deleted account.
 */
export function notifyMember(unit: UnitOfWork, memberId: string, event: NotificationEvent): Promise<void> {
  return writeInboxItem(
    unit,
    { id: unit.createId(), ownerId: memberId, eventCount: 1, sourceIds: [] },
    event,
  );
}

/** Like `notifyMember`, for triggers: it is idempotent, and merges related events into one inbox item. */
export async function notifyMemberMerged(
  unit: UnitOfWork,
  memberId: string,
  { mergeKey, sourceId, buildEvent }: MergedNotification,
): Promise<void> {
  const id = `${memberId}_${mergeKey}`;
  const previous = await unit.get('inboxItems', id);
  if (previous?.sourceIds.includes(sourceId)) return;

  const eventCount = previous && !previous.isRead ? previous.eventCount + 1 : 1;
  const sourceIds = [...(previous?.sourceIds ?? []), sourceId].slice(-MAX_SOURCE_ID_COUNT);
  await writeInboxItem(unit, { id, ownerId: memberId, eventCount, sourceIds }, buildEvent(eventCount));
}
