import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/controls/IconButton';
import { joinClasses } from '@/components/ui/primitives/joinClasses';
import { Text } from '@/components/ui/primitives/Text';

interface TopBarProps {
  title?: string;
  isLarge: boolean;
  onBack: (() => void) | null;
  actions?: ReactNode;
}

export function TopBar({ title, isLarge, onBack, actions }: TopBarProps): ReactElement {
  return (
    <View className={joinClasses('min-h-header flex-row items-center pr-1.5', onBack ? 'pl-1' : 'pl-4')}>
      {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
      <View className="flex-1 pr-2">
        {title ? (
          <Text
            variant={isLarge ? 'title' : 'heading'}
            aria-level={1}
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}
