import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { type ButtonAppearance, CommandButton } from '@/components/commands/CommandButton';
import { BuySheet } from '@/components/deals/terms/BuySheet';
import { MakeOfferSheet } from '@/components/deals/terms/MakeOfferSheet';
import { type OpenedDeal, showOpenedDeal } from '@/components/deals/terms/showOpenedDeal';
import { Button } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveList } from '@/hooks/data/useLiveList';
import { useListingTrip } from '@/hooks/deals/useListingTrip';
import type { Deal } from '@/shared/deals/documents';
import { buildOwnOfferDealQuery, buildOwnRequestDealQuery } from '@/shared/deals/queries';
import { buildListingDraft, buildRepeatDraft, type TermsDraft } from '@/shared/deals/termsDraft';
import type { Listing } from '@/shared/listings/documents';

interface OpenDealButtonProps extends ButtonAppearance {
  /** Defaults to "Make offer" for a request and "Buy" for an offered item. */
  label?: string;
  listing: Listing;
  /** The traveler's trip to preselect for a request. */
  tripId?: string | null;
  /** A cancelled deal whose terms prefill the sheet. */
  previousDeal?: Deal;
  /** Defaults to opening the Deal screen. */
  onSent?: (result: OpenedDeal) => void;
}

/** Starts a deal on `listing`, or leads to the member's active deal on it. */
export function OpenDealButton({
  listing,
  label = listing.kind === 'request' ? 'Make offer' : 'Buy',
  tripId,
  previousDeal,
  onSent = showOpenedDeal,
  ...appearance
}: OpenDealButtonProps): ReactElement {
  const buildOwnDealQuery = listing.kind === 'request' ? buildOwnRequestDealQuery : buildOwnOfferDealQuery;
  const [activeDeal] = useLiveList(buildOwnDealQuery(useMemberId(), listing.id)).items;
  const { trip, isLoading } = useListingTrip(listing, tripId);
  // The sheet keeps the listing as it was when opened, so that an edit cannot change the currency of typed amounts.
  const [sheet, setSheet] = useState<{ listing: Listing; draft: TermsDraft } | null>(null);

  function openSheet(): void {
    const now = Date.now();
    const draft = previousDeal
      ? buildRepeatDraft(previousDeal, listing, trip, now)
      : buildListingDraft(listing, trip, now);
    setSheet({ listing, draft });
  }

  return (
    <>
      {activeDeal ? (
        <Button
          {...appearance}
          label="View your deal"
          onPress={() => router.push(`/deals/${activeDeal.id}`)}
        />
      ) : (
        <CommandButton {...appearance} label={label} isDisabled={isLoading} onPress={openSheet} />
      )}
      {sheet?.listing.kind === 'request' && (
        <MakeOfferSheet
          request={sheet.listing}
          draft={sheet.draft}
          onClose={() => setSheet(null)}
          onSent={onSent}
        />
      )}
      {sheet?.listing.kind === 'offer' && (
        <BuySheet offer={sheet.listing} draft={sheet.draft} onClose={() => setSheet(null)} onSent={onSent} />
      )}
    </>
  );
}
