import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RefusalNotice } from '@/components/commands/RefusalNotice';
import { Button, joinClasses, Text } from '@/components/ui';
import type { CommandStatus } from '@/hooks/commands/useCommand';
import { useIsOffline } from '@/hooks/useIsOffline';

interface PublishButtonProps {
  label: string;
  editor: CommandStatus;
  onPress: () => void;
  className?: string;
}

/** Submits a draft. Unlike other commands it works offline, where the draft is queued. */
export function PublishButton({ label, editor, onPress, className }: PublishButtonProps): ReactElement {
  const isOffline = useIsOffline();
  return (
    <View className={joinClasses('gap-2', className)}>
      <RefusalNotice refusal={editor.refusal} />
      <Button
        label={isOffline ? 'Publish when online' : label}
        isLoading={editor.isPending}
        onPress={onPress}
      />
      {isOffline && (
        <Text variant="caption" tone="secondary" className="text-center">
          It is saved as a draft, and published once you reconnect.
        </Text>
      )}
    </View>
  );
}
