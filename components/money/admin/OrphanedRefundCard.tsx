import { type ReactElement, useState } from 'react';

import { CommandButton } from '@/components/commands/CommandButton';
import { CaseHeader } from '@/components/money/admin/CaseHeader';
import { TransferRefSheet } from '@/components/money/TransferRefSheet';
import { Card, KeyValue, Text } from '@/components/ui';
import { useCommand } from '@/hooks/commands/useCommand';
import { useAccountName } from '@/hooks/money/useAccountName';
import type { Refund } from '@/shared/money/documents';
import { REFUND_CAUSE_LABELS } from '@/shared/money/labels';

/** Money that belongs to a member whose account is deleted. */
export function OrphanedRefundCard({ refund }: { refund: Refund }): ReactElement {
  const command = useCommand('markRefundReturned');
  const accountName = useAccountName(refund.accountId);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Card>
      <CaseHeader
        amount={refund.amount}
        currency={refund.currency}
        tag={{ label: 'Deleted account', tone: 'warning' }}
      />
      <Text tone="secondary">{`${REFUND_CAUSE_LABELS[refund.cause]}. Find its owner on the statement and send it to them.`}</Text>
      <KeyValue label="Account" value={accountName} />
      {refund.reference ? <KeyValue label="Reference" value={refund.reference} /> : null}
      <CommandButton label="Mark returned" onPress={() => setIsOpen(true)} />
      <TransferRefSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Mark this money returned"
        message="The reference is kept in the books."
        submitLabel="Mark returned"
        method={refund.method}
        command={command}
        onSubmit={(transferRef) => command.run({ refundId: refund.id, transferRef })}
      />
    </Card>
  );
}
