import * as Notifications from 'expo-notifications';

import type { NotificationPresenter } from '@/dev/standIns/notifier/notificationPresenter';

const ANDROID_CHANNEL_ID = 'activity';

/** Asks for the notification permission. Resolves to null if it is denied. */
export async function openPresenter(openLink: (link: string) => void): Promise<NotificationPresenter | null> {
  // Android shows the permission prompt only after a channel exists. iOS ignores channels.
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Activity',
    importance: Notifications.AndroidImportance.HIGH,
  });
  const { granted } = await Notifications.requestPermissionsAsync();
  if (!granted) return null;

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
    showNotification: ({ title, body, link }) =>
      void Notifications.scheduleNotificationAsync({
        content: { title, body, data: { link } },
        trigger: { channelId: ANDROID_CHANNEL_ID },
      }),
    close: () => subscription.remove(),
  };
}
