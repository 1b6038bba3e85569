import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListingPicture } from '@/components/listings/ListingPicture';
import { ListingTag } from '@/components/listings/ListingTag';
import { OwnerActions } from '@/components/listings/OwnerActions';
import { Card, RouteLine, Tag, Text, Touchable } from '@/components/ui';
import { formatShortDay } from '@/shared/calendar/format';
import type { Listing } from '@/shared/listings/documents';
import { formatOrigin } from '@/shared/listings/format';
import { getListingPath, getUnitPrice } from '@/shared/listings/listing';
import { formatAmount } from '@/shared/money/amount';

function OwnListingTag({ listing }: { listing: Listing }): ReactElement {
  if (listing.isHidden) return <Tag tone="danger" label="Hidden" />;
  if (listing.state === 'open')
    return <Tag tone="info" label={`Open until ${formatShortDay(listing.deadline)}`} />;
  if (listing.state === 'active') return <Tag tone="success" label={`${listing.qtyAvailable} available`} />;
  return <ListingTag state={listing.state} />;
}

export function MyListingCard({ listing }: { listing: Listing }): ReactElement {
  return (
    <Card>
      <Touchable
        role="link"
        className="flex-row gap-3"
        onPress={() => router.push(`/${getListingPath(listing)}`)}
      >
        <ListingPicture
          photoId={listing.photos[0]}
          category={listing.category}
          className="h-24 w-20 rounded-sm"
        />
        <View className="flex-1 gap-1">
          <OwnListingTag listing={listing} />
          <Text variant="bodyStrong" numberOfLines={2}>
            {listing.title}
          </Text>
          <Text variant="small" tone="secondary">
            {formatAmount(getUnitPrice(listing), listing.currency)} +{' '}
            {formatAmount(listing.reward, listing.currency)} reward
          </Text>
          <RouteLine isCompact from={formatOrigin(listing.originCountry)} to={listing.destCity} />
        </View>
      </Touchable>
      <OwnerActions listing={listing} isCompact />
    </Card>
  );
}
