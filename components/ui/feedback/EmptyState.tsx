import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Illustration } from '@/components/ui/brand/Illustration';
import { Button, type ButtonAction } from '@/components/ui/controls/Button';
import type { IconName } from '@/components/ui/primitives/Icon';
import { Text } from '@/components/ui/primitives/Text';

interface EmptyStateProps {
  /** Drawn on the illustration's suitcase. */
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

export function EmptyState({ icon, title, message, action, secondaryAction }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-2 px-6 py-8">
      <Illustration icon={icon} />
      <Text variant="heading" className="mt-2 text-center">
        {title}
      </Text>
      <Text tone="secondary" className="text-center">
        {message}
      </Text>
      {action && <Button {...action} className="mt-4 min-w-48" />}
      {secondaryAction && <Button {...secondaryAction} variant="quiet" />}
    </View>
  );
}
