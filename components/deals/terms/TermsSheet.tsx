import { type ReactElement, type ReactNode, useState } from 'react';
import { Controller, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { CommandButton } from '@/components/commands/CommandButton';
import { FormTextField } from '@/components/commands/FormTextField';
import { LocalTimeField } from '@/components/deals/LocalTimeField';
import { TravelerEarnings } from '@/components/deals/terms/TravelerEarnings';
import { CurrencyNotice } from '@/components/money/CurrencyNotice';
import { Chip, ConfirmSheet, FieldMessage, FieldRow, KeyValue, Sheet } from '@/components/ui';
import type { CommandStatus } from '@/hooks/commands/useCommand';
import type { TermsForm } from '@/hooks/deals/useTermsForm';
import { useDeviceRegion } from '@/hooks/useDeviceRegion';
import type { DealItem, DealRole } from '@/shared/deals/documents';
import { computeTotal } from '@/shared/deals/terms';
import type { TermsDraft } from '@/shared/deals/termsDraft';
import { LIMITS } from '@/shared/limits';
import { formatAmount, readAmount } from '@/shared/money/amount';

const FIELD_NAMES = {
  tripId: 'trip',
  quantity: 'quantity',
  itemPrice: 'item price',
  reward: 'reward',
  handoverPlace: 'handover place',
  handoverLocalTime: 'handover day',
} satisfies Record<keyof TermsDraft, string>;

interface TermsSheetProps {
  title: string;
  submitLabel: string;
  item: Pick<DealItem, 'currency' | 'destCity'>;
  role: DealRole;
  form: TermsForm;
  command: CommandStatus;
  onSubmit: (draft: TermsDraft) => Promise<void>;
  onClose: () => void;
  /** Offered as a chip while the handover place is empty. */
  suggestedPlace?: string;
  /** Fields shown above the terms. */
  children?: ReactNode;
}

/** The form behind Make offer, Buy, Propose terms and Counter. It is open for as long as it is mounted. */
export function TermsSheet({
  title,
  submitLabel,
  item,
  role,
  form,
  command,
  onSubmit,
  onClose,
  suggestedPlace,
  children,
}: TermsSheetProps): ReactElement {
  const { currency, destCity } = item;
  const { control } = form;
  const { locale } = useDeviceRegion();
  const { isDirty, errors } = useFormState({ control });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const [itemPriceText, rewardText, quantity, handoverPlace] = useWatch({
    control,
    name: ['itemPrice', 'reward', 'quantity', 'handoverPlace'],
  });
  const itemPrice = readAmount(itemPriceText, currency, locale);
  const reward = readAmount(rewardText, currency, locale);
  const total =
    itemPrice.ok && reward.ok
      ? computeTotal({ itemPrice: itemPrice.value, reward: reward.value }, quantity)
      : undefined;

  // The footer names the invalid fields, because they may be scrolled out of view.
  const invalidFieldNames = Object.entries(FIELD_NAMES).flatMap(([field, name]) =>
    field in errors ? name : [],
  );
  const footer = (
    <>
      <KeyValue
        label={quantity > 1 ? `Total for ${quantity}` : 'Total'}
        value={total === undefined ? '–' : formatAmount(total, currency)}
        isTotal
      />
      {invalidFieldNames.length > 0 && !command.refusal && (
        <FieldMessage error={`Check the ${invalidFieldNames.join(' and the ')}`} />
      )}
      <CommandButton
        label={submitLabel}
        command={command}
        onPress={() => void form.handleSubmit(onSubmit)()}
      />
    </>
  );

  return (
    <>
      <Sheet
        isOpen
        title={title}
        footer={footer}
        onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      >
        {children}
        <FieldRow>
          <FormTextField
            control={control}
            name="itemPrice"
            label="Item price"
            hint={quantity > 1 ? 'For one' : undefined}
            inputMode="decimal"
            suffix={currency}
          />
          <FormTextField
            control={control}
            name="reward"
            label="Reward"
            inputMode="decimal"
            suffix={currency}
          />
        </FieldRow>
        <FormTextField
          control={control}
          name="handoverPlace"
          label="Handover place"
          placeholder="A café, a station, a hotel lobby…"
          hint={`Somewhere public in ${destCity}. Only the two of you see it.`}
          characterLimit={LIMITS.handoverPlaceLength}
        />
        {suggestedPlace && handoverPlace === '' ? (
          <View className="-mt-2 flex-row">
            <Chip
              icon="location-outline"
              label={suggestedPlace}
              onPress={() => form.setValue('handoverPlace', suggestedPlace, { shouldValidate: true })}
            />
          </View>
        ) : null}
        <Controller
          control={control}
          name="handoverLocalTime"
          render={({ field, fieldState }) => (
            <LocalTimeField
              value={field.value}
              onChange={field.onChange}
              city={destCity}
              error={fieldState.error?.message}
            />
          )}
        />
        {role === 'traveler' && (
          <TravelerEarnings reward={reward.ok ? reward.value : null} currency={currency} />
        )}
        <CurrencyNotice currency={currency} amount={total} />
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        title="Discard these terms?"
        message="You have not sent them yet."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={onClose}
      />
    </>
  );
}
