import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import { formatNotificationTitle, type NotificationEvent } from '@/shared/inbox/notifier';

/** Hands `event` to the Notifier, if there is one, after `unit` has committed. It skips a muted topic. */
export function schedulePush(unit: UnitOfWork, memberId: string, event: NotificationEvent): void {
  const { notifier } = unit.backend;
  if (!notifier) return;
  const settingsRead = unit.getInBackground('settings', memberId);
  const actorRead = event.actorId ? unit.getInBackground('users', event.actorId) : null;
  unit.afterCommit(async () => {
    const [settings, actor] = await Promise.all([settingsRead, actorRead]);
    if (settings?.mutedTopics.includes(event.topic)) return;
    const title = formatNotificationTitle(event.title, actor?.displayName ?? 'A member');
    await notifier.send(memberId, { ...event, title });
  });
}
