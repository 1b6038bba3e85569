import { type LiveList, useLiveList } from '@/hooks/data/useLiveList';
import type { Deal } from '@/shared/deals/documents';
import { buildRequestDealsQuery, buildTravelerCardsQuery } from '@/shared/deals/queries';
import { type OfferOrder, sortOffers } from '@/shared/deals/sortOffers';
import type { ItemRequest } from '@/shared/listings/documents';

/** The active deals on the member's own request, in `order`. */
export function useRequestOffers(request: ItemRequest, order: OfferOrder): LiveList<Deal> {
  const deals = useLiveList(buildRequestDealsQuery(request.buyerId, request.id));
  const travelerIds = deals.items.map(({ travelerId }) => travelerId);
  const travelers = useLiveList(
    order === 'rating' && travelerIds.length > 0 ? buildTravelerCardsQuery(travelerIds) : null,
  );
  return { ...deals, items: sortOffers(deals.items, travelers.items, order) };
}
