import { announceEvent } from '@/functions/src/services/deals/announceEvent';
import { runStateEffects } from '@/functions/src/services/deals/stateEffects';
import { updateDeal } from '@/functions/src/services/deals/updateDeal';
import { resolveDispute } from '@/functions/src/services/moderation/disputes/resolveDispute';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { Deal, DealAction, DealActor, DealFields } from '@/shared/deals/documents';
import { findActionRefusal } from '@/shared/deals/flow';
import { getTransitionChanges } from '@/shared/deals/transition';
import { RefusalError } from '@/shared/refusals';

/** Refuses unless the flow table lets `actor` take `action` on `deal` now. */
export function assertActionAllowed(
  unit: UnitOfWork,
  deal: Deal,
  action: DealAction,
  actor: DealActor,
): void {
  const refusal = findActionRefusal(deal, action, actor, unit.now);
  if (refusal) throw new RefusalError(refusal);
}

/**
 * Applies one row of the flow table, which is the only way in which a deal's state changes. It stores `changes`,
 * moves the listing, trip and money as the new state requires, and writes the timeline, chat line and inbox items.
 */
export async function applyDealAction(
  unit: UnitOfWork,
  dealId: string,
  action: DealAction,
  actor: DealActor,
  changes: Partial<DealFields> = {},
): Promise<Deal> {
  const deal = await unit.require('deals', dealId);
  assertActionAllowed(unit, deal, action, actor);

  const event = { action, actor, at: unit.now };
  const [paymentChanges] = await Promise.all([
    runStateEffects(unit, deal, action),
    announceEvent(unit, { ...deal, ...changes }, event),
  ]);
  const updatedDeal = await updateDeal(unit, dealId, {
    ...paymentChanges,
    ...changes,
    ...getTransitionChanges(deal, event),
  });
  if (deal.state === 'disputed' && updatedDeal.state !== 'disputed') await resolveDispute(unit, updatedDeal);
  return updatedDeal;
}
