import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListingCard } from '@/components/listings/ListingCard';
import { SaveListingButton } from '@/components/listings/SaveListingButton';
import { Skeleton, SkeletonGroup, Text } from '@/components/ui';
import { useListing } from '@/hooks/listings/useListing';
import type { ListingReference } from '@/shared/listings/listing';

/** Reads its own listing, so a long saved list costs only the cards on screen. */
export function SavedListingCard({ kind, id }: ListingReference): ReactElement {
  const { data, isLoading, error } = useListing(kind, id);
  if (data) return <ListingCard listing={data} />;
  if (isLoading) {
    return (
      <SkeletonGroup>
        <Skeleton className="aspect-[4/5] w-full rounded-md" />
      </SkeletonGroup>
    );
  }
  return (
    <View className="aspect-[4/5] justify-center rounded-md bg-fill p-3">
      <Text variant="small" tone="secondary" className="text-center">
        {error ?? 'No longer available'}
      </Text>
      <View className="absolute right-1.5 top-1.5">
        <SaveListingButton listing={{ kind, id, title: 'this listing' }} />
      </View>
    </View>
  );
}
