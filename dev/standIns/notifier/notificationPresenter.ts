import type { NotificationEvent } from '@/shared/inbox/notifier';

/** Shows events as the platform's own notifications. */
export interface NotificationPresenter {
  showNotification(event: NotificationEvent): void;
  close(): void;
}
