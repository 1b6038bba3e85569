import { requestStandIn } from '@/dev/standIns/request';
import type { Notifier } from '@/shared/inbox/notifier';

/** The functions' half of the local Notifier. It queues each event in the stand-in server's outbox. */
export const serverNotifier: Pick<Notifier, 'send'> = {
  async send(userId, event) {
    await requestStandIn(`/outbox/${userId}`, event);
  },
};
