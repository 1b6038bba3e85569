import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DealStateTag } from '@/components/deals/DealStateTag';
import { ListingPicture } from '@/components/listings/ListingPicture';
import { Icon, Text, Touchable } from '@/components/ui';
import type { Deal } from '@/shared/deals/documents';
import { getLatestTotal } from '@/shared/deals/terms';
import { formatAmount } from '@/shared/money/amount';

/** The deal above its chat, short enough to leave room for messages while the keyboard is open. */
export function PinnedDeal({ deal }: { deal: Deal }): ReactElement {
  return (
    <Touchable
      onPress={() => router.navigate(`/deals/${deal.id}`)}
      className="flex-row items-center gap-3 px-4 pb-2.5"
    >
      <ListingPicture photoId={deal.photoId} category={deal.category} className="h-12 w-12 rounded-sm" />
      <View className="flex-1 gap-0.5">
        <Text variant="label" numberOfLines={1}>
          {deal.title}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="label" tone="accent">
            {formatAmount(getLatestTotal(deal), deal.currency)}
          </Text>
          <DealStateTag state={deal.state} />
        </View>
      </View>
      <Icon name="chevron-forward" size={16} tone="outline" />
    </Touchable>
  );
}
