import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProductLinkRow } from '@/components/listings/ProductLinkRow';
import { ItemLink } from '@/components/trips/ItemLink';
import { Card, Divider, type StatusTone, Text } from '@/components/ui';
import { useMemberCard } from '@/hooks/people/useMemberCard';
import type { Deal } from '@/shared/deals/documents';
import { formatAmount } from '@/shared/money/amount';
import { computeGoodsPrice } from '@/shared/trips/goodsPrice';
import { formatWeight } from '@/shared/trips/weight';

export function GoodsCard({ deal, tone }: { deal: Deal; tone: StatusTone }): ReactElement {
  const { name } = useMemberCard(deal.buyerId);
  const { quantity, itemPrice, currency } = deal;
  return (
    <Card tone={tone}>
      <ItemLink
        title={deal.title}
        route={`/deals/${deal.id}`}
        photoId={deal.photoId}
        category={deal.category}
      >
        <Text variant="label" tone="accent">
          {quantity} × {formatAmount(itemPrice, currency)}
          {quantity > 1 && ` = ${formatAmount(computeGoodsPrice(deal), currency)}`}
        </Text>
        <Text variant="small" tone="secondary">
          For {name} · {formatWeight(deal.weightGrams, true)}
        </Text>
      </ItemLink>
      {deal.proofUrl === null && deal.description !== '' && (
        <Text variant="small" numberOfLines={4}>
          {deal.description}
        </Text>
      )}
      {deal.productUrl !== null && (
        <View className="-mx-4 -mb-4">
          <Divider />
          <ProductLinkRow productUrl={deal.productUrl} />
        </View>
      )}
    </Card>
  );
}
