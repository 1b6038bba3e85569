import type { ReactElement } from 'react';

import { OperatorTransferButton } from '@/components/money/admin/OperatorTransferButton';
import { Card, Divider, KeyValue, Text } from '@/components/ui';
import { useAccountName } from '@/hooks/money/useAccountName';
import { formatAmount } from '@/shared/money/amount';
import { summarizeBooks } from '@/shared/money/books';
import type { CurrencyBooks } from '@/shared/money/booksDocuments';
import type { LedgerLine } from '@/shared/money/ledger';

function CashRow({ account, currency }: { account: LedgerLine; currency: string }): ReactElement {
  const name = useAccountName(account.holderId ?? '');
  return (
    <KeyValue
      label={name}
      value={formatAmount(account.amount, currency)}
      tone={account.amount < 0 ? 'danger' : undefined}
    />
  );
}

interface CurrencyBooksCardProps {
  books: CurrencyBooks;
  onTransferRecorded: () => void;
}

export function CurrencyBooksCard({ books, onTransferRecorded }: CurrencyBooksCardProps): ReactElement {
  const currency = books.id;
  const summary = summarizeBooks(books);
  return (
    <Card>
      <Text variant="heading">{currency}</Text>
      <KeyValue label="In escrow" value={formatAmount(summary.inEscrow, currency)} isTotal />
      <KeyValue label="Owed to members" value={formatAmount(summary.owedToMembers, currency)} isTotal />
      <KeyValue label="Paid out" value={formatAmount(summary.paidOut, currency)} isTotal />
      <Divider />
      <Text variant="label">The accounts should hold</Text>
      {summary.cashAccounts.map((account) => (
        <CashRow key={account.holderId} account={account} currency={currency} />
      ))}
      {summary.cashAccounts.some(({ amount }) => amount < 0) && (
        <Text variant="caption" tone="secondary">
          An account below zero has paid out more than it took in. Record the transfer that covered it.
        </Text>
      )}
      {summary.dispatched !== 0 && (
        <KeyValue label="Sent, not yet received" value={formatAmount(summary.dispatched, currency)} />
      )}
      <Divider />
      <Text variant="label">The operator’s share</Text>
      <KeyValue label="Fees collected, less fees paid" value={formatAmount(summary.netFees, currency)} />
      <KeyValue label="Lost to chargebacks" value={formatAmount(summary.losses, currency)} />
      <KeyValue label="Own money put in" value={formatAmount(summary.capital, currency)} />
      <OperatorTransferButton currency={currency} onRecorded={onTransferRecorded} />
    </Card>
  );
}
