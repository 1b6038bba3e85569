import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';

export function OfflineBanner(): ReactElement | null {
  const isOffline = useIsOffline();
  if (!isOffline) return null;
  return (
    <View role="alert" className="flex-row items-center justify-center gap-2 bg-ink px-4 py-1">
      <Icon name="cloud-offline-outline" size={16} tone="page" />
      <Text variant="label" tone="page">
        Offline
      </Text>
    </View>
  );
}
