import type { ReactElement } from 'react';

import { ProductLinkRow } from '@/components/listings/ProductLinkRow';
import { ListRow, RowGroup } from '@/components/ui';
import { CATEGORIES } from '@/data/categories';
import { formatDay } from '@/shared/calendar/format';
import type { ListingContent } from '@/shared/listings/listingFields';
import { formatWeight } from '@/shared/trips/weight';

export function ListingFacts({ listing }: { listing: ListingContent }): ReactElement {
  const { label, icon } = CATEGORIES[listing.category];
  const isRequest = listing.kind === 'request';
  const productUrl = isRequest ? listing.productUrl : null;
  return (
    <RowGroup>
      {isRequest && <ListRow icon="calendar-outline" title="Needed by" value={formatDay(listing.deadline)} />}
      <ListRow
        icon="layers-outline"
        title={isRequest ? 'Quantity' : 'Available'}
        value={String(isRequest ? listing.quantity : listing.qtyAvailable)}
      />
      <ListRow
        icon="scale-outline"
        title="Weight each"
        subtitle={listing.isWeightEstimated ? 'Our estimate' : undefined}
        value={formatWeight(listing.unitWeightGrams, listing.isWeightEstimated)}
      />
      <ListRow icon={icon} title="Category" value={label} />
      {productUrl !== null && <ProductLinkRow productUrl={productUrl} />}
    </RowGroup>
  );
}
