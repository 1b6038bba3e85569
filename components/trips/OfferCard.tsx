import type { ReactElement } from 'react';

import { ItemLink } from '@/components/trips/ItemLink';
import { Card, Text } from '@/components/ui';
import type { ItemOffer } from '@/shared/listings/documents';
import { getListingPath } from '@/shared/listings/listing';
import { formatAmount } from '@/shared/money/amount';

export function OfferCard({ offer }: { offer: ItemOffer }): ReactElement {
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
