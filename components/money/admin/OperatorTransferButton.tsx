import { type ReactElement, useState } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';

import { CommandButton } from '@/components/commands/CommandButton';
import { FormTextField } from '@/components/commands/FormTextField';
import { Chip, FieldFrame, Sheet, showToast, Text } from '@/components/ui';
import { useCommand } from '@/hooks/commands/useCommand';
import { useSchemaForm } from '@/hooks/commands/useSchemaForm';
import { useOperatorSettings } from '@/hooks/money/useOperatorSettings';
import { readAmount } from '@/shared/money/amount';
import { moneyCommands } from '@/shared/money/commands';
import { listCurrencyAccounts } from '@/shared/money/methods';
import { EXTERNAL_ACCOUNT_ID } from '@/shared/money/operatorSettings';

const EXTERNAL_ACCOUNT = { id: EXTERNAL_ACCOUNT_ID, name: 'Operator’s own money' };
const ACCOUNT_FIELDS = [
  { name: 'fromAccountId', label: 'From' },
  { name: 'toAccountId', label: 'To' },
] as const;

export function OperatorTransferButton({ currency }: { currency: string }): ReactElement {
  const { data: settings } = useOperatorSettings();
  const [isOpen, setIsOpen] = useState(false);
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

  const submitForm = form.handleSubmit(async (input) => {
    if (!(await command.run(input))) return;
    setIsOpen(false);
    form.reset();
    showToast('Transfer recorded', 'success');
  });

  return (
    <>
      <CommandButton label="Record a transfer" variant="secondary" onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={`Transfer in ${currency}`}
        footer={<CommandButton command={command} label="Record it" onPress={() => void submitForm()} />}
      >
        <Text tone="secondary">
          This only books a transfer that you have already made. To correct one, record its opposite.
        </Text>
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
      </Sheet>
    </>
  );
}
