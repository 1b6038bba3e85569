import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { OpenDealButton } from '@/components/deals/terms/OpenDealButton';
import { RepeatDealButton } from '@/components/deals/terms/RepeatDealButton';
import { Button } from '@/components/ui';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import { useNow } from '@/hooks/useNow';
import type { Deal, DealRole } from '@/shared/deals/documents';
import { getPartyId } from '@/shared/deals/roles';
import { getListingOwnerId, isListingAvailable } from '@/shared/listings/listing';

/** The next step after a cancelled deal. Either party can offer again while the listing is available. */
export function OfferAgainButton({ deal, role }: { deal: Deal; role: DealRole }): ReactElement {
  const now = useNow();
  const { data: listing, isLoading } = useLiveDocument(
    deal.requestId ? 'requests' : 'offers',
    deal.requestId ?? deal.offerId,
  );

  if (!listing || !isListingAvailable(listing, now)) {
    return (
      <Button
        label="Explore listings"
        variant="secondary"
        isLoading={isLoading}
        onPress={() => router.dismissTo('/')}
      />
    );
  }
  if (getListingOwnerId(listing) === getPartyId(deal, role)) {
    return <RepeatDealButton deal={deal} listing={listing} />;
  }
  return <OpenDealButton label="Offer again" listing={listing} tripId={deal.tripId} previousDeal={deal} />;
}
