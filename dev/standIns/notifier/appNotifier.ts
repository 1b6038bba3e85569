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
  async register(userId, { openLink, isLinkVisible }) {
    const presenter = await openPresenter(openLink);

    // The permission is read on each poll, since it can change in the device's settings at any time.
    async function showQueuedEvents(): Promise<void> {
      if (!(await presenter.isPermitted())) return;
      for (const event of await drainOutbox(userId)) {
        if (!isLinkVisible(event.link)) presenter.showNotification(event);
      }
    }

    const timer = setInterval(() => void showQueuedEvents(), POLL_INTERVAL_MS);
    return {
      isPermitted: presenter.isPermitted,
      unregister() {
        clearInterval(timer);
        presenter.close();
      },
    };
  },
};
