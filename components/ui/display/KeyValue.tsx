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

/** A value that does not fit beside its label moves below it. */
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
      <View className="shrink flex-row flex-wrap items-baseline gap-x-2">
        {previousValue ? (
          <Text
            variant="small"
            tone="quiet"
            accessibilityHint="Previous value"
            className="shrink line-through"
          >
            {previousValue}
          </Text>
        ) : null}
        <Text variant={isTotal ? 'price' : 'label'} tone={tone} selectable className="shrink">
          {value}
        </Text>
      </View>
    </View>
  );
}
