import { applyDealAction } from '@/functions/src/services/deals/applyDealAction';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { CancelReason, Deal, DealCancellation, DealSelector } from '@/shared/deals/documents';
import {
  buildUnfundedMemberDealsQuery,
  buildUnfundedOfferDealsQuery,
  buildUnfundedRequestDealsQuery,
  buildUnfundedTripDealsQuery,
} from '@/shared/deals/queries';
import { UNFUNDED_STATES } from '@/shared/deals/states';
import type { QuerySpec } from '@/shared/store/query';

function buildPageQuery(selector: DealSelector, afterId: string): QuerySpec<'deals'> {
  if ('requestId' in selector) return buildUnfundedRequestDealsQuery(selector.requestId, afterId);
  if ('offerId' in selector) return buildUnfundedOfferDealsQuery(selector.offerId, afterId);
  if ('tripId' in selector) return buildUnfundedTripDealsQuery(selector.tripId, afterId);
  return buildUnfundedMemberDealsQuery(selector.memberId, afterId);
}

function isCancellable(deal: Deal, { reason, createdAt }: DealCancellation): boolean {
  // A deal can be newer than the cancellation when its listing has reopened since.
  if (!UNFUNDED_STATES.includes(deal.state) || deal.createdAt > createdAt) return false;
  switch (reason) {
    case 'rivalFunded':
    case 'soldOut':
    case 'tripCompleted':
      return deal.state === 'negotiating';
    case 'requestExpired':
      return deal.paymentStatus !== 'pending';
    default:
      return true;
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

/** Cancels one page of deals. Resolves to true when it was the last; otherwise it stores where to continue. */
async function cancelNextPage(unit: UnitOfWork, cancellation: DealCancellation): Promise<boolean> {
  const query = buildPageQuery(cancellation.selector, cancellation.afterId);
  const page = await unit.query(query);
  const deals = page.filter((deal) => isCancellable(deal, cancellation));
  await cancelDeals(unit, deals, cancellation.reason);

  const afterId = page[query.limit - 1]?.id;
  if (afterId) unit.set('dealCancellations', { ...cancellation, afterId });
  return !afterId;
}

/** Cancels one page of the unfunded deals of a listing, trip or member. The sweep cancels any others. */
export async function cancelUnfundedDeals(
  unit: UnitOfWork,
  selector: DealSelector,
  reason: CancelReason,
): Promise<void> {
  await cancelNextPage(unit, { id: unit.createId(), selector, reason, afterId: '', createdAt: unit.now });
}

/** Cancels the next page of a stored cancellation. Resolves to true once nothing is left. */
export async function continueCancellation(unit: UnitOfWork, id: string): Promise<boolean> {
  const cancellation = await unit.get('dealCancellations', id);
  const isComplete = !cancellation || (await cancelNextPage(unit, cancellation));
  if (isComplete) unit.delete('dealCancellations', id);
  return isComplete;
}
