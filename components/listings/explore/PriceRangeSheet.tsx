import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { FormTextField } from '@/components/commands/FormTextField';
import { CurrencyField } from '@/components/money/CurrencyField';
import { Button, FieldRow, Sheet } from '@/components/ui';
import { useSchemaForm } from '@/hooks/commands/useSchemaForm';
import { useDeviceRegion } from '@/hooks/useDeviceRegion';
import { type PriceRange, priceRangeSchema } from '@/shared/listings/filters';
import { parseOptionalText } from '@/shared/listings/formValues';
import { formatAmountInput, readAmount } from '@/shared/money/amount';

interface PriceRangeFormProps {
  initialRange: PriceRange;
  onApply: (range: PriceRange | null) => void;
}

function PriceRangeForm({ initialRange, onApply }: PriceRangeFormProps): ReactElement {
  const { locale } = useDeviceRegion();

  function formatBound(bound: number | null): string {
    return bound === null ? '' : formatAmountInput(bound, initialRange.currency, locale);
  }

  const { control, handleSubmit } = useSchemaForm({
    schema: priceRangeSchema,
    defaultValues: {
      currency: initialRange.currency,
      min: formatBound(initialRange.min),
      max: formatBound(initialRange.max),
    },
    parseFields: ({ currency, min, max }) => ({
      min: parseOptionalText(min, (text) => readAmount(text, currency, locale)),
      max: parseOptionalText(max, (text) => readAmount(text, currency, locale)),
    }),
  });
  const { value: currency, onChange: setCurrency } = useController({ control, name: 'currency' }).field;

  return (
    <>
      <CurrencyField
        label="Currency"
        hint="Only listings priced in it are shown."
        value={currency}
        onChange={setCurrency}
      />
      <FieldRow>
        <FormTextField control={control} name="min" label="Minimum" inputMode="decimal" />
        <FormTextField control={control} name="max" label="Maximum" inputMode="decimal" />
      </FieldRow>
      <View className="flex-row flex-wrap gap-3">
        <Button label="Any price" variant="secondary" className="grow" onPress={() => onApply(null)} />
        <Button
          label="Apply"
          className="grow"
          onPress={() => void handleSubmit((range) => onApply(range))()}
        />
      </View>
    </>
  );
}

interface PriceRangeSheetProps extends PriceRangeFormProps {
  isOpen: boolean;
  onClose: () => void;
}

export function PriceRangeSheet({ initialRange, onApply, ...sheet }: PriceRangeSheetProps): ReactElement {
  function applyRange(range: PriceRange | null): void {
    onApply(range);
    sheet.onClose();
  }

  return (
    <Sheet {...sheet} title="Item price">
      <PriceRangeForm initialRange={initialRange} onApply={applyRange} />
    </Sheet>
  );
}
