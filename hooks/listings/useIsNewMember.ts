import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveList } from '@/hooks/data/useLiveList';
import {
  buildFirstDealQuery,
  buildOffersByOwnerQuery,
  buildRequestsByOwnerQuery,
} from '@/shared/listings/queries';
import { buildTravelerTripsQuery } from '@/shared/trips/queries';

/** True once it is known that the member has no request, offered item, trip or deal. It reads at most four documents. */
export function useIsNewMember(): boolean {
  const memberId = useMemberId();
  const lists = [
    useLiveList({ ...buildRequestsByOwnerQuery(memberId), limit: 1 }),
    useLiveList({ ...buildOffersByOwnerQuery(memberId), limit: 1 }),
    useLiveList({ ...buildTravelerTripsQuery(memberId), limit: 1 }),
    useLiveList(buildFirstDealQuery(memberId)),
  ];
  return lists.every(({ items, isLoading, error }) => items.length === 0 && !isLoading && !error);
}
