import type { ReactElement } from 'react';

import { CaseHeader, type CaseTag } from '@/components/money/admin/CaseHeader';
import { SelectableValue } from '@/components/money/SelectableValue';
import { PrivatePhotoThumbnail } from '@/components/photos/PrivatePhotoThumbnail';
import { Card, KeyValue, Text } from '@/components/ui';
import { formatDateTime } from '@/shared/calendar/format';
import { formatAmount } from '@/shared/money/amount';
import type { Chargeback } from '@/shared/money/booksDocuments';
import { formatProviderCode } from '@/shared/money/labels';

const STATUS_TAGS: Record<Chargeback['status'], CaseTag> = {
  open: { label: 'Answer it on PayPal', tone: 'warning' },
  won: { label: 'Won', tone: 'success' },
  lost: { label: 'Lost', tone: 'danger' },
};

export function ChargebackCard({ chargeback }: { chargeback: Chargeback }): ReactElement {
  const { amount, currency, terms, scannedAt, releasedAt, receiptPhotoId } = chargeback;
  return (
    <Card>
      <CaseHeader amount={amount} currency={currency} tag={STATUS_TAGS[chargeback.status]} />
      <Text numberOfLines={2}>{terms.title}</Text>
      <SelectableValue label="Reason" value={formatProviderCode(chargeback.reason)} />
      <SelectableValue label="PayPal case" value={chargeback.id} />
      <SelectableValue label="PayPal capture" value={chargeback.captureId} />
      <KeyValue label="Item" value={`${terms.quantity} × ${formatAmount(terms.itemPrice, currency)}`} />
      <KeyValue label="Reward" value={formatAmount(terms.reward, currency)} />
      <KeyValue label="Deal total" value={formatAmount(terms.total, currency)} />
      <KeyValue label="Handover scan" value={scannedAt ? formatDateTime(scannedAt) : 'None'} />
      <KeyValue label="Released" value={releasedAt ? formatDateTime(releasedAt) : 'No'} />
      {receiptPhotoId ? (
        <PrivatePhotoThumbnail photoId={receiptPhotoId} label="Receipt" />
      ) : (
        <KeyValue label="Receipt" value="None" />
      )}
    </Card>
  );
}
