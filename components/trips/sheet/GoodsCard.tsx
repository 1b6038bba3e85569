import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProductLinkRow } from '@/components/listings/ProductLinkRow';
import { ItemLink } from '@/components/trips/ItemLink';
import { Button, Card, Divider, type StatusTone, Text } from '@/components/ui';
import { useDealFlow } from '@/hooks/deals/useDealFlow';
import { useMemberCard } from '@/hooks/people/useMemberCard';
import type { Deal } from '@/shared/deals/documents';
import { formatAmount } from '@/shared/money/amount';
import { computeGoodsPrice } from '@/shared/trips/goodsPrice';
import { formatWeight } from '@/shared/trips/weight';

interface GoodsCardProps {
  deal: Deal;
  tone: StatusTone;
  onAddReceipt: () => void;
}

export function GoodsCard({ deal, tone, onAddReceipt }: GoodsCardProps): ReactElement {
  const { name } = useMemberCard(deal.buyerId);
  const { isAllowed } = useDealFlow(deal);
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
      {isAllowed('uploadProof') && (
        <Button
          label="Add receipt"
          icon="receipt-outline"
          variant="secondary"
          isCompact
          onPress={onAddReceipt}
        />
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
