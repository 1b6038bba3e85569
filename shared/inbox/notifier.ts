/** The topics that a member can switch off. */
export const OPTIONAL_TOPICS = ['deals', 'messages', 'money', 'people', 'routeAlerts'] as const;
/** `account` carries security and moderation notices, so it has no toggle. */
export const NOTIFICATION_TOPICS = [...OPTIONAL_TOPICS, 'account'] as const;
export type NotificationTopic = (typeof NOTIFICATION_TOPICS)[number];

/** What a member is told. It never contains a handover place or the text of a message. */
export interface NotificationEvent {
  topic: NotificationTopic;
  /** "{name}" stands for the display name of `actorId`, which is never stored. */
  title: string;
  body: string;
  /** The app route that the notification opens. */
  link: string;
  /** The member who caused the event. */
  actorId?: string | null;
}

export interface NotifierNavigation {
  openLink: (link: string) => void;
  /** True while the member is looking at the screen of `link`, which then needs no notification. */
  isLinkVisible: (link: string) => boolean;
}

export interface NotifierRegistration {
  /** Reads the device's current notification permission, without prompting. */
  isPermitted(): Promise<boolean>;
  unregister(): void;
}

/** Push delivery. An entry point hands one in; the inbox and the badges work without it. */
export interface Notifier {
  /** Called by the app. Asks for the permission and starts delivery for `userId`. */
  register(userId: string, navigation: NotifierNavigation): Promise<NotifierRegistration>;
  /** Called by the functions after the commit, unless the member has switched off the topic of `event`. */
  send(userId: string, event: NotificationEvent): Promise<void>;
}

export function formatNotificationTitle(title: string, actorName: string): string {
  return title.split('{name}').join(actorName);
}
