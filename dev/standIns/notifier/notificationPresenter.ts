import type { NotificationEvent } from '@/shared/inbox/notifier';

/** Shows events as the platform's own notifications. */
export interface NotificationPresenter {
  isPermitted: () => Promise<boolean>;
  showNotification(event: NotificationEvent): void;
  /** Also removes the shown notifications, so that the next member on the device sees none of them. */
  close(): void;
}
