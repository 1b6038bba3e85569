import { FieldValue } from 'firebase-admin/firestore';

import { hasAccount } from '@/functions/src/services/inbox/hasAccount';
import { schedulePush } from '@/functions/src/services/inbox/schedulePush';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { InboxItem } from '@/shared/inbox/documents';
import type { NotificationEvent } from '@/shared/inbox/notifier';

const MAX_SOURCE_ID_COUNT = 100;

interface MergedNotification {
  /** Events with the same key share one inbox item. It becomes part of a document id. */
  mergeKey: string;
  /** The id of the document that caused the event. A repeat of it changes nothing. */
  sourceId: string;
  /** Receives the number of events since the member last read the item. */
  buildEvent: (eventCount: number) => NotificationEvent;
}

function writeInboxItem(
  unit: UnitOfWork,
  fields: Pick<InboxItem, 'id' | 'ownerId' | 'eventCount' | 'sourceIds'>,
  event: NotificationEvent,
): void {
  const item: Omit<InboxItem, 'changedAt'> = {
    ...event,
    ...fields,
    actorId: event.actorId ?? null,
    isRead: false,
    createdAt: unit.now,
  };
  unit.setAtPath(`inboxItems/${item.id}`, { ...item, changedAt: FieldValue.serverTimestamp() });
  schedulePush(unit, item.ownerId, event);
}

/** Writes an inbox item in the unit's transaction, and hands the event to the Notifier after the commit. */
export function notifyExistingMember(unit: UnitOfWork, memberId: string, event: NotificationEvent): void {
  writeInboxItem(unit, { id: unit.createId(), ownerId: memberId, eventCount: 1, sourceIds: [] }, event);
}

/** Like `notifyExistingMember`, but reads the account first and does nothing for a deleted one. */
export async function notifyMember(
  unit: UnitOfWork,
  memberId: string,
  event: NotificationEvent,
): Promise<void> {
  if (await hasAccount(unit, memberId)) notifyExistingMember(unit, memberId, event);
}

/** Like `notifyMember`, for triggers: it is idempotent, and merges related events into one inbox item. */
export async function notifyMemberMerged(
  unit: UnitOfWork,
  memberId: string,
  { mergeKey, sourceId, buildEvent }: MergedNotification,
): Promise<void> {
  const id = `${memberId}_${mergeKey}`;
  const [previous, isMember] = await Promise.all([unit.get('inboxItems', id), hasAccount(unit, memberId)]);
  if (!isMember || previous?.sourceIds.includes(sourceId)) return;

  const eventCount = previous && !previous.isRead ? previous.eventCount + 1 : 1;
  const sourceIds = [...(previous?.sourceIds ?? []), sourceId].slice(-MAX_SOURCE_ID_COUNT);
  writeInboxItem(unit, { id, ownerId: memberId, eventCount, sourceIds }, buildEvent(eventCount));
}
