import { applyDealAction } from '@/functions/src/services/deals/applyDealAction';
import { cancelUnfundedDeals } from '@/functions/src/services/deals/cancelUnfundedDeals';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { Deal, DealPaymentSummary } from '@/shared/deals/documents';
import { buildAgreedOfferDealsQuery } from '@/shared/deals/queries';

/** An offer is sold out for good only when no unpaid deal can return stock to it. */
async function cancelDealsIfSoldOut(unit: UnitOfWork, offerId: string): Promise<void> {
  const offer = await unit.get('offers', offerId);
  if (offer?.state !== 'soldout') return;
  const deals = await unit.query(buildAgreedOfferDealsQuery(offerId));
  const hasUnpaidDeal = deals.some(({ state }) => state === 'agreed');
  if (!hasUnpaidDeal) await cancelUnfundedDeals(unit, { offerId }, 'soldOut');
}

/** Moves an `agreed` deal to `funded`, and cancels the competing deals that can no longer be agreed. */
export async function fundDeal(
  unit: UnitOfWork,
  dealId: string,
  actor: 'system' | 'moderator',
  paymentChanges: Partial<DealPaymentSummary>,
): Promise<Deal> {
  const deal = await applyDealAction(unit, dealId, 'fund', actor, paymentChanges);
  if (deal.requestId) await cancelUnfundedDeals(unit, { requestId: deal.requestId }, 'rivalFunded');
  if (deal.offerId) await cancelDealsIfSoldOut(unit, deal.offerId);
  return deal;
}
