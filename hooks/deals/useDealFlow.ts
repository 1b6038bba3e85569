import { useMemberId } from '@/contexts/MemberIdContext';
import { useNow } from '@/hooks/useNow';
import type { Deal, DealAction, DealRole } from '@/shared/deals/documents';
import { findActionRefusal, isActionAllowed } from '@/shared/deals/flow';
import type { Refusal } from '@/shared/refusals';

interface DealFlow {
  role: DealRole;
  now: number;
  isAllowed: (action: DealAction) => boolean;
  findRefusal: (action: DealAction) => Refusal | null;
}

/** Reads the flow table for the signed-in member. Only a party can load a deal, so they always have a role. */
export function useDealFlow(deal: Deal): DealFlow {
  const role = useMemberId() === deal.buyerId ? 'buyer' : 'traveler';
  const now = useNow();
  return {
    role,
    now,
    isAllowed: (action) => isActionAllowed(deal, action, role, now),
    findRefusal: (action) => findActionRefusal(deal, action, role, now),
  };
}
