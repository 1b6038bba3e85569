import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName, Text } from '@/components/ui';

export interface IconListItem {
  icon: IconName;
  title: string;
  text: string;
}

export function IconList({ items }: { items: IconListItem[] }): ReactElement {
  return (
    <View role="list" className="gap-4">
      {items.map(({ icon, title, text }) => (
        <View key={title} role="listitem" className="flex-row gap-3">
          <View className="h-10 w-10 items-center justify-center rounded-full bg-accent-wash">
            <Icon name={icon} tone="accent" />
          </View>
          <View className="flex-1">
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="small" tone="secondary">
              {text}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
