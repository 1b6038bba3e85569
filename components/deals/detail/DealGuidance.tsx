import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Icon, Text } from '@/components/ui';
import { useDealFlow } from '@/hooks/deals/useDealFlow';
import { describeTimer } from '@/shared/deals/describeTimer';
import type { Deal } from '@/shared/deals/documents';
import { getGuidance } from '@/shared/deals/guidance';
import { getTurnRoles } from '@/shared/deals/turn';

/** Says whose turn it is, and what the timer will do if nobody acts. */
export function DealGuidance({ deal }: { deal: Deal }): ReactElement {
  const { role, now } = useDealFlow(deal);
  const { headline, advice } = getGuidance(deal, role, now);
  const timerText = describeTimer(deal);
  return (
    <Card isFilled tone={getTurnRoles(deal).includes(role) ? 'info' : 'neutral'}>
      <View className="gap-1">
        <Text variant="bodyStrong" aria-live="polite">
          {headline}
        </Text>
        <Text variant="small">{advice}</Text>
      </View>
      {timerText !== null && (
        <View className="flex-row gap-2">
          <Icon name="time-outline" size={16} tone="secondary" />
          <Text variant="caption" tone="secondary" className="flex-1">
            {timerText}
          </Text>
        </View>
      )}
    </Card>
  );
}
