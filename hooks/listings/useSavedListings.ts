import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import type { LoadStatus } from '@/hooks/data/useLiveSource';
import { useIsOffline } from '@/hooks/useIsOffline';
import { writeOwnDocument } from '@/services/ownDocuments';
import { getListingPath, type ListingReference } from '@/shared/listings/listing';
import { MAX_SAVED_LISTING_COUNT } from '@/shared/listings/savedListings';
import { createRefusal, type Refusal } from '@/shared/refusals';

interface SavedListings extends LoadStatus {
  listingPaths: string[];
  /** Resolves to null on success. */
  toggleSaved: (listing: ListingReference) => Promise<Refusal | null>;
}

export function useSavedListings(): SavedListings {
  const memberId = useMemberId();
  const isOffline = useIsOffline();
  const { data, ...status } = useLiveDocument('savedListings', memberId);
  const listingPaths = data?.listingPaths ?? [];

  async function toggleSaved(listing: ListingReference): Promise<Refusal | null> {
    // The write replaces the whole list, so it must not start from a copy that the server has not confirmed.
    if (!status.isSynced) return createRefusal(isOffline ? 'offline' : 'notSaved');
    const path = getListingPath(listing);
    const nextPaths = listingPaths.includes(path)
      ? listingPaths.filter((savedPath) => savedPath !== path)
      : [path, ...listingPaths];
    if (nextPaths.length > MAX_SAVED_LISTING_COUNT) return createRefusal('savedListingsFull');
    return writeOwnDocument('savedListings', { id: memberId, ownerId: memberId, listingPaths: nextPaths });
  }

  return { ...status, listingPaths, toggleSaved };
}
