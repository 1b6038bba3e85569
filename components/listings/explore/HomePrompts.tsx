import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Icon, Text } from '@/components/ui';

const PROMPTS = [
  {
    title: 'Post a request',
    message: 'Get anything from abroad.',
    icon: 'bag-add-outline',
    route: '/requests/new',
  },
  {
    title: 'Add a trip',
    message: 'Earn with your spare kilos.',
    icon: 'airplane-outline',
    route: '/trips/new',
  },
] as const;

/** The first steps of an account that has no data yet. */
export function HomePrompts(): ReactElement {
  return (
    <View className="flex-row gap-3 px-4">
      {PROMPTS.map(({ title, message, icon, route }) => (
        <Card key={route} tone="info" isFilled className="flex-1" onPress={() => router.push(route)}>
          <Icon name={icon} size={24} tone="accent" />
          <View>
            <Text variant="bodyStrong" tone="accent">
              {title}
            </Text>
            <Text variant="small">{message}</Text>
          </View>
        </Card>
      ))}
    </View>
  );
}
