import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { TransferCard } from '@/components/money/admin/TransferCard';
import { ViewChips } from '@/components/money/admin/ViewChips';
import { EmptyState, PagedList, SearchField } from '@/components/ui';
import { useLiveList } from '@/hooks/data/useLiveList';
import {
  buildAllTransfersQuery,
  buildReportedTransfersQuery,
  buildTransferByReferenceQuery,
} from '@/shared/money/queries';
import { findPaymentReference } from '@/shared/money/transferRef';
import type { QuerySpec } from '@/shared/store/query';

type QueueView = 'reported' | 'all';

const VIEWS: { value: QueueView; label: string }[] = [
  { value: 'reported', label: 'To check' },
  { value: 'all', label: 'All transfers' },
];

const NO_MATCH = {
  title: 'No payment has this reference',
  message: 'Enter all of it, like VAL-7K3M-9QX2-PD4T.',
};
const EMPTY_QUEUE = {
  title: 'No transfers to check',
  message: 'For money that nobody reported, search for the reference on the statement.',
};

function selectQuery(view: QueueView, searchText: string): QuerySpec<'payments'> | null {
  if (searchText === '')
    return view === 'reported' ? buildReportedTransfersQuery() : buildAllTransfersQuery();
  const reference = findPaymentReference(searchText);
  return reference ? buildTransferByReferenceQuery(reference) : null;
}

export function MoneyInQueue(): ReactElement {
  const [view, setView] = useState<QueueView>('reported');
  const [searchText, setSearchText] = useState('');
  const transfers = useLiveList(selectQuery(view, searchText));
  const header = (
    <View className="gap-1 px-4 pb-1 pt-2">
      <SearchField label="Find by reference" value={searchText} onChangeText={setSearchText} />
      {searchText === '' && <ViewChips views={VIEWS} value={view} onChange={setView} />}
    </View>
  );
  return (
    <PagedList
      list={transfers}
      header={header}
      getKey={({ id }) => id}
      renderItem={(payment) => <TransferCard key={payment.id} payment={payment} />}
      empty={<EmptyState icon="download-outline" {...(searchText === '' ? EMPTY_QUEUE : NO_MATCH)} />}
    />
  );
}
