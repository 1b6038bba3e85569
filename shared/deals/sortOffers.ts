import type { User } from '../account/documents';
import type { Deal } from './documents';
import { getLatestTerms, getLatestTotal } from './terms';

export type OfferOrder = 'total' | 'date' | 'rating';

type TravelerRating = Pick<User, 'id' | 'ratingAvg'>;

function getStatusRank(deal: Deal): number {
  if (deal.state !== 'negotiating') return 0;
  return deal.pendingProposal ? 1 : 2;
}

/** Sorts the deals on one request by `order`, with the agreed deal first and declined offers last. */
export function sortOffers(deals: Deal[], travelers: TravelerRating[], order: OfferOrder): Deal[] {
  function getSortKey(deal: Deal): number {
    if (order === 'total') return getLatestTotal(deal);
    if (order === 'date') return getLatestTerms(deal).handoverAt;
    return -(travelers.find(({ id }) => id === deal.travelerId)?.ratingAvg ?? 0);
  }

  return [...deals].sort(
    (first, second) => getStatusRank(first) - getStatusRank(second) || getSortKey(first) - getSortKey(second),
  );
}
