import type { NotificationEvent, NotificationTopic } from './notifier';

export interface InboxItem extends Required<NotificationEvent> {
  id: string;
  ownerId: string;
  /** The only field, with `changedAt`, that the owner writes. */
  isRead: boolean;
  /** How many events this item has merged since it was last read. */
  eventCount: number;
  /** The ids of the latest merged events, which identify a repeated delivery. */
  sourceIds: string[];
  createdAt: number;
  /** The commit time of the latest write. The badges are counted again when it moves. */
  changedAt: number;
}

/** Written by its owner. The id is the member's, and a member without one has every topic on. */
interface Settings {
  id: string;
  ownerId: string;
  mutedTopics: NotificationTopic[];
}

export interface InboxCollections {
  inboxItems: InboxItem;
  settings: Settings;
}
