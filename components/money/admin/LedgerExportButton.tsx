import { type ReactElement, useState } from 'react';
import { Controller } from 'react-hook-form';

import { CommandButton } from '@/components/commands/CommandButton';
import { DayField, Sheet, Text } from '@/components/ui';
import { useSchemaForm } from '@/hooks/commands/useSchemaForm';
import { useLedgerExport } from '@/hooks/money/useLedgerExport';
import { useNow } from '@/hooks/useNow';
import { getUtcDay } from '@/shared/calendar/day';
import { formatDay } from '@/shared/calendar/format';
import { moneyCommands } from '@/shared/money/commands';

const DAY_FIELDS = [
  { name: 'firstDay', label: 'First day' },
  { name: 'lastDay', label: 'Last day' },
] as const;

export function LedgerExportButton(): ReactElement {
  const today = getUtcDay(useNow());
  const [isOpen, setIsOpen] = useState(false);
  const { command, downloadCsv } = useLedgerExport();
  const form = useSchemaForm({
    schema: moneyCommands.createLedgerExport.input,
    defaultValues: { firstDay: today.replace(/\d\d$/, '01'), lastDay: today },
  });
  const submitForm = form.handleSubmit(async (period) => {
    if (await downloadCsv(period)) setIsOpen(false);
  });

  return (
    <>
      <CommandButton
        label="Export for the accountant"
        icon="download-outline"
        variant="secondary"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Export the ledger"
        footer={<CommandButton command={command} label="Download CSV" onPress={() => void submitForm()} />}
      >
        <Text tone="secondary">Every debit and credit, in all currencies. Days are in UTC.</Text>
        {DAY_FIELDS.map(({ name, label }) => (
          <Controller
            key={name}
            control={form.control}
            name={name}
            render={({ field, fieldState }) => (
              <DayField
                label={label}
                value={field.value}
                onChange={field.onChange}
                formatDay={formatDay}
                maxDay={today}
                error={fieldState.error?.message}
              />
            )}
          />
        ))}
      </Sheet>
    </>
  );
}
