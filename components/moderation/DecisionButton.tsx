import { type ComponentProps, type ReactElement, useState } from 'react';
import * as z from 'zod';

import { CommandButton } from '@/components/commands/CommandButton';
import { FormTextField } from '@/components/commands/FormTextField';
import { Button, Sheet, showToast, Text } from '@/components/ui';
import { useCommand } from '@/hooks/commands/useCommand';
import { useSchemaForm } from '@/hooks/commands/useSchemaForm';
import type { CommandName, CommandPayload } from '@/shared/commands/table';
import { LIMITS } from '@/shared/limits';
import { reasonSchema } from '@/shared/moderation/commands';

const formSchema = z.object({ reason: reasonSchema });

interface DecisionButtonProps<Name extends CommandName> extends Omit<
  ComponentProps<typeof Button>,
  'onPress' | 'isLoading'
> {
  commandName: Name;
  buildInput: (reason: string) => CommandPayload<Name>;
  /** The sheet's question. */
  title: string;
  /** What the decision does. */
  message: string;
  /** Who reads the reason. */
  reasonHint: string;
  successMessage: string;
  isDestructive?: boolean;
}

/** A moderator's decision: a button, and the sheet that asks for the reason. Closing the sheet keeps the text. */
export function DecisionButton<Name extends CommandName>({
  commandName,
  buildInput,
  title,
  message,
  reasonHint,
  successMessage,
  isDestructive = false,
  ...buttonProps
}: DecisionButtonProps<Name>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const command = useCommand(commandName);
  const form = useSchemaForm({ schema: formSchema, defaultValues: { reason: '' } });

  function closeSheet(): void {
    setIsOpen(false);
    command.clearRefusal();
  }

  const submitDecision = form.handleSubmit(async ({ reason }) => {
    if (!(await command.run(buildInput(reason)))) return;
    closeSheet();
    form.reset();
    showToast(successMessage, 'success');
  });

  return (
    <>
      <Button {...buttonProps} onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={title}
        footer={
          <CommandButton
            label={buttonProps.label}
            variant={isDestructive ? 'danger' : 'primary'}
            command={command}
            onPress={() => void submitDecision()}
          />
        }
      >
        <Text tone="secondary">{message}</Text>
        <FormTextField
          control={form.control}
          name="reason"
          label="Reason"
          hint={reasonHint}
          characterLimit={LIMITS.reasonLength}
          multiline
        />
      </Sheet>
    </>
  );
}
