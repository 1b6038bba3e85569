import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { NotificationEvent } from '@/shared/inbox/notifier';

/** Writes an inbox item in the unit's transaction, and hands the event to the Notifier after the commit. */
export function notifyMember(unit: UnitOfWork, memberId: string, event: NotificationEvent): void {
  unit.set('inboxItems', {
    ...event,
    id: unit.createId(),
    ownerId: memberId,
    isRead: false,
    createdAt: unit.now,
  });
  unit.afterCommit(async () => unit.backend.notifier?.send(memberId, event));
}
