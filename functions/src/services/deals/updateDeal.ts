import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import { deriveDeal } from '@/shared/deals/deriveDeal';
import type { Deal, DealFields } from '@/shared/deals/documents';

/** Changes a deal and recomputes its total, turn and timer. A change of `state` belongs in `applyDealAction`. */
export async function updateDeal(
  unit: UnitOfWork,
  dealId: string,
  changes: Partial<DealFields>,
): Promise<Deal> {
  await unit.require('deals', dealId);
  const deal = deriveDeal(unit.update('deals', dealId, changes), unit.now);
  unit.set('deals', deal);
  return deal;
}

/** Restarts the inactivity timer of a `negotiating` deal. It leaves a deal in any other state unchanged. */
export async function recordDealActivity(unit: UnitOfWork, dealId: string): Promise<void> {
  const deal = await unit.get('deals', dealId);
  if (deal?.state === 'negotiating') await updateDeal(unit, dealId, { timerStartedAt: unit.now });
}
