import { openPresenter } from '@/dev/standIns/notifier/openPresenter';
import { requestStandIn } from '@/dev/standIns/request';
import type { NotificationEvent, Notifier } from '@/shared/inbox/notifier';

const POLL_INTERVAL_MS = 3000;

/** Returns no events while the server is unreachable; they stay queued for the next poll. */
async function drainOutbox(userId: string): Promise<NotificationEvent[]> {
  return (await requestStandIn(`/outbox/${userId}/drain`, {}).catch(() => [])) as NotificationEvent[];
}

/** The app's half of the local Notifier. It polls the member's outbox and raises local notifications. */
export const appNotifier: Pick<Notifier, 'register'> = {
  async register(userId, openLink) {
    const presenter = await openPresenter(openLink);
    if (!presenter) return () => undefined;

    const showQueuedEvents = async (): Promise<void> => {
      for (const event of await drainOutbox(userId)) presenter.showNotification(event);
    };
    const timer = setInterval(() => void showQueuedEvents(), POLL_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      presenter.close();
    };
  },
};
