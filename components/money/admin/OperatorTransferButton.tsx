import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';

import { FormSheetButton } from '@/components/commands/FormSheetButton';
import { FormTextField } from '@/components/commands/FormTextField';
import { Chip, FieldFrame } from '@/components/ui';
import { useCommand } from '@/hooks/commands/useCommand';
import { useSchemaForm } from '@/hooks/commands/useSchemaForm';
import { useOperatorSettings } from '@/hooks/money/useOperatorSettings';
import type { CommandPayload } from '@/shared/commands/table';
import { readAmount } from '@/shared/money/amount';
import { moneyCommands } from '@/shared/money/commands';
import { listCurrencyAccounts } from '@/shared/money/methods';
import { EXTERNAL_ACCOUNT_ID } from '@/shared/money/operatorSettings';

const EXTERNAL_ACCOUNT = { id: EXTERNAL_ACCOUNT_ID, name: 'Operator’s own money' };
const ACCOUNT_FIELDS = [
  { name: 'fromAccountId', label: 'From' },
  { name: 'toAccountId', label: 'To' },
] as const;

interface OperatorTransferButtonProps {
  currency: string;
  onRecorded: () => void;
}

export function OperatorTransferButton({ currency, onRecorded }: OperatorTransferButtonProps): ReactElement {
  const { data: settings } = useOperatorSettings();
  const command = useCommand('recordOperatorTransfer');
  const form = useSchemaForm({
    schema: moneyCommands.recordOperatorTransfer.input,
    defaultValues: { currency, fromAccountId: '', toAccountId: '', amount: '', fee: '0', reason: '' },
    parseFields: ({ amount, fee }, locale) => ({
      amount: readAmount(amount, currency, locale),
      fee: readAmount(fee, currency, locale),
    }),
  });
  const accounts = [...(settings ? listCurrencyAccounts(settings, currency) : []), EXTERNAL_ACCOUNT];

  async function recordTransfer(input: CommandPayload<'recordOperatorTransfer'>): Promise<object | null> {
    const result = await command.run(input);
    if (result) onRecorded();
    return result;
  }

  return (
    <FormSheetButton
      label="Record a transfer"
      variant="secondary"
      title={`Transfer in ${currency}`}
      message="This only books a transfer that you have already made. To correct one, record its opposite."
      submitLabel="Record it"
      successMessage="Transfer recorded"
      form={form}
      command={command}
      onSubmit={recordTransfer}
    >
      {ACCOUNT_FIELDS.map(({ name, label }) => (
        <Controller
          key={name}
          control={form.control}
          name={name}
          render={({ field, fieldState }) => (
            <FieldFrame label={label} error={fieldState.error?.message}>
              <View role="group" aria-label={label} className="flex-row flex-wrap gap-x-2">
                {accounts.map((account) => (
                  <Chip
                    key={account.id}
                    label={account.name}
                    isSelected={field.value === account.id}
                    onPress={() => field.onChange(account.id)}
                  />
                ))}
              </View>
            </FieldFrame>
          )}
        />
      ))}
      <FormTextField
        control={form.control}
        name="amount"
        label="Amount that arrived"
        inputMode="decimal"
        suffix={currency}
      />
      <FormTextField
        control={form.control}
        name="fee"
        label="Fee charged on top"
        inputMode="decimal"
        suffix={currency}
      />
      <FormTextField control={form.control} name="reason" label="Reason" />
    </FormSheetButton>
  );
}
