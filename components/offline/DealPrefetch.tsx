import type { ReactElement } from 'react';

import { DealChatPrefetch } from '@/components/offline/DealChatPrefetch';
import { TripSheetPrefetch } from '@/components/trips/TripSheetPrefetch';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import { useLiveList } from '@/hooks/data/useLiveList';
import { usePinnedCacheEntry } from '@/hooks/data/usePinnedCacheEntry';
import type { Deal } from '@/shared/deals/documents';
import { getOtherPartyId } from '@/shared/deals/roles';
import { buildDisputeStatementsQuery } from '@/shared/moderation/queries';

/** Keeps what the screens of one deal read in the offline cache. */
export function DealPrefetch({ deal }: { deal: Deal }): ReactElement {
  const memberId = useMemberId();
  const isBuyer = deal.buyerId === memberId;
  const hasPendingTransfer = deal.paymentStatus === 'pending' && deal.paymentMethod !== 'paypal';
  const openDisputeId = deal.state === 'disputed' ? deal.disputeId : null;

  // The list that contains `deal` writes this entry.
  usePinnedCacheEntry(`deals/${deal.id}`);
  useLiveDocument('users', getOtherPartyId(deal, memberId));
  useLiveDocument('payments', deal.paymentId);
  useLiveDocument('transfers', isBuyer && hasPendingTransfer ? deal.paymentId : null);
  useLiveDocument('disputes', openDisputeId);
  useLiveList(openDisputeId ? buildDisputeStatementsQuery(openDisputeId) : null);

  return (
    <>
      <DealChatPrefetch deal={deal} />
      {!isBuyer && deal.tripId !== null && <TripSheetPrefetch tripId={deal.tripId} />}
    </>
  );
}
