import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { CommandButton } from '@/components/commands/CommandButton';
import { BackToDealButton } from '@/components/deals/BackToDealButton';
import { PaymentNotice } from '@/components/money/PaymentNotice';
import { SelectableValue } from '@/components/money/SelectableValue';
import { TransferRefSheet } from '@/components/money/TransferRefSheet';
import { Button, Card, QrCode, Screen, Text } from '@/components/ui';
import { useCommand } from '@/hooks/commands/useCommand';
import { formatDate } from '@/shared/calendar/format';
import type { Payment, Transfer } from '@/shared/money/documents';
import type { ReceivingAccount } from '@/shared/money/operatorSettings';
import { getAmountDue, isUnderWay } from '@/shared/money/paymentProgress';
import { buildPayToQrContent, listPayToDetails } from '@/shared/money/payToDetails';

interface TransferInstructionsProps {
  payment: Payment;
  transfer: Transfer;
  /** When the unpaid deal is cancelled. Null while its timer is paused. */
  dueAt: number | null;
  onChangeMethod: () => void;
}

function getInstruction(account: ReceivingAccount): string {
  return account.method === 'bank'
    ? 'Send the exact amount from your bank and include the reference, so that we can match it to your deal.'
    : `Send only ${account.asset} on ${account.network}: anything else is lost. Keep every decimal of the amount, since the last four show that the transfer is yours. The network’s own fee comes on top.`;
}

export function TransferInstructions({
  payment,
  transfer,
  dueAt,
  onChangeMethod,
}: TransferInstructionsProps): ReactElement {
  const report = useCommand('reportTransfer');
  const [isReporting, setIsReporting] = useState(false);
  const request = {
    account: transfer.account,
    amount: getAmountDue(payment),
    reference: payment.providerRef ?? '',
  };
  const isReported = payment.stage === 'awaiting_moderator';

  const footer = isReported ? (
    <BackToDealButton dealId={payment.dealId} />
  ) : (
    <CommandButton label="I have sent it" onPress={() => setIsReporting(true)} />
  );
  return (
    <Screen title="Checkout" footer={footer}>
      {isUnderWay(payment) && <PaymentNotice payment={payment} />}
      {isReported ? (
        <Card>
          <SelectableValue label="You reported" value={transfer.reportedRef ?? ''} />
          <CommandButton
            label="Correct it"
            variant="secondary"
            isCompact
            onPress={() => setIsReporting(true)}
          />
        </Card>
      ) : (
        <Text tone="secondary">
          {getInstruction(transfer.account)}
          {dueAt ? ` It must arrive by ${formatDate(dueAt)}.` : ''}
        </Text>
      )}
      <Card>
        {listPayToDetails(request).map((detail) => (
          <SelectableValue key={detail.label} {...detail} />
        ))}
        {!isReported && (
          <View className="items-center">
            <QrCode
              value={buildPayToQrContent(request)}
              label="QR code with the payment details"
              size={200}
            />
          </View>
        )}
      </Card>
      {!isUnderWay(payment) && <Button label="Pay another way" variant="quiet" onPress={onChangeMethod} />}
      <TransferRefSheet
        isOpen={isReporting}
        onClose={() => setIsReporting(false)}
        title="Your transfer"
        message="A moderator uses this to find your money. The traveler never sees it."
        submitLabel="Send for checking"
        method={payment.method}
        command={report}
        onSubmit={(transferRef) => report.run({ paymentId: payment.id, transferRef })}
      />
    </Screen>
  );
}
