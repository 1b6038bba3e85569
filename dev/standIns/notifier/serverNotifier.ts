import { requestStandIn } from '@/dev/standIns/request';
import type { Notifier } from '@/shared/inbox/notifier';

/** The functions' half of the local Notifier. It queues each event in the stand-in server's outbox. */
export const serverNotifier: Pick<Notifier, 'send'> = {
  // An emulated function keeps running after its response, so the command need not wait for the request.
  send(userId, event) {
    requestStandIn(`/outbox/${userId}`, event).catch(console.error);
    return Promise.resolve();
  },
};
