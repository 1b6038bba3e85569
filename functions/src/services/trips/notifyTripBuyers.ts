import { appendMessage } from '@/functions/src/services/chat/appendMessage';
import { notifyMember } from '@/functions/src/services/inbox/notifyMember';
import { iteratePages } from '@/functions/src/store/read';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { NotificationEvent } from '@/shared/inbox/notifier';
import type { QuerySpec } from '@/shared/store/query';

type TripNotice = Pick<NotificationEvent, 'title' | 'body'>;

async function notifyBuyer(unit: UnitOfWork, dealId: string, { title, body }: TripNotice): Promise<void> {
  const deal = await unit.require('deals', dealId);
  if (!deal.isActive) return;

  appendMessage(unit, `deals/${dealId}`, deal.travelerId, { kind: 'event', text: body });
  await notifyMember(unit, deal.buyerId, {
    topic: 'deals',
    actorId: deal.travelerId,
    title,
    body: `${deal.title}: ${body}`,
    link: `/deals/${dealId}`,
  });
}

/** Writes a chat line and an inbox item for the buyer of each deal of `query` that is still active in `unit`. */
export async function notifyTripBuyers(
  unit: UnitOfWork,
  query: QuerySpec<'deals'>,
  notice: TripNotice,
): Promise<void> {
  for await (const deals of iteratePages(unit.backend.firestore, query)) {
    await Promise.all(deals.map(({ id }) => notifyBuyer(unit, id, notice)));
  }
}
