import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/components/ui/feedback/useAnnouncement';
import { Icon } from '@/components/ui/primitives/Icon';
import { Text } from '@/components/ui/primitives/Text';

export interface FieldMessageProps {
  hint?: string;
  /** Displayed instead of `hint`. */
  error?: string | null;
}

export function FieldMessage({ hint, error }: FieldMessageProps): ReactElement | null {
  useAnnouncement(error);
  if (error) {
    return (
      <View role="alert" className="flex-row gap-1">
        <View className="pt-0.5">
          <Icon name="alert-circle" size={16} tone="danger" />
        </View>
        <Text variant="small" tone="danger" className="flex-1">
          {error}
        </Text>
      </View>
    );
  }
  if (!hint) return null;
  return (
    <Text variant="small" tone="secondary">
      {hint}
    </Text>
  );
}
