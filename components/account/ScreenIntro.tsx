import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';

export function ScreenIntro({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View className="gap-1 pb-2">
      <Text variant="title">{title}</Text>
      <Text tone="secondary">{message}</Text>
    </View>
  );
}
