import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconList, type IconListItem } from '@/components/account/IconList';
import { RouteLine, Text } from '@/components/ui';

const BENEFITS: IconListItem[] = [
  {
    icon: 'bag-handle-outline',
    title: 'Get what is not sold at home',
    text: 'A traveler buys it and hands it to you.',
  },
  { icon: 'airplane-outline', title: 'Earn on trips you already take', text: 'Valisa takes no commission.' },
  {
    icon: 'shield-checkmark-outline',
    title: 'Trust every deal',
    text: 'The money waits in escrow until you meet.',
  },
];

export function WelcomeIntro(): ReactElement {
  return (
    <View className="grow gap-6 pb-2">
      <View className="grow justify-between gap-6 rounded-lg bg-accent-wash p-6">
        <Text variant="display" tone="accent" maxFontSizeMultiplier={1.3}>
          The world, delivered by hand
        </Text>
        <RouteLine from="Anywhere" to="You" />
      </View>
      <IconList items={BENEFITS} />
    </View>
  );
}
