import type { ComponentProps, ReactElement } from 'react';

import { CommandButton } from '@/components/commands/CommandButton';
import { Button, type ConfirmSheet, Sheet, Text } from '@/components/ui';
import type { CommandStatus } from '@/hooks/commands/useCommand';

interface CommandConfirmSheetProps extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'isLoading' | 'error' | 'children'
> {
  command: CommandStatus;
}

/** Asks before a command is sent. Its confirm button is a CommandButton: disabled offline, with Retry. */
export function CommandConfirmSheet(props: CommandConfirmSheetProps): ReactElement {
  const { command, cancelLabel = 'Not now', onClose } = props;
  const footer = (
    <>
      <CommandButton
        label={props.confirmLabel}
        variant={props.isDestructive ? 'danger' : 'primary'}
        command={command}
        onPress={props.onConfirm}
      />
      <Button label={cancelLabel} variant="quiet" isDisabled={command.isPending} onPress={onClose} />
    </>
  );
  return (
    <Sheet isOpen={props.isOpen} onClose={onClose} title={props.title} footer={footer}>
      <Text tone="secondary">{props.message}</Text>
    </Sheet>
  );
}
