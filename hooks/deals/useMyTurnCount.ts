import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveList } from '@/hooks/data/useLiveList';
import { buildMyTurnDealsQuery } from '@/shared/deals/queries';

/** Returns the number of deals in which it is the member's turn, counting only the pages that are loaded. */
export function useMyTurnCount(): number {
  return useLiveList(buildMyTurnDealsQuery(useMemberId())).items.length;
}
