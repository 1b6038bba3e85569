import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import type { LoadStatus } from '@/hooks/data/useLiveSource';
import { setListingSaved } from '@/services/listings/savedListings';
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
  const { data, ...status } = useLiveDocument('savedListings', memberId);
  const listingPaths = data?.listingPaths ?? [];

  async function toggleSaved(listing: ListingReference): Promise<Refusal | null> {
    const path = getListingPath(listing);
    const isSaving = !listingPaths.includes(path);
    if (isSaving && listingPaths.length >= MAX_SAVED_LISTING_COUNT) return createRefusal('savedListingsFull');
    return setListingSaved(memberId, path, isSaving);
  }

  return { ...status, listingPaths, toggleSaved };
}
