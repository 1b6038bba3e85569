import { type ComponentProps, type ReactElement, type ReactNode, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { CommandButton } from '@/components/commands/CommandButton';
import { Button, Sheet, showToast, Text } from '@/components/ui';
import type { CommandStatus } from '@/hooks/commands/useCommand';

export interface FormSheetAppearance extends Omit<ComponentProps<typeof Button>, 'onPress' | 'isLoading'> {
  title: string;
  /** Shown above the fields. */
  message: string;
  /** Defaults to `label`. */
  submitLabel?: string;
  successMessage?: string;
  isDestructive?: boolean;
}

interface FormSheetButtonProps<Values extends FieldValues, Output> extends FormSheetAppearance {
  form: UseFormReturn<Values, unknown, Output>;
  command: CommandStatus & { clearRefusal: () => void };
  /** Resolves to null when the command is refused, which keeps the sheet open. */
  onSubmit: (output: Output) => Promise<object | null>;
  children: ReactNode;
}

/** A button, and the sheet with its command's form. Closing the sheet keeps what was typed. */
export function FormSheetButton<Values extends FieldValues, Output>({
  title,
  message,
  submitLabel,
  successMessage,
  isDestructive = false,
  form,
  command,
  onSubmit,
  children,
  ...buttonProps
}: FormSheetButtonProps<Values, Output>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function closeSheet(): void {
    setIsOpen(false);
    command.clearRefusal();
  }

  const submitForm = form.handleSubmit(async (output) => {
    if (!(await onSubmit(output))) return;
    closeSheet();
    form.reset();
    if (successMessage) showToast(successMessage, 'success');
  });

  const footer = (
    <CommandButton
      label={submitLabel ?? buttonProps.label}
      variant={isDestructive ? 'danger' : 'primary'}
      command={command}
      onPress={() => void submitForm()}
    />
  );

  return (
    <>
      <Button {...buttonProps} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={closeSheet} title={title} footer={footer}>
        <Text tone="secondary">{message}</Text>
        {children}
      </Sheet>
    </>
  );
}
