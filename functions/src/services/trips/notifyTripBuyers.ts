import { appendMessage } from '@/functions/src/services/chat/appendMessage';
import { notifyMember } from '@/functions/src/services/inbox/notifyMember';
import { iteratePages } from '@/functions/src/store/read';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import { buildTripDealsQuery } from '@/shared/deals/queries';
import type { NotificationEvent } from '@/shared/inbox/notifier';
import type { Trip } from '@/shared/trips/documents';

/** Writes a chat line and an inbox item for the buyer of each deal on `trip` that is still active in `unit`. */
export async function notifyTripBuyers(
  unit: UnitOfWork,
  trip: Trip,
  { title, body }: Pick<NotificationEvent, 'title' | 'body'>,
): Promise<void> {
  for await (const page of iteratePages(
    unit.backend.firestore,
    buildTripDealsQuery(trip.travelerId, trip.id),
  )) {
    const deals = await Promise.all(page.map(({ id }) => unit.require('deals', id)));
    for (const deal of deals.filter(({ isActive }) => isActive)) {
      appendMessage(unit, `deals/${deal.id}`, trip.travelerId, { kind: 'event', text: body });
      await notifyMember(unit, deal.buyerId, {
        topic: 'deals',
        actorId: trip.travelerId,
        title,
        body: `${deal.title}: ${body}`,
        link: `/deals/${deal.id}`,
      });
    }
  }
}
