import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DealStateTag } from '@/components/deals/DealStateTag';
import { DealSubtitle } from '@/components/deals/DealSubtitle';
import { ListingPicture } from '@/components/listings/ListingPicture';
import { ProductLinkRow } from '@/components/listings/ProductLinkRow';
import { RowGroup, Section, Text } from '@/components/ui';
import type { Deal } from '@/shared/deals/documents';

export function DealItemHeader({ deal }: { deal: Deal }): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <ListingPicture photoId={deal.photoId} category={deal.category} />
      <View className="flex-1 gap-1">
        <Text variant="heading">{deal.title}</Text>
        <DealSubtitle deal={deal} />
        <DealStateTag state={deal.state} />
      </View>
    </View>
  );
}

/** The description and link as they were when the deal was opened. */
export function DealItemDetails({ deal }: { deal: Deal }): ReactElement | null {
  const { description, productUrl } = deal;
  if (!description && !productUrl) return null;
  return (
    <Section title="The item">
      {description ? <Text selectable>{description}</Text> : null}
      {productUrl ? (
        <RowGroup>
          <ProductLinkRow productUrl={productUrl} />
        </RowGroup>
      ) : null}
    </Section>
  );
}
