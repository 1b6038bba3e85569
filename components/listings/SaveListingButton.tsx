import type { ReactElement } from 'react';

import { IconButton, showToast } from '@/components/ui';
import { useSavedListings } from '@/hooks/listings/useSavedListings';
import { getListingPath, type ListingReference } from '@/shared/listings/listing';

interface SaveListingButtonProps {
  listing: ListingReference & { title: string };
  /** `outlined` stands out over a picture. */
  variant?: 'outlined' | 'plain';
}

export function SaveListingButton({ listing, variant = 'outlined' }: SaveListingButtonProps): ReactElement {
  const { listingPaths, toggleSaved } = useSavedListings();
  const isSaved = listingPaths.includes(getListingPath(listing));

  async function handlePress(): Promise<void> {
    const refusal = await toggleSaved(listing);
    if (refusal) showToast(refusal.message, 'danger');
  }

  return (
    <IconButton
      icon={isSaved ? 'heart' : 'heart-outline'}
      tone={isSaved ? 'danger' : 'ink'}
      variant={variant}
      label={`${isSaved ? 'Unsave' : 'Save'} ${listing.title}`}
      onPress={() => void handlePress()}
    />
  );
}
