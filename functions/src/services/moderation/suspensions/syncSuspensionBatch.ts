import { cancelDeals } from '@/functions/src/services/deals/cancelUnfundedDeals';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import { buildUnfundedMemberDealsQuery } from '@/shared/deals/queries';
import {
  buildOffersByVisibilityQuery,
  buildRequestsByVisibilityQuery,
  buildTripsByVisibilityQuery,
} from '@/shared/moderation/queries';

async function setVisibilityBatch(unit: UnitOfWork, memberId: string, isHidden: boolean): Promise<number> {
  const [requests, offers, trips] = await Promise.all([
    unit.query(buildRequestsByVisibilityQuery(memberId, !isHidden)),
    unit.query(buildOffersByVisibilityQuery(memberId, !isHidden)),
    unit.query(buildTripsByVisibilityQuery(memberId, !isHidden)),
  ]);
  for (const { id } of requests) unit.update('requests', id, { isHidden });
  for (const { id } of offers) unit.update('offers', id, { isHidden });
  for (const { id } of trips) unit.update('trips', id, { isHidden });
  return requests.length + offers.length + trips.length;
}

async function cancelDealsBatch(unit: UnitOfWork, memberId: string): Promise<number> {
  const deals = await unit.query(buildUnfundedMemberDealsQuery(memberId, ''));
  await cancelDeals(unit, deals, 'memberUnavailable');
  return deals.length;
}

/**
 * Brings one page of a member's listings, trips or unfunded deals in line with their `suspended` field, and
 * returns how many documents it changed. Each batch reads the field again, so a later decision always wins.
 */
export async function syncSuspensionBatch(unit: UnitOfWork, memberId: string): Promise<number> {
  const user = await unit.get('users', memberId);
  if (!user) return 0;
  const changedCount = await setVisibilityBatch(unit, memberId, user.suspended);
  // Deals come last, because another member can open one for as long as a listing is visible.
  return changedCount === 0 && user.suspended ? cancelDealsBatch(unit, memberId) : changedCount;
}
