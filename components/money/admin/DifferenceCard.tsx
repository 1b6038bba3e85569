import { Fragment, type ReactElement } from 'react';

import { SelectableValue } from '@/components/money/SelectableValue';
import { Card, KeyValue, Text } from '@/components/ui';
import { formatAmount } from '@/shared/money/amount';
import type { Difference, Reconciliation } from '@/shared/money/booksDocuments';

const SUBJECT_LABELS: Record<Difference['subject'], { title: string; source: string }> = {
  escrow: { title: 'In escrow', source: 'The payment says' },
  partPayments: { title: 'Waiting for a top-up', source: 'The payment says' },
  owedBack: { title: 'Owed back', source: 'The refunds say' },
  withdrawing: { title: 'Being withdrawn', source: 'The payout says' },
  paypal: { title: 'Moved at PayPal', source: 'PayPal says' },
};

export function DifferenceCard({ reconciliation }: { reconciliation: Reconciliation }): ReactElement {
  const { description, reference, differences, currency } = reconciliation;
  return (
    <Card tone="danger">
      <Text variant="subheading">{description}</Text>
      {reference ? <SelectableValue label="Reference" value={reference} /> : null}
      {differences.map(({ subject, ledgerAmount, recordedAmount }) => (
        <Fragment key={subject}>
          <Text variant="label">{SUBJECT_LABELS[subject].title}</Text>
          <KeyValue label="The ledger says" value={formatAmount(ledgerAmount, currency)} />
          <KeyValue
            label={SUBJECT_LABELS[subject].source}
            value={formatAmount(recordedAmount, currency)}
            tone="danger"
          />
        </Fragment>
      ))}
    </Card>
  );
}
