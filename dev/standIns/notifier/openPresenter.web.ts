import type { NotificationPresenter } from '@/dev/standIns/notifier/notificationPresenter';

/** Asks for the notification permission, and passes the link of each clicked notification to `openLink`. */
export async function openPresenter(openLink: (link: string) => void): Promise<NotificationPresenter> {
  const isSupported = 'Notification' in window;
  if (isSupported) await Notification.requestPermission();

  const notificationByLink = new Map<string, Notification>();
  return {
    isPermitted: () => Promise.resolve(isSupported && Notification.permission === 'granted'),
    showNotification({ title, body, link }) {
      notificationByLink.get(link)?.close();
      const notification = new Notification(title, { body });
      notification.addEventListener('click', () => {
        window.focus();
        openLink(link);
      });
      notificationByLink.set(link, notification);
    },
    close: () => notificationByLink.forEach((notification) => notification.close()),
  };
}
