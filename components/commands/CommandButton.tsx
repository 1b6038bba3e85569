import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { RefusalNotice } from '@/components/commands/RefusalNotice';
import { Button, joinClasses, Text } from '@/components/ui';
import type { CommandStatus } from '@/hooks/commands/useCommand';
import { useIsOffline } from '@/hooks/useIsOffline';
import { REFUSALS } from '@/shared/refusals';

export type ButtonAppearance = Pick<ComponentProps<typeof Button>, 'variant' | 'isCompact' | 'className'>;

interface CommandButtonProps extends Omit<ComponentProps<typeof Button>, 'isLoading'> {
  /** Omitted for a button that only leads to a step that needs a connection. */
  command?: CommandStatus;
}

/** A button that needs the server. It shows its command's progress and refusal, and says why it is off offline. */
export function CommandButton({
  command,
  className,
  isDisabled,
  ...buttonProps
}: CommandButtonProps): ReactElement {
  const isOffline = useIsOffline();
  return (
    <View className={joinClasses('gap-2', className)}>
      <RefusalNotice refusal={command?.refusal ?? null} onRetry={buttonProps.onPress} />
      <Button {...buttonProps} isLoading={command?.isPending} isDisabled={isDisabled === true || isOffline} />
      {isOffline && (
        <Text variant="caption" tone="secondary" className="text-center">
          {REFUSALS.offline}
        </Text>
      )}
    </View>
  );
}
