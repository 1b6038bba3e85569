import { type ReactElement, useState } from 'react';

import { StepUnavailable } from '@/components/deals/StepUnavailable';
import { DisputeDocument } from '@/components/moderation/disputes/DisputeDocument';
import { OpenDisputeScreen } from '@/components/moderation/disputes/OpenDisputeScreen';
import { PartyDisputeScreen } from '@/components/moderation/disputes/PartyDisputeScreen';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useDealFlow } from '@/hooks/deals/useDealFlow';
import { useOpenDisputeForm } from '@/hooks/moderation/useOpenDisputeForm';
import type { Deal } from '@/shared/deals/documents';
import type { Dispute, StatementContent } from '@/shared/moderation/documents';

/** Shows the deal's dispute, or the form that opens one. */
export function DealDispute({ deal }: { deal: Deal }): ReactElement {
  const memberId = useMemberId();
  const form = useOpenDisputeForm(deal.id);
  const openRefusal = useDealFlow(deal).findRefusal('openDispute');
  // A dispute that is withdrawn while it is on screen shows its outcome, not the form for the next one.
  const [wasDisputed, setWasDisputed] = useState(false);
  if (deal.state === 'disputed' && !wasDisputed) setWasDisputed(true);

  /** When the other party opens a dispute first, what this member had typed becomes their statement. */
  function getStatementDraft({ openedBy }: Dispute): StatementContent | undefined {
    const { reason, evidence } = form.getValues();
    return openedBy === memberId ? undefined : { text: reason, photoIds: evidence };
  }

  if (deal.disputeId && (wasDisputed || !deal.isActive)) {
    return (
      <DisputeDocument disputeId={deal.disputeId}>
        {(dispute) => (
          <PartyDisputeScreen
            key={dispute.id}
            deal={deal}
            dispute={dispute}
            statementDraft={getStatementDraft(dispute)}
          />
        )}
      </DisputeDocument>
    );
  }
  if (openRefusal) return <StepUnavailable screenTitle="Dispute" dealId={deal.id} refusal={openRefusal} />;
  return <OpenDisputeScreen deal={deal} form={form} />;
}
