import { type ReactElement, useState } from 'react';

import { StepUnavailable } from '@/components/deals/StepUnavailable';
import { DisputeDocument } from '@/components/moderation/disputes/DisputeDocument';
import { OpenDisputeScreen } from '@/components/moderation/disputes/OpenDisputeScreen';
import { PartyDisputeScreen } from '@/components/moderation/disputes/PartyDisputeScreen';
import { useDealFlow } from '@/hooks/deals/useDealFlow';
import type { Deal } from '@/shared/deals/documents';

/** Shows the deal's dispute, or the form that opens one. */
export function DealDispute({ deal }: { deal: Deal }): ReactElement {
  const openRefusal = useDealFlow(deal).findRefusal('openDispute');
  // A dispute that is withdrawn while it is on screen shows its outcome, not the form for the next one.
  const [wasDisputed, setWasDisputed] = useState(false);
  if (deal.state === 'disputed' && !wasDisputed) setWasDisputed(true);

  if (deal.disputeId && (wasDisputed || !deal.isActive)) {
    return (
      <DisputeDocument disputeId={deal.disputeId}>
        {(dispute) => <PartyDisputeScreen deal={deal} dispute={dispute} />}
      </DisputeDocument>
    );
  }
  if (openRefusal) return <StepUnavailable screenTitle="Dispute" dealId={deal.id} refusal={openRefusal} />;
  return <OpenDisputeScreen deal={deal} />;
}
