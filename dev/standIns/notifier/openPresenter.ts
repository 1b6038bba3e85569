import * as Notifications from 'expo-notifications';

import type { NotificationPresenter } from '@/dev/standIns/notifier/notificationPresenter';

const ANDROID_CHANNEL_ID = 'activity';

/** Asks for the notification permission, and passes the link of each tapped notification to `openLink`. */
export async function openPresenter(openLink: (link: string) => void): Promise<NotificationPresenter> {
  // Android shows the permission prompt only after a channel exists. iOS ignores channels.
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Activity',
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.requestPermissionsAsync();

  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  const subscription = Notifications.addNotificationResponseReceivedListener(({ notification }) => {
    const link = notification.request.content.data?.link;
    if (typeof link === 'string') openLink(link);
  });

  return {
    isPermitted: async () => (await Notifications.getPermissionsAsync()).granted,
    showNotification: ({ title, body, link }) =>
      void Notifications.scheduleNotificationAsync({
        // A later event for the same screen replaces the earlier notification.
        identifier: link,
        content: { title, body, data: { link } },
        trigger: { channelId: ANDROID_CHANNEL_ID },
      }),
    close() {
      subscription.remove();
      void Notifications.dismissAllNotificationsAsync();
    },
  };
}
