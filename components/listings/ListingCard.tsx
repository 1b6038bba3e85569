import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { ListingPicture } from '@/components/listings/ListingPicture';
import { ListingTag } from '@/components/listings/ListingTag';
import { SaveListingButton } from '@/components/listings/SaveListingButton';
import { RouteLine, Text, Touchable } from '@/components/ui';
import { formatOrigin } from '@/shared/listings/format';
import { getListingPath, getUnitPrice, type ListingSummary } from '@/shared/listings/listing';
import { formatAmount } from '@/shared/money/amount';

/** A grid card that fills its parent's width. It reads no document of its own. */
export const ListingCard = memo(function ListingCard({ listing }: { listing: ListingSummary }): ReactElement {
  const { title, photos, category, currency, reward } = listing;

  return (
    <View>
      <Touchable role="link" onPress={() => router.push(`/${getListingPath(listing)}`)} className="gap-0.5">
        <ListingPicture
          photoId={photos[0]}
          category={category}
          className="mb-1.5 aspect-[4/5] w-full rounded-md"
        />
        <View className="absolute left-2 right-14 top-2">
          <ListingTag state={listing.state} isOverPicture />
        </View>
        <Text variant="price">{formatAmount(getUnitPrice(listing), currency)}</Text>
        <Text variant="small" numberOfLines={2}>
          {title}
        </Text>
        <RouteLine isCompact from={formatOrigin(listing.originCountry)} to={listing.destCity} />
        <Text variant="captionStrong" tone={listing.kind === 'request' ? 'success' : 'secondary'}>
          + {formatAmount(reward, currency)} reward
        </Text>
      </Touchable>
      <View className="absolute right-1.5 top-1.5">
        <SaveListingButton listing={listing} />
      </View>
    </View>
  );
});
