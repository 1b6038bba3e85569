import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SavedListingCard } from '@/components/listings/SavedListingCard';
import { EmptyState, PagedList, Screen } from '@/components/ui';
import { useSavedListings } from '@/hooks/listings/useSavedListings';
import { getListingPath } from '@/shared/listings/listing';
import { parseListingPaths } from '@/shared/listings/savedListings';

export default function SavedListingsRoute(): ReactElement {
  const { listingPaths, ...status } = useSavedListings();
  return (
    <Screen title="Saved listings" body="fixed">
      <PagedList
        layout="grid"
        list={{ ...status, items: parseListingPaths(listingPaths).reverse() }}
        getKey={getListingPath}
        renderItem={(listing) => <SavedListingCard {...listing} />}
        empty={
          <EmptyState
            icon="heart-outline"
            title="Nothing saved yet"
            message="Tap the heart on a listing to keep it here."
            action={{ label: 'Explore listings', onPress: () => router.dismissTo('/') }}
          />
        }
      />
    </Screen>
  );
}
