import type { ReactElement } from 'react';

import { Card, Text } from '@/components/ui';
import { formatDateTime } from '@/shared/calendar/format';
import { describeCaseEvent } from '@/shared/moderation/caseFile';
import type { Dispute } from '@/shared/moderation/documents';

/** How a dispute ended, with the moderator's reason. It renders nothing while the dispute is open. */
export function DisputeOutcome({ dispute }: { dispute: Dispute }): ReactElement | null {
  const lastEvent = dispute.caseFile.timeline.at(-1);
  if (dispute.status === 'open' || !lastEvent) return null;
  return (
    <Card tone="info" isFilled>
      <Text variant="heading">{describeCaseEvent(lastEvent)}</Text>
      {dispute.decisionReason ? <Text selectable>{dispute.decisionReason}</Text> : null}
      <Text variant="small" tone="secondary">
        This dispute ended on {formatDateTime(lastEvent.at)}.
      </Text>
    </Card>
  );
}
