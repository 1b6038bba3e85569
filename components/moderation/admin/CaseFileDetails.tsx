import type { ReactElement } from 'react';

import { DealSum } from '@/components/deals/terms/DealSum';
import { ProductLinkRow } from '@/components/listings/ProductLinkRow';
import { PrivatePhotoThumbnail } from '@/components/photos/PrivatePhotoThumbnail';
import { Card, KeyValue, ListRow, RowGroup, Section, Text, Timeline } from '@/components/ui';
import { formatDateTime, formatLocalTime } from '@/shared/calendar/format';
import { describeCaseEvent } from '@/shared/moderation/caseFile';
import type { CaseFile } from '@/shared/moderation/documents';
import { METHOD_LABELS } from '@/shared/money/methods';

/** The terms, the receipt and the timeline of a disputed deal. */
export function CaseFileDetails({ caseFile }: { caseFile: CaseFile }): ReactElement {
  const { description, productUrl, paymentMethod, handoverLocalTime, meeting, destCity, proofUrl } = caseFile;
  return (
    <>
      <Section title="Terms">
        {description ? <Text selectable>{description}</Text> : null}
        {productUrl ? <ProductLinkRow productUrl={productUrl} /> : null}
        <Card>
          <DealSum prices={caseFile} quantity={caseFile.quantity} currency={caseFile.currency} />
          {paymentMethod && <KeyValue label="Paid by" value={METHOD_LABELS[paymentMethod]} />}
        </Card>
        <RowGroup>
          <ListRow
            icon="time-outline"
            title={formatLocalTime(handoverLocalTime, destCity)}
            subtitle="Agreed handover"
          />
          {meeting && (
            <ListRow
              icon="calendar-outline"
              title={formatLocalTime(meeting.localTime, destCity)}
              subtitle="New meeting time"
            />
          )}
        </RowGroup>
      </Section>
      <Section title="Receipt">
        {proofUrl ? (
          <PrivatePhotoThumbnail photoId={proofUrl} label="Receipt" />
        ) : (
          <Text tone="secondary">The traveler added no receipt.</Text>
        )}
      </Section>
      <Section title="Timeline">
        <Timeline
          entries={caseFile.timeline.map((event, index) => ({
            key: String(index),
            title: describeCaseEvent(event),
            detail: formatDateTime(event.at),
            status: 'done',
          }))}
        />
      </Section>
    </>
  );
}
