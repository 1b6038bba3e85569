import type { ReactElement } from 'react';

import { CommandButton } from '@/components/commands/CommandButton';
import { FormTextField } from '@/components/commands/FormTextField';
import { getTransferRefFieldProps } from '@/components/money/transferRefFieldProps';
import { Sheet, Text } from '@/components/ui';
import type { CommandStatus } from '@/hooks/commands/useCommand';
import { useSchemaForm } from '@/hooks/commands/useSchemaForm';
import { moneyCommands } from '@/shared/money/commands';
import type { PaymentMethod } from '@/shared/money/documents';
import { readTransferRef } from '@/shared/money/transferRef';

interface TransferRefSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message: string;
  submitLabel: string;
  method: PaymentMethod;
  command: CommandStatus;
  /** Resolves to null when the command is refused, which keeps the sheet open. */
  onSubmit: (transferRef: string) => Promise<object | null>;
}

const formSchema = moneyCommands.reportTransfer.input.pick({ transferRef: true });

/** Asks for the id that a bank or a blockchain gave a transfer. */
export function TransferRefSheet({
  message,
  submitLabel,
  method,
  command,
  onSubmit,
  ...sheet
}: TransferRefSheetProps): ReactElement {
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { transferRef: '' },
    parseFields({ transferRef }) {
      // A valid id is sent as typed, because a member may have to quote it to their bank.
      const parsed = readTransferRef(method, transferRef);
      return parsed.ok ? {} : { transferRef: parsed };
    },
  });
  const submitForm = form.handleSubmit(async ({ transferRef }) => {
    if (!(await onSubmit(transferRef))) return;
    form.reset();
    sheet.onClose();
  });

  return (
    <Sheet
      {...sheet}
      footer={<CommandButton command={command} label={submitLabel} onPress={() => void submitForm()} />}
    >
      <Text tone="secondary">{message}</Text>
      <FormTextField control={form.control} name="transferRef" {...getTransferRefFieldProps(method)} />
    </Sheet>
  );
}
