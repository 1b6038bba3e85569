import { appendMessage } from '@/functions/src/services/chat/appendMessage';
import { hasAccount } from '@/functions/src/services/inbox/hasAccount';
import { notifyExistingMember } from '@/functions/src/services/inbox/notifyMember';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { Deal, DealEvent } from '@/shared/deals/documents';
import { describeDealEvent, isAnnouncedIn } from '@/shared/deals/events';
import { DEAL_ROLES, getPartyId } from '@/shared/deals/roles';
import type { NotificationEvent } from '@/shared/inbox/notifier';

export function notifyParty(
  unit: UnitOfWork,
  deal: Deal,
  memberId: string,
  headline: Pick<NotificationEvent, 'title' | 'actorId'>,
): void {
  notifyExistingMember(unit, memberId, {
    ...headline,
    topic: 'deals',
    body: deal.title,
    link: `/deals/${deal.id}`,
  });
}

/** Writes the chat line of `event`, and an inbox item for each party except its actor. */
export async function announceEvent(unit: UnitOfWork, deal: Deal, event: DealEvent): Promise<void> {
  const text = describeDealEvent(deal, event);
  const actorRole = DEAL_ROLES.find((role) => role === event.actor);
  const actorId = actorRole ? getPartyId(deal, actorRole) : null;
  if (isAnnouncedIn('chat', event.action))
    appendMessage(unit, `deals/${deal.id}`, actorId, { kind: 'event', text });
  if (!isAnnouncedIn('inbox', event.action)) return;

  const headline = actorId ? { title: describeDealEvent(deal, event, '{name}'), actorId } : { title: text };
  // Deleting an account cancels its active deals, so only that cancellation has to read the accounts.
  const mayHaveDeletedParty = deal.cancelReason === 'memberUnavailable';
  for (const memberId of deal.memberIds.filter((id) => id !== actorId)) {
    if (!mayHaveDeletedParty || (await hasAccount(unit, memberId)))
      notifyParty(unit, deal, memberId, headline);
  }
}
