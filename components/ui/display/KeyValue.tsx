import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text, type TextTone } from '@/components/ui/primitives/Text';

interface KeyValueProps {
  label: string;
  value: string;
  /** Displayed struck through before `value`. */
  previousValue?: string;
  isTotal?: boolean;
  tone?: TextTone;
}

export function KeyValue({
  label,
  value,
  previousValue,
  isTotal = false,
  tone,
}: KeyValueProps): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap items-baseline justify-between gap-x-4">
      <Text
        variant={isTotal ? 'bodyStrong' : 'small'}
        tone={isTotal ? 'ink' : 'secondary'}
        className="shrink"
      >
        {label}
      </Text>
      <View className="shrink grow flex-row flex-wrap items-baseline justify-end gap-x-2">
        {previousValue ? (
          <Text
            variant="small"
            tone="quiet"
            accessibilityHint="Previous value"
            className="shrink text-right line-through"
          >
            {previousValue}
          </Text>
        ) : null}
        <Text variant={isTotal ? 'price' : 'label'} tone={tone} selectable className="shrink text-right">
          {value}
        </Text>
      </View>
    </View>
  );
}
