import { logger } from 'firebase-functions/logger';

import type { Backend } from '@/functions/src/backend';
import { readDocument } from '@/functions/src/store/read';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import { formatNotificationTitle, type NotificationEvent } from '@/shared/inbox/notifier';

/** Returns `event` with its actor's name in the title, or null when the member has muted its topic. */
async function personalizeEvent(
  { firestore }: Backend,
  memberId: string,
  event: NotificationEvent,
): Promise<NotificationEvent | null> {
  const [settings, actor] = await Promise.all([
    readDocument(firestore, 'settings', memberId),
    event.actorId ? readDocument(firestore, 'users', event.actorId) : null,
  ]);
  if (settings?.mutedTopics.includes(event.topic)) return null;
  return { ...event, title: formatNotificationTitle(event.title, actor?.displayName ?? 'A member') };
}

/** Hands `event` to the Notifier, if there is one, after `unit` has committed. */
export function schedulePush(unit: UnitOfWork, memberId: string, event: NotificationEvent): void {
  const { notifier } = unit.backend;
  if (!notifier) return;
  // The reads start now, outside the transaction, so that they overlap its commit.
  const pendingEvent = personalizeEvent(unit.backend, memberId, event).catch((error: unknown) => {
    logger.error('Preparing a push notification failed', error);
    return null;
  });
  unit.afterCommit(async () => {
    const pushEvent = await pendingEvent;
    if (pushEvent) await notifier.send(memberId, pushEvent);
  });
}
