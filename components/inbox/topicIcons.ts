import type { IconName } from '@/components/ui';
import type { NotificationTopic } from '@/shared/inbox/notifier';

export const TOPIC_ICONS: Record<NotificationTopic, IconName> = {
  deals: 'briefcase-outline',
  messages: 'chatbubbles-outline',
  money: 'wallet-outline',
  people: 'people-outline',
  routeAlerts: 'airplane-outline',
  account: 'shield-checkmark-outline',
};
