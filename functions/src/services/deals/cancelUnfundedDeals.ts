import { applyDealAction } from '@/functions/src/services/deals/applyDealAction';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { CancelReason, Deal } from '@/shared/deals/documents';
import {
  buildUnfundedMemberDealsQuery,
  buildUnfundedOfferDealsQuery,
  buildUnfundedRequestDealsQuery,
  buildUnfundedTripDealsQuery,
} from '@/shared/deals/queries';
import { UNFUNDED_STATES } from '@/shared/deals/states';
import type { QuerySpec } from '@/shared/store/query';

type DealSelector = { requestId: string } | { offerId: string } | { tripId: string } | { memberId: string };

function buildPageQuery(selector: DealSelector, afterId: string): QuerySpec<'deals'> {
  if ('requestId' in selector) return buildUnfundedRequestDealsQuery(selector.requestId, afterId);
  if ('offerId' in selector) return buildUnfundedOfferDealsQuery(selector.offerId, afterId);
  if ('tripId' in selector) return buildUnfundedTripDealsQuery(selector.tripId, afterId);
  return buildUnfundedMemberDealsQuery(selector.memberId, afterId);
}

function isPaymentUnderWay(deal: Deal): boolean {
  return deal.paymentStatus === 'pending' || deal.isAwaitingModerator;
}

/** Returns the `negotiating` and `agreed` deals of `selector`, without those that `unit` has funded or cancelled. */
export async function findUnfundedDeals(unit: UnitOfWork, selector: DealSelector): Promise<Deal[]> {
  const deals: Deal[] = [];
  while (true) {
    const query = buildPageQuery(selector, deals.at(-1)?.id ?? '');
    const page = await unit.query(query);
    deals.push(...page);
    if (page.length < query.limit) return deals.filter(({ state }) => UNFUNDED_STATES.includes(state));
  }
}

/** Cancels `agreed` deals one at a time, since several may return stock to one offer or weight to one trip. */
export async function cancelDeals(
  unit: UnitOfWork,
  deals: Deal[],
  cancelReason: CancelReason,
): Promise<void> {
  const cancelDeal = ({ id }: Deal): Promise<Deal> =>
    applyDealAction(unit, id, 'cancel', 'system', { cancelReason });
  await Promise.all(deals.filter(({ state }) => state === 'negotiating').map(cancelDeal));
  for (const deal of deals.filter(({ state }) => state !== 'negotiating')) await cancelDeal(deal);
}

/** Cancels the unfunded deals of a listing, trip or member. `requestExpired` spares a deal that is being paid. */
export async function cancelUnfundedDeals(
  unit: UnitOfWork,
  selector: DealSelector,
  reason: CancelReason,
): Promise<void> {
  const deals = await findUnfundedDeals(unit, selector);
  await cancelDeals(
    unit,
    reason === 'requestExpired' ? deals.filter((deal) => !isPaymentUnderWay(deal)) : deals,
    reason,
  );
}
