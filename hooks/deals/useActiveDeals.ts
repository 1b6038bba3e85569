import { useMemberId } from '@/contexts/MemberIdContext';
import { type LiveList, useLiveList } from '@/hooks/data/useLiveList';
import type { Deal } from '@/shared/deals/documents';
import { buildMyTurnDealsQuery, buildWaitingDealsQuery } from '@/shared/deals/queries';

/** The member's active deals as one list: every deal in which it is their turn, then the others. */
export function useActiveDeals(): LiveList<Deal> {
  const memberId = useMemberId();
  const myTurn = useLiveList(buildMyTurnDealsQuery(memberId));
  const waiting = useLiveList(buildWaitingDealsQuery(memberId));
  if (myTurn.hasMore || myTurn.isLoading || myTurn.error) return myTurn;

  // The two listeners fire separately, so a deal that changes turn is briefly in both lists.
  const myTurnIds = new Set(myTurn.items.map(({ id }) => id));
  return { ...waiting, items: [...myTurn.items, ...waiting.items.filter(({ id }) => !myTurnIds.has(id))] };
}
