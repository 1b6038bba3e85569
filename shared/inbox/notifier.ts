export const NOTIFICATION_TOPICS = [
  'deals',
  'messages',
  'money',
  'people',
  'routeAlerts',
  'account',
] as const;
export type NotificationTopic = (typeof NOTIFICATION_TOPICS)[number];

/** What a member is told. It never contains a handover place. */
export interface NotificationEvent {
  topic: NotificationTopic;
  title: string;
  body: string;
  /** The app route that the notification opens. */
  link: string;
}

/** Push delivery. An entry point hands one in; the inbox and the badges work without it. */
export interface Notifier {
  /** Called by the app. Starts delivery for `userId` and resolves to a function that stops it. */
  register(userId: string, openLink: (link: string) => void): Promise<() => void>;
  /** Called by the functions, after the transaction that caused `event` has committed. */
  send(userId: string, event: NotificationEvent): Promise<void>;
}
