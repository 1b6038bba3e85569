import type { ReactElement } from 'react';

import { CommandButton } from '@/components/commands/CommandButton';
import { DealItemHeader } from '@/components/deals/detail/DealItem';
import { AccountChoices } from '@/components/money/checkout/AccountChoices';
import { PaymentNotice } from '@/components/money/PaymentNotice';
import { Card, Divider, KeyValue, Notice, Screen, Text } from '@/components/ui';
import type { MethodSelectionState } from '@/hooks/money/useMethodSelection';
import type { Deal } from '@/shared/deals/documents';
import { formatAmount } from '@/shared/money/amount';
import type { Payment } from '@/shared/money/documents';
import { computePaymentFee } from '@/shared/money/fees';
import { listCurrencyAccounts, listUsableMethods, METHOD_LABELS } from '@/shared/money/methods';
import type { OperatorSettings } from '@/shared/money/operatorSettings';

interface MethodSelectionProps {
  deal: Deal;
  lastPayment: Payment | null;
  settings: OperatorSettings;
  selection: MethodSelectionState;
}

export function MethodSelection({
  deal,
  lastPayment,
  settings,
  selection,
}: MethodSelectionProps): ReactElement {
  const { currency, total } = deal;
  const usableMethods = listUsableMethods(settings, currency, total);
  const accounts = listCurrencyAccounts(settings, currency).filter(({ method }) =>
    usableMethods.includes(method),
  );
  const account =
    accounts.find(({ id }) => id === (selection.accountId ?? lastPayment?.accountId)) ?? accounts[0];
  const fee = account ? computePaymentFee(settings, account.method, { amount: total, currency }) : 0;
  const amountDue = formatAmount(total + fee, currency);

  const footer = account && (
    <>
      {fee > 0 && (
        <Text variant="caption" tone="secondary" className="text-center">
          A refund returns the deal total, but not the fee.
        </Text>
      )}
      <CommandButton
        command={selection.command}
        label={account.method === 'paypal' ? `Pay ${amountDue} with PayPal` : `Continue with ${amountDue}`}
        onPress={() => void selection.startPayment(account, fee)}
      />
    </>
  );
  return (
    <Screen title="Checkout" footer={footer}>
      {lastPayment?.status === 'failed' && <PaymentNotice payment={lastPayment} />}
      {lastPayment?.stage === 'awaiting_transfer' && (
        <Notice
          tone="warning"
          message="Already sent the transfer? Keep the same method, so that you do not pay twice."
        />
      )}
      <DealItemHeader deal={deal} />
      <AccountChoices
        deal={deal}
        settings={settings}
        selectedAccount={account}
        onSelect={selection.selectAccount}
      />
      {account ? (
        <Card>
          <KeyValue label="Deal total" value={formatAmount(total, currency)} />
          <KeyValue label={`${METHOD_LABELS[account.method]} fee`} value={formatAmount(fee, currency)} />
          <Divider />
          <KeyValue label="You pay" value={amountDue} isTotal />
          <Text variant="small" tone="secondary">
            Valisa holds the deal total until you have the item, and takes no commission.
          </Text>
        </Card>
      ) : (
        <Notice
          tone="warning"
          message="No method can carry this total now. Cancel the deal and agree on new terms."
        />
      )}
    </Screen>
  );
}
