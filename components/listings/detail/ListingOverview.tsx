import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { DealSum } from '@/components/deals/terms/DealSum';
import { CategoryIllustration } from '@/components/listings/CategoryIllustration';
import { ListingFacts } from '@/components/listings/detail/ListingFacts';
import { PhotoPager } from '@/components/listings/detail/PhotoPager';
import { Card, RouteLine, Section, Tag, Text } from '@/components/ui';
import { formatOrigin } from '@/shared/listings/format';
import type { ListingContent } from '@/shared/listings/listingFields';
import { formatAmount } from '@/shared/money/amount';
import { getCountryName } from '@/shared/places/countries';

interface ListingOverviewProps {
  listing: ListingContent;
  /** Shown between the route and the details. */
  children?: ReactNode;
}

/** Describes a listing inside a padded screen body, on its own screen and in the editor's preview. */
export function ListingOverview({ listing, children }: ListingOverviewProps): ReactElement {
  const { title, description, photos, category, currency, reward } = listing;
  const { itemPrice, quantity } =
    listing.kind === 'request' ? listing : { itemPrice: listing.price, quantity: 1 };
  return (
    <>
      <View className="-mx-4">
        {photos.length > 0 ? (
          <PhotoPager key={photos.join()} photoIds={photos} />
        ) : (
          <CategoryIllustration category={category} className="aspect-[8/5] w-full" />
        )}
      </View>
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="figure" tone="accent">
            {formatAmount(itemPrice, currency)}
            {quantity > 1 && <Text tone="secondary"> × {quantity}</Text>}
          </Text>
          <Tag
            tone={listing.kind === 'request' ? 'success' : 'neutral'}
            label={`+ ${formatAmount(reward, currency)} reward`}
          />
        </View>
        <Text variant="title" selectable>
          {title}
        </Text>
      </View>
      <RouteLine
        from={formatOrigin(listing.originCountry)}
        to={listing.destCity}
        toDetail={getCountryName(listing.destCountry)}
      />
      {description !== '' && <Text selectable>{description}</Text>}
      {children}
      <Section title="Details">
        <ListingFacts listing={listing} />
        <Card>
          <DealSum prices={{ itemPrice, reward }} quantity={quantity} currency={currency} />
        </Card>
      </Section>
    </>
  );
}
