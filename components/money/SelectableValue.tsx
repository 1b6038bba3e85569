import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';

/** A value to copy, on its own line so that a long address or hash has the full width. */
export function SelectableValue({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text variant="bodyStrong" selectable>
        {value}
      </Text>
    </View>
  );
}
