import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { RefusalNotice } from '@/components/commands/RefusalNotice';
import { ChargebackCard } from '@/components/money/admin/ChargebackCard';
import { CurrencyBooksCard } from '@/components/money/admin/CurrencyBooksCard';
import { DifferenceCard } from '@/components/money/admin/DifferenceCard';
import { LedgerExportButton } from '@/components/money/admin/LedgerExportButton';
import { ViewChips } from '@/components/money/admin/ViewChips';
import { EmptyState, PagedList } from '@/components/ui';
import { useCommand } from '@/hooks/commands/useCommand';
import { useLiveList } from '@/hooks/data/useLiveList';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { Chargeback, CurrencyBooks, Reconciliation } from '@/shared/money/booksDocuments';
import { buildBooksQuery, buildChargebacksQuery, buildDifferencesQuery } from '@/shared/money/queries';

type BooksView = 'totals' | 'differences' | 'openChargebacks' | 'closedChargebacks';
type BooksItem = CurrencyBooks | Reconciliation | Chargeback;

const EMPTY_STATES: Record<BooksView, { title: string; message: string }> = {
  totals: { title: 'No money has moved yet', message: 'Each currency appears here with its first payment.' },
  differences: {
    title: 'No differences',
    message: 'Each payment and payout is compared with the ledger and PayPal shortly after it changes.',
  },
  openChargebacks: {
    title: 'No open chargebacks',
    message: 'When a buyer disputes a payment at PayPal, the evidence appears here.',
  },
  closedChargebacks: { title: 'No past chargebacks', message: 'Those that PayPal has decided appear here.' },
};

export function Books(): ReactElement {
  const [view, setView] = useState<BooksView>('totals');
  const isOffline = useIsOffline();
  const { run: refreshBooks, refusal } = useCommand('refreshBooks');
  const lists = {
    totals: useLiveList(buildBooksQuery()),
    differences: useLiveList(buildDifferencesQuery()),
    openChargebacks: useLiveList(buildChargebacksQuery(['open'])),
    closedChargebacks: useLiveList(
      view === 'closedChargebacks' ? buildChargebacksQuery(['won', 'lost']) : null,
    ),
  };

  useEffect(() => {
    if (!isOffline) void refreshBooks({});
  }, [isOffline, refreshBooks]);

  function renderItem(item: BooksItem): ReactElement {
    if ('totals' in item)
      return (
        <CurrencyBooksCard key={item.id} books={item} onTransferRecorded={() => void refreshBooks({})} />
      );
    if ('differences' in item) return <DifferenceCard reconciliation={item} />;
    return <ChargebackCard key={item.id} chargeback={item} />;
  }

  const header = (
    <View className="gap-2 px-4 py-2">
      <ViewChips
        views={[
          { value: 'totals', label: 'Totals' },
          { value: 'differences', label: 'Differences', count: lists.differences.items.length },
          { value: 'openChargebacks', label: 'Chargebacks', count: lists.openChargebacks.items.length },
          { value: 'closedChargebacks', label: 'Past chargebacks' },
        ]}
        value={view}
        onChange={setView}
      />
      <RefusalNotice refusal={refusal} onRetry={() => void refreshBooks({})} />
      {view === 'totals' && <LedgerExportButton />}
    </View>
  );
  return (
    <PagedList<BooksItem>
      list={lists[view]}
      header={header}
      getKey={({ id }) => id}
      renderItem={renderItem}
      empty={<EmptyState icon="book-outline" {...EMPTY_STATES[view]} />}
    />
  );
}
