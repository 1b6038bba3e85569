import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { CommandButton } from '@/components/commands/CommandButton';
import { FormTextField } from '@/components/commands/FormTextField';
import { Card, Divider, KeyValue, Notice, Sheet, showToast } from '@/components/ui';
import { useCommand } from '@/hooks/commands/useCommand';
import { useSchemaForm } from '@/hooks/commands/useSchemaForm';
import { useDeviceRegion } from '@/hooks/useDeviceRegion';
import { useNow } from '@/hooks/useNow';
import { formatAmount, formatAmountInput, readAmount } from '@/shared/money/amount';
import { moneyCommands } from '@/shared/money/commands';
import type { PayoutMethod } from '@/shared/money/documents';
import { METHOD_LABELS } from '@/shared/money/methods';
import type { OperatorSettings } from '@/shared/money/operatorSettings';
import { planWithdrawal } from '@/shared/money/withdrawal';

interface WithdrawSheetProps {
  isOpen: boolean;
  onClose: () => void;
  settings: OperatorSettings;
  payoutMethod: PayoutMethod | null;
  currency: string;
  releasable: number;
}

export function WithdrawSheet({
  isOpen,
  onClose,
  settings,
  payoutMethod,
  currency,
  releasable,
}: WithdrawSheetProps): ReactElement {
  const { locale } = useDeviceRegion();
  const now = useNow();
  const command = useCommand('withdrawBalance');
  const form = useSchemaForm({
    schema: moneyCommands.withdrawBalance.input,
    defaultValues: { currency, amount: formatAmountInput(releasable, currency, locale) },
    parseFields: ({ amount }) => ({ amount: readAmount(amount, currency, locale) }),
  });
  const typedAmount = readAmount(useWatch({ control: form.control, name: 'amount' }), currency, locale);
  const plan = typedAmount.ok
    ? planWithdrawal(settings, { payoutMethod, currency, releasable, amount: typedAmount.value, now })
    : null;

  const submitForm = form.handleSubmit(async (input) => {
    if (!plan?.ok || !(await command.run({ ...input, shownFee: plan.payout.fee }))) return;
    onClose();
    showToast('Withdrawal requested', 'success');
  });

  function openPayoutMethod(): void {
    onClose();
    router.push('/wallet/payout-method');
  }

  const refusal = plan?.ok === false ? plan.refusal : null;
  const needsPayoutMethod =
    refusal?.code === 'payoutMethodMissing' || refusal?.code === 'payoutCurrencyUnavailable';
  const footer = (
    <CommandButton
      command={command}
      label="Confirm withdrawal"
      isDisabled={refusal !== null}
      onPress={() => void submitForm()}
    />
  );
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Withdraw" footer={footer}>
      <FormTextField
        control={form.control}
        name="amount"
        label="Amount"
        inputMode="decimal"
        suffix={currency}
      />
      {refusal && (
        <Notice
          tone="warning"
          message={refusal.message}
          action={needsPayoutMethod ? { label: 'Set payout method', onPress: openPayoutMethod } : undefined}
        />
      )}
      {plan?.ok && (
        <Card>
          <KeyValue label={METHOD_LABELS[plan.payout.method]} value={plan.payout.maskedRef} />
          <KeyValue label="Payout fee" value={formatAmount(plan.payout.fee, currency)} />
          <Divider />
          <KeyValue label="You receive" value={formatAmount(plan.payout.amount, currency)} isTotal />
        </Card>
      )}
    </Sheet>
  );
}
