import type { NotificationPresenter } from '@/dev/standIns/notifier/notificationPresenter';

/** Asks for the notification permission. Resolves to null if it is denied or the browser has none. */
export async function openPresenter(openLink: (link: string) => void): Promise<NotificationPresenter | null> {
  if (!('Notification' in window) || (await Notification.requestPermission()) !== 'granted') return null;

  const listeners = new AbortController();
  return {
    showNotification({ title, body, link }) {
      const handleClick = (): void => {
        window.focus();
        openLink(link);
      };
      new Notification(title, { body }).addEventListener('click', handleClick, { signal: listeners.signal });
    },
    close: () => listeners.abort(),
  };
}
