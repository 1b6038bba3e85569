import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FormTextField } from '@/components/commands/FormTextField';
import { DealSum } from '@/components/deals/terms/DealSum';
import type { EditorStepProps } from '@/components/listings/editor/editorStep';
import { CurrencyField } from '@/components/money/CurrencyField';
import { CurrencyNotice } from '@/components/money/CurrencyNotice';
import { Card, Chip } from '@/components/ui';
import { useFieldBinding } from '@/hooks/commands/useFieldBinding';
import { useDeviceRegion } from '@/hooks/useDeviceRegion';
import { computeTotal } from '@/shared/deals/terms';
import { parseNumberFields } from '@/shared/listings/formValues';
import { PRICE_FIELDS } from '@/shared/listings/listing';
import { suggestRewards } from '@/shared/listings/suggestRewards';
import { formatAmount, formatAmountInput } from '@/shared/money/amount';
import type { ParseResult } from '@/shared/text/parseResult';

function getValueOrZero(result: ParseResult<number | null>): number {
  return result.ok ? (result.value ?? 0) : 0;
}

export function PriceStep({ kind, form }: EditorStepProps): ReactElement {
  const { control } = form;
  const { locale } = useDeviceRegion();
  const currencyField = useFieldBinding(form, 'currency');
  const currency = currencyField.value;
  const numbers = useWatch({ control, compute: (values) => parseNumberFields(values, locale) });
  const itemPrice = getValueOrZero(numbers[PRICE_FIELDS[kind]]);
  const reward = getValueOrZero(numbers.reward);
  const isRequest = kind === 'request';
  const quantity = isRequest ? getValueOrZero(numbers.quantity) : 1;
  const isComplete = itemPrice > 0 && reward > 0 && quantity > 0;

  return (
    <>
      <CurrencyField {...currencyField} />
      <FormTextField
        control={control}
        name={PRICE_FIELDS[kind]}
        label="Item price"
        hint="For one item, with tax."
        inputMode="decimal"
        suffix={currency}
      />
      <FormTextField
        control={control}
        name={isRequest ? 'quantity' : 'qtyAvailable'}
        label={isRequest ? 'Quantity' : 'Quantity available'}
        inputMode="numeric"
        selectTextOnFocus
      />
      <View className="gap-1">
        <FormTextField
          control={control}
          name="reward"
          label="Reward"
          hint={
            isRequest
              ? 'What the traveler earns for bringing it.'
              : 'What you earn on each order, on top of the price.'
          }
          inputMode="decimal"
          suffix={currency}
        />
        <View className="flex-row flex-wrap gap-x-2">
          {suggestRewards(itemPrice * quantity, currency).map((amount) => (
            <Chip
              key={amount}
              label={formatAmount(amount, currency)}
              isSelected={amount === reward}
              onPress={() =>
                form.setValue('reward', formatAmountInput(amount, currency, locale), { shouldDirty: true })
              }
            />
          ))}
        </View>
      </View>
      {isComplete && (
        <Card>
          <DealSum prices={{ itemPrice, reward }} quantity={quantity} currency={currency} />
        </Card>
      )}
      <CurrencyNotice
        currency={currency}
        amount={isComplete ? computeTotal({ itemPrice, reward }, quantity) : undefined}
      />
    </>
  );
}
