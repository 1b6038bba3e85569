import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CountBadge, formatBadgeLabel, Icon, type IconName, Text, Touchable } from '@/components/ui';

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
      aria-label={formatBadgeLabel(label, badgeCount)}
      aria-selected={isSelected}
      onPress={onPress}
      className="min-h-tab-bar flex-1 items-center justify-center gap-1"
    >
      <Icon name={icon} size={24} tone={tone} />
      <Text variant="captionStrong" tone={tone} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
      {badgeCount > 0 && (
        <View className="absolute left-1/2 top-0.5 ml-1.5 rounded-full bg-page p-0.5">
          <CountBadge count={badgeCount} />
        </View>
      )}
    </Touchable>
  );
}
