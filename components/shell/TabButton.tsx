import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CountBadge, Icon, type IconName, Text, Touchable } from '@/components/ui';

interface TabButtonProps {
  label: string;
  icon: IconName;
  badgeCount: number;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({ label, icon, badgeCount, isSelected, onPress }: TabButtonProps): ReactElement {
  const tone = isSelected ? 'accent' : 'quiet';
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
      aria-selected={isSelected}
      onPress={onPress}
      className="min-h-tab-bar flex-1 items-center justify-center gap-1"
    >
      <View>
        <Icon name={icon} size={24} tone={tone} />
        <View className="absolute -top-1 left-4">
          <CountBadge count={badgeCount} />
        </View>
      </View>
      <Text variant="captionStrong" tone={tone} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}
