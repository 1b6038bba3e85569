import { useEffect } from 'react';

import { useMemberId } from '@/contexts/MemberIdContext';
import { type LiveDocument, useLiveDocument } from '@/hooks/data/useLiveDocument';
import { useBlockedMemberIds } from '@/hooks/people/useBlockedMemberIds';
import { removeSeenListings } from '@/services/listings/seenListingsStore';
import type { Listing, ListingKind } from '@/shared/listings/documents';
import {
  getListingOwnerId,
  isListingAvailable,
  isListingRemoved,
  LISTING_COLLECTIONS,
} from '@/shared/listings/listing';

/**
 * Follows one listing. A removed listing, or a blocked member's, has no data.
 * One that has ended also leaves the phone's search index.
 */
export function useListing(kind: ListingKind, id: string | undefined): LiveDocument<Listing> {
  const { data, ...status } = useLiveDocument(LISTING_COLLECTIONS[kind], id);
  const memberId = useMemberId();
  const blockedMemberIds = useBlockedMemberIds();
  const { isSynced } = status;

  useEffect(() => {
    const hasEnded = isSynced && !(data && isListingAvailable(data, Date.now()));
    if (id && hasEnded) removeSeenListings(memberId, [{ kind, id }]);
  }, [memberId, kind, id, data, isSynced]);

  const isVisible = data && !isListingRemoved(data) && !blockedMemberIds.has(getListingOwnerId(data));
  return { ...status, data: isVisible ? data : null };
}

/** Like `useListing`, but another member's listing has no data. */
export function useOwnListing(kind: ListingKind, id: string | undefined): LiveDocument<Listing> {
  const { data, ...status } = useListing(kind, id);
  const memberId = useMemberId();
  return { ...status, data: data && getListingOwnerId(data) === memberId ? data : null };
}
