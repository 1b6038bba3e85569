import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { FormSheetButton } from '@/components/commands/FormSheetButton';
import { FormTextField } from '@/components/commands/FormTextField';
import { getTransferRefFieldProps } from '@/components/money/transferRefFieldProps';
import { Notice } from '@/components/ui';
import { useCommand } from '@/hooks/commands/useCommand';
import { useSchemaForm } from '@/hooks/commands/useSchemaForm';
import { useDeviceRegion } from '@/hooks/useDeviceRegion';
import { formatDateTime } from '@/shared/calendar/format';
import { formatAmount, readAmount } from '@/shared/money/amount';
import { moneyCommands } from '@/shared/money/commands';
import type { Payment } from '@/shared/money/documents';
import { getAmountDue } from '@/shared/money/paymentProgress';
import { getAmountTag, removeAmountTag } from '@/shared/money/payToDetails';
import { readTransferRef } from '@/shared/money/transferRef';
import type { ParseResult } from '@/shared/text/parseResult';

function getInstruction({ method, providerRef, createdAt }: Payment): string {
  const source =
    method === 'crypto'
      ? `Copy both from the wallet’s own history. It is this buyer’s transfer if its decimals end in ${getAmountTag(providerRef ?? '')}. Otherwise ask them for proof, and enter it to the cent.`
      : `Copy both from the account’s own statement, for ${providerRef}.`;
  return `${source} It must have been sent after ${formatDateTime(createdAt)}. This cannot be undone.`;
}

function readArrivedAmount(
  { method, providerRef, currency }: Payment,
  text: string,
  locale: string,
): ParseResult<number> {
  return readAmount(method === 'crypto' ? removeAmountTag(text, providerRef ?? '') : text, currency, locale);
}

function findAmountWarning(payment: Payment, amount: number): string | null {
  if (payment.status !== 'pending')
    return 'This attempt is closed. Unless it pays a deal that is still waiting, the money is owed back.';
  const surplus = amount - getAmountDue(payment);
  const difference = formatAmount(Math.abs(surplus), payment.currency);
  if (surplus < 0) return `That is ${difference} short. The buyer will be asked to top it up.`;
  return surplus > 0 ? `That is ${difference} too much. The buyer will be able to withdraw it.` : null;
}

/** Both fields start empty, so that they are copied from the operator's statement and not from the buyer's claim. */
export function ConfirmTransferButton({ payment }: { payment: Payment }): ReactElement {
  const { id: paymentId, method, currency } = payment;
  const { locale } = useDeviceRegion();
  const command = useCommand('confirmTransfer');
  const form = useSchemaForm({
    schema: moneyCommands.confirmTransfer.input,
    defaultValues: { paymentId, amount: '', transferRef: '' },
    parseFields: ({ amount, transferRef }) => ({
      amount: readArrivedAmount(payment, amount, locale),
      transferRef: readTransferRef(method, transferRef),
    }),
  });
  const typedAmount = readArrivedAmount(payment, useWatch({ control: form.control, name: 'amount' }), locale);
  const warning = typedAmount.ok ? findAmountWarning(payment, typedAmount.value) : null;

  return (
    <FormSheetButton
      label="Money arrived"
      variant={payment.stage === 'awaiting_moderator' ? 'primary' : 'secondary'}
      title="What arrived?"
      message={getInstruction(payment)}
      submitLabel="Book transfer"
      successMessage="Transfer booked"
      form={form}
      command={command}
      onSubmit={command.run}
    >
      <FormTextField
        control={form.control}
        name="amount"
        label="Amount that arrived"
        inputMode="decimal"
        suffix={currency}
      />
      <FormTextField control={form.control} name="transferRef" {...getTransferRefFieldProps(method)} />
      {warning ? <Notice tone="warning" message={warning} /> : null}
    </FormSheetButton>
  );
}
