import type { Backend } from '@/functions/src/backend';
import { applyDealAction } from '@/functions/src/services/deals/applyDealAction';
import { runBatches } from '@/functions/src/store/runBatches';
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

/** Bounds the time that one cancellation takes from a command or a sweep. The next sweep continues it. */
const MAX_PAGES_PER_RUN = 10;
const NEGOTIATION_ONLY_REASONS: CancelReason[] = ['rivalFunded', 'soldOut', 'tripCompleted'];

function buildPageQuery(selector: DealSelector, afterId: string): QuerySpec<'deals'> {
  if ('requestId' in selector) return buildUnfundedRequestDealsQuery(selector.requestId, afterId);
  if ('offerId' in selector) return buildUnfundedOfferDealsQuery(selector.offerId, afterId);
  if ('tripId' in selector) return buildUnfundedTripDealsQuery(selector.tripId, afterId);
  return buildUnfundedMemberDealsQuery(selector.memberId, afterId);
}

function isCancellable(deal: Deal, { reason, createdAt }: DealCancellation): boolean {
  // A deal can be newer than the cancellation when its listing has reopened since.
  if (!UNFUNDED_STATES.includes(deal.state) || deal.createdAt > createdAt) return false;
  if (NEGOTIATION_ONLY_REASONS.includes(reason)) return deal.state === 'negotiating';
  return reason !== 'requestExpired' || deal.paymentStatus !== 'pending';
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

/** Cancels the next pages of a stored cancellation, each in a transaction of its own. */
export function continueCancellation(backend: Backend, now: number, id: string): Promise<void> {
  return runBatches(backend, now, MAX_PAGES_PER_RUN, async (unit) => {
    const cancellation = await unit.get('dealCancellations', id);
    const isComplete = !cancellation || (await cancelNextPage(unit, cancellation));
    if (isComplete) unit.delete('dealCancellations', id);
    return isComplete;
  });
}

/**
 * Cancels one page of the unfunded deals of a listing, trip or member. Further pages follow after the commit
 * if they may hold a payable deal. Otherwise they wait for the sweep.
 */
export async function cancelUnfundedDeals(
  unit: UnitOfWork,
  selector: DealSelector,
  reason: CancelReason,
): Promise<void> {
  const id = unit.createId();
  const isComplete = await cancelNextPage(unit, { id, selector, reason, afterId: '', createdAt: unit.now });
  if (isComplete || NEGOTIATION_ONLY_REASONS.includes(reason)) return;
  unit.afterCommit(() => continueCancellation(unit.backend, unit.now, id));
}
