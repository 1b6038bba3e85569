import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { useAnnouncement } from '@/components/ui/feedback/useAnnouncement';

interface ErrorStateProps {
  message: string;
  onRetry: () => void;
  title?: string;
}

export function ErrorState({ message, onRetry, title = 'This didn’t load' }: ErrorStateProps): ReactElement {
  useAnnouncement(message);
  return (
    <View role="alert">
      <EmptyState
        icon="cloud-offline-outline"
        title={title}
        message={message}
        action={{ label: 'Retry', onPress: onRetry }}
      />
    </View>
  );
}
