import type { ReactElement } from 'react';

import { RequestOffers } from '@/components/deals/RequestOffers';
import { ListingOverview } from '@/components/listings/detail/ListingOverview';
import { VisitorActions } from '@/components/listings/detail/VisitorActions';
import { ListingDocumentView } from '@/components/listings/ListingDocumentView';
import { OwnerActions } from '@/components/listings/OwnerActions';
import { SaveListingButton } from '@/components/listings/SaveListingButton';
import { ReportButton } from '@/components/moderation/ReportButton';
import { MemberRow } from '@/components/people/MemberRow';
import { ListingMatches } from '@/components/trips/ListingMatches';
import { navigateBack, Notice, RowGroup, Screen } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useListing } from '@/hooks/listings/useListing';
import { useNow } from '@/hooks/useNow';
import { formatDate } from '@/shared/calendar/format';
import type { Listing } from '@/shared/listings/documents';
import { describeUnavailability } from '@/shared/listings/format';
import { getListingOwnerId, isListingAvailable, type ListingReference } from '@/shared/listings/listing';

const VISITOR_TITLES = { request: 'Request', offer: 'For sale' };
const OWNER_TITLES = { request: 'Your request', offer: 'Your item' };
const ESCROW_MESSAGES = {
  request:
    'The buyer pays into escrow before you buy anything. The money is yours when you scan their QR code.',
  offer: 'Your money waits in escrow until the item is in your hands. Valisa takes no commission.',
};

function ListingDetail({ listing }: { listing: Listing }): ReactElement {
  const ownerId = getListingOwnerId(listing);
  const isOwner = ownerId === useMemberId();
  const isAvailable = isListingAvailable(listing, useNow());

  return (
    <Screen
      title={(isOwner ? OWNER_TITLES : VISITOR_TITLES)[listing.kind]}
      actions={!isOwner && <SaveListingButton listing={listing} variant="plain" />}
      footer={
        isOwner ? (
          <OwnerActions listing={listing} onDeleted={navigateBack} />
        ) : (
          <VisitorActions listing={listing} isAvailable={isAvailable} />
        )
      }
    >
      {!isAvailable && <Notice tone="warning" message={describeUnavailability(listing)} />}
      <ListingOverview listing={listing}>
        {isOwner && listing.kind === 'request' && listing.state !== 'closed' && (
          <RequestOffers request={listing} />
        )}
        {!isOwner && (
          <RowGroup footnote={`Posted on ${formatDate(listing.createdAt)}`}>
            <MemberRow memberId={ownerId} caption={listing.kind === 'request' ? 'Buyer' : 'Traveler'} />
          </RowGroup>
        )}
      </ListingOverview>
      {isAvailable && !isOwner && (
        <Notice icon="shield-checkmark-outline" message={ESCROW_MESSAGES[listing.kind]} />
      )}
      {isAvailable && <ListingMatches listing={listing} />}
      {!isOwner && <ReportButton targetType={listing.kind} targetId={listing.id} />}
    </Screen>
  );
}

export function ListingScreen({ kind, id }: ListingReference): ReactElement {
  const document = useListing(kind, id);
  return (
    <ListingDocumentView document={document}>
      {(listing) => <ListingDetail listing={listing} />}
    </ListingDocumentView>
  );
}
