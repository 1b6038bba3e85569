import type { UseFormReturn } from 'react-hook-form';

import { type Command, useCommand } from '@/hooks/commands/useCommand';
import { useSchemaForm } from '@/hooks/commands/useSchemaForm';
import type { CommandInput } from '@/shared/commands/table';
import { moneyCommands } from '@/shared/money/commands';
import type { PaymentMethod } from '@/shared/money/documents';

interface PayoutMethodValues {
  method: PaymentMethod | null;
  accountId: string | null;
  reference: string;
  holderName: string;
}

export interface PayoutMethodEditor {
  form: UseFormReturn<PayoutMethodValues, unknown, CommandInput<'setPayoutMethod'>>;
  command: Command<'setPayoutMethod'>;
  /** True when the member may choose no method. */
  isOptional: boolean;
  /** Resolves to false when the form is invalid or the command is refused. */
  saveMethod: () => Promise<boolean>;
}

const DEFAULT_VALUES: PayoutMethodValues = { method: null, accountId: null, reference: '', holderName: '' };

export function usePayoutMethodEditor({ isOptional = false } = {}): PayoutMethodEditor {
  const command = useCommand('setPayoutMethod');
  const form = useSchemaForm({
    schema: moneyCommands.setPayoutMethod.input,
    defaultValues: DEFAULT_VALUES,
    refusal: command.refusal,
  });

  async function saveMethod(): Promise<boolean> {
    if (isOptional && form.getValues('method') === null) return true;
    let isSaved = false;
    await form.handleSubmit(async (input) => {
      isSaved = (await command.run(input)) !== null;
    })();
    return isSaved;
  }

  return { form, command, isOptional, saveMethod };
}
