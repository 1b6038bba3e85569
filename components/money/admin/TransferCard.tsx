import type { ReactElement } from 'react';

import { CaseHeader, type CaseTag } from '@/components/money/admin/CaseHeader';
import { ConfirmTransferButton } from '@/components/money/admin/ConfirmTransferButton';
import { SelectableValue } from '@/components/money/SelectableValue';
import { DecisionButton } from '@/components/moderation/DecisionButton';
import { Card, KeyValue, Notice, Text } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import { useAccountName } from '@/hooks/money/useAccountName';
import { useMemberCard } from '@/hooks/people/useMemberCard';
import { formatDateTime } from '@/shared/calendar/format';
import { formatAmount } from '@/shared/money/amount';
import type { Payment } from '@/shared/money/documents';
import { getAmountDue } from '@/shared/money/paymentProgress';
import { getAmountTag } from '@/shared/money/payToDetails';
import { REFUSALS } from '@/shared/refusals';

function getTag({ status, stage }: Payment): CaseTag {
  if (stage === 'awaiting_moderator') return { label: 'Reported', tone: 'warning' };
  if (status === 'pending') return { label: 'Not reported', tone: 'info' };
  return status === 'failed' ? { label: 'Closed', tone: 'neutral' } : { label: 'Paid', tone: 'success' };
}

export function TransferCard({ payment }: { payment: Payment }): ReactElement {
  const { id: paymentId, currency, receivedAmount } = payment;
  const isOwnDeal = payment.memberIds.includes(useMemberId());
  const { data: transfer } = useLiveDocument('transfers', isOwnDeal ? null : paymentId);
  const buyer = useMemberCard(payment.buyerId);
  const accountName = useAccountName(payment.accountId);
  return (
    <Card>
      <CaseHeader amount={getAmountDue(payment)} currency={currency} tag={getTag(payment)} />
      <Text numberOfLines={2}>{payment.dealTitle}</Text>
      <KeyValue label="Reference" value={payment.providerRef ?? ''} />
      {payment.method === 'crypto' && (
        <KeyValue label="Amount ends in" value={getAmountTag(payment.providerRef ?? '')} />
      )}
      <KeyValue label="From" value={buyer.name} />
      <KeyValue label="To" value={accountName} />
      <KeyValue label="Started" value={formatDateTime(payment.createdAt)} />
      {receivedAmount > 0 && (
        <KeyValue label="Already arrived" value={formatAmount(receivedAmount, currency)} />
      )}
      {transfer?.reportedRef ? (
        <SelectableValue label="The buyer reported" value={transfer.reportedRef} />
      ) : null}
      {transfer?.isContested && (
        <Notice
          tone="warning"
          message="The same transfer was reported for another payment. Find out who sent it before you book it."
        />
      )}
      {isOwnDeal ? (
        <Notice message={REFUSALS.conflictOfInterest} />
      ) : (
        <ConfirmTransferButton payment={payment} />
      )}
      {!isOwnDeal && payment.stage === 'awaiting_moderator' && (
        <DecisionButton
          label="Refuse"
          variant="quietDanger"
          commandName="rejectTransfer"
          buildInput={(reason) => ({ paymentId, reason })}
          title="Refuse this transfer?"
          message="The buyer can pay again. If the money arrives later, find it by its reference and book it."
          reasonHint="The buyer reads this."
          successMessage="Transfer refused"
          isDestructive
        />
      )}
    </Card>
  );
}
