import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { FormSheetButton } from '@/components/commands/FormSheetButton';
import { DayField } from '@/components/ui';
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
  const command = useLedgerExport();
  const form = useSchemaForm({
    schema: moneyCommands.createLedgerExport.input,
    defaultValues: { firstDay: today.replace(/\d\d$/, '01'), lastDay: today },
  });
  return (
    <FormSheetButton
      label="Export for the accountant"
      icon="download-outline"
      variant="secondary"
      title="Export the ledger"
      message="Every debit and credit, in all currencies. Days are in UTC."
      submitLabel="Download CSV"
      form={form}
      command={command}
      onSubmit={command.run}
    >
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
    </FormSheetButton>
  );
}
