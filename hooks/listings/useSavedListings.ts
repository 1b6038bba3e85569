import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveList } from '@/hooks/data/useLiveList';
import type { LoadStatus } from '@/hooks/data/useLiveSource';
import { setListingSaved } from '@/services/listings/savedListings';
import { getListingPath, type ListingReference } from '@/shared/listings/listing';
import { buildSavedListingsQuery } from '@/shared/listings/queries';
import { LIMITS } from '@/shared/limits';
import { createRefusal, type Refusal } from '@/shared/refusals';

interface SavedListings extends LoadStatus {
  listingPaths: string[];
  /** Resolves to null on success. */
  toggleSaved: (listing: ListingReference) => Promise<Refusal | null>;
}

export function useSavedListings(): SavedListings {
  const memberId = useMemberId();
  const { items, hasMore, loadMore, ...status } = useLiveList(buildSavedListingsQuery(memberId));
  const listingPaths = items[0]?.listingPaths ?? [];

  async function toggleSaved(listing: ListingReference): Promise<Refusal | null> {
    const path = getListingPath(listing);
    const isSaving = !listingPaths.includes(path);
    if (isSaving && listingPaths.length >= LIMITS.savedListingCount)
      return createRefusal('savedListingsFull');
    return setListingSaved(memberId, path, isSaving);
  }

  return { ...status, listingPaths, toggleSaved };
}
