import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type StatusTone, Tag, Text } from '@/components/ui';
import { formatAmount } from '@/shared/money/amount';

export interface CaseTag {
  label: string;
  tone: StatusTone;
}

interface CaseHeaderProps {
  amount: number;
  currency: string;
  tag: CaseTag;
}

export function CaseHeader({ amount, currency, tag }: CaseHeaderProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <Text variant="price" selectable>
        {formatAmount(amount, currency)}
      </Text>
      <Tag {...tag} />
    </View>
  );
}
