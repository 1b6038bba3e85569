import { friendlyFormatIBAN, isValidIBAN } from 'ibantools';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FormTextField } from '@/components/commands/FormTextField';
import { METHOD_ICONS } from '@/components/money/methodIcons';
import {
  ChoiceRow,
  FieldMessage,
  ListSkeleton,
  Notice,
  RetryNotice,
  RowGroup,
  type TextFieldProps,
} from '@/components/ui';
import { useOperatorSettings } from '@/hooks/money/useOperatorSettings';
import type { PayoutMethodEditor } from '@/hooks/money/usePayoutMethodEditor';
import type { PaymentMethod } from '@/shared/money/documents';
import { listAccounts, listOfferedMethods, METHOD_LABELS } from '@/shared/money/methods';
import { readPayoutRef } from '@/shared/money/payoutRef';

const REFERENCE_FIELDS: Record<PaymentMethod, Pick<TextFieldProps, 'label' | 'hint' | 'inputMode'>> = {
  paypal: { label: 'PayPal e-mail', inputMode: 'email' },
  bank: {
    label: 'IBAN or local account',
    hint: 'For a local account, write both numbers, like “routing 110000000, account 123456789”.',
  },
  crypto: { label: 'Wallet address', hint: 'Paste it from your wallet, for the coin and network above.' },
};

/** Shows a valid reference back as it will be saved, since it is masked from then on. */
function ReferencePreview({ method, text }: { method: PaymentMethod; text: string }): ReactElement | null {
  const reference = readPayoutRef(method, text);
  if (!reference.ok) return null;
  const iban = isValidIBAN(reference.value) ? friendlyFormatIBAN(reference.value) : null;
  return <Notice title="Check this before you save" message={iban ?? reference.value} />;
}

export function PayoutMethodFields({ editor }: { editor: PayoutMethodEditor }): ReactElement {
  const { control } = editor.form;
  const { data: settings, error, retry } = useOperatorSettings();
  const method = useController({ control, name: 'method' });
  const account = useController({ control, name: 'accountId' });
  const referenceText = useWatch({ control, name: 'reference' });

  if (!settings && error) return <RetryNotice message={error} onRetry={retry} />;
  if (!settings) return <ListSkeleton layout="rows" count={3} />;

  const selectedMethod = method.field.value;
  const cryptoAccounts = listAccounts(settings).filter((candidate) => candidate.method === 'crypto');
  return (
    <View className="gap-4">
      <View className="gap-1">
        <RowGroup title="Payout method" role="radiogroup">
          {listOfferedMethods(settings).map((option) => (
            <ChoiceRow
              key={option}
              icon={METHOD_ICONS[option]}
              title={METHOD_LABELS[option]}
              isSelected={selectedMethod === option}
              onPress={() => method.field.onChange(option)}
            />
          ))}
          {editor.isOptional && (
            <ChoiceRow
              icon="time-outline"
              title="Decide later"
              isSelected={selectedMethod === null}
              onPress={() => method.field.onChange(null)}
            />
          )}
        </RowGroup>
        <FieldMessage error={method.fieldState.error?.message} />
      </View>
      {selectedMethod === 'crypto' && (
        <View className="gap-1">
          <RowGroup title="Coin and network" role="radiogroup">
            {cryptoAccounts.map(({ id, name, currencies }) => (
              <ChoiceRow
                key={id}
                title={name}
                subtitle={`For money in ${currencies.join(', ')}`}
                isSelected={account.field.value === id}
                onPress={() => account.field.onChange(id)}
              />
            ))}
          </RowGroup>
          <FieldMessage error={account.fieldState.error?.message} />
        </View>
      )}
      {selectedMethod && (
        <>
          <FormTextField
            {...REFERENCE_FIELDS[selectedMethod]}
            control={control}
            name="reference"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <ReferencePreview method={selectedMethod} text={referenceText} />
          {selectedMethod === 'bank' && (
            <FormTextField
              control={control}
              name="holderName"
              label="Account holder (optional)"
              hint="As your bank writes it. Leave it empty if that is your name on Valisa."
              autoComplete="name"
            />
          )}
        </>
      )}
    </View>
  );
}
