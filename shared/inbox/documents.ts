import type { NotificationEvent } from './notifier';

export interface InboxItem extends NotificationEvent {
  id: string;
  ownerId: string;
  isRead: boolean;
  createdAt: number;
}

export interface InboxCollections {
  inboxItems: InboxItem;
}
