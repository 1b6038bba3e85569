import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListingPicture } from '@/components/listings/ListingPicture';
import { ListingTag } from '@/components/listings/ListingTag';
import { OwnerActions } from '@/components/listings/OwnerActions';
import { Card, RouteLine, Tag, Text, Touchable } from '@/components/ui';
import { useLiveList } from '@/hooks/data/useLiveList';
import { formatShortDay } from '@/shared/calendar/format';
import { buildRequestDealsQuery } from '@/shared/deals/queries';
import type { ItemRequest, Listing } from '@/shared/listings/documents';
import { formatOrigin } from '@/shared/listings/format';
import { getListingPath, getUnitPrice } from '@/shared/listings/listing';
import { formatAmount } from '@/shared/money/amount';
import { formatCount } from '@/shared/text/formatCount';

/** Bounds the reads of one card. */
const MAX_COUNTED_OFFERS = 5;

function OfferCountTag({ request }: { request: ItemRequest }): ReactElement | null {
  const query = buildRequestDealsQuery(request.buyerId, request.id);
  const offerCount = useLiveList({ ...query, limit: MAX_COUNTED_OFFERS }).items.length;
  if (offerCount === 0) return null;
  const label = offerCount < MAX_COUNTED_OFFERS ? formatCount(offerCount, 'offer') : `${offerCount}+ offers`;
  return <Tag tone="success" label={label} />;
}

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
          <View className="flex-row flex-wrap gap-1">
            {listing.state === 'open' && <OfferCountTag request={listing} />}
            <OwnListingTag listing={listing} />
          </View>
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
