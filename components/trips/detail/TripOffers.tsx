import type { ReactElement } from 'react';

import { ItemLink } from '@/components/trips/ItemLink';
import { ListStatus } from '@/components/trips/ListStatus';
import { Card, Section, Text } from '@/components/ui';
import type { LiveList } from '@/hooks/data/useLiveList';
import { useListPreview } from '@/hooks/trips/useListPreview';
import type { ItemOffer } from '@/shared/listings/documents';
import { getListingPath } from '@/shared/listings/listing';
import { formatAmount } from '@/shared/money/amount';

function OfferCard({ offer }: { offer: ItemOffer }): ReactElement {
  const { price, reward, currency, qtyAvailable } = offer;
  return (
    <Card>
      <ItemLink
        title={offer.title}
        route={`/${getListingPath(offer)}`}
        photoId={offer.photos[0]}
        category={offer.category}
      >
        <Text variant="label" tone="accent">
          {formatAmount(price, currency)} + {formatAmount(reward, currency)} reward
        </Text>
        <Text variant="caption" tone="secondary">
          {qtyAvailable > 0 ? `${qtyAvailable} available` : 'Sold out'}
        </Text>
      </ItemLink>
    </Card>
  );
}

export function TripOffers({ offers }: { offers: LiveList<ItemOffer> }): ReactElement | null {
  const preview = useListPreview(offers);
  if (offers.items.length === 0 && !offers.error) return null;
  return (
    <Section title="Offered items">
      {preview.items.map((offer) => (
        <OfferCard key={offer.id} offer={offer} />
      ))}
      <ListStatus list={preview} />
    </Section>
  );
}
