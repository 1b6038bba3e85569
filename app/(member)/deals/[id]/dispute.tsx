import type { ReactElement } from 'react';

import { DealDocument } from '@/components/deals/DealDocument';
import { DealDispute } from '@/components/moderation/disputes/DealDispute';

export default function DealDisputeRoute(): ReactElement {
  return <DealDocument screenTitle="Dispute">{(deal) => <DealDispute deal={deal} />}</DealDocument>;
}
