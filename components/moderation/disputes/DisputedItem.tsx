import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListingPicture } from '@/components/listings/ListingPicture';
import { Text } from '@/components/ui';
import type { CaseFile } from '@/shared/moderation/documents';
import { formatAmount } from '@/shared/money/amount';

/** The item and the amount that a dispute is about. */
export function DisputedItem({ item }: { item: CaseFile }): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <ListingPicture photoId={item.photoId} category={item.category} />
      <View className="flex-1">
        <Text variant="price">{formatAmount(item.total, item.currency)}</Text>
        <Text variant="bodyStrong">{item.title}</Text>
      </View>
    </View>
  );
}
