import type { ReactElement } from 'react';

import { BackToDealButton } from '@/components/deals/BackToDealButton';
import { AddStatementButton } from '@/components/moderation/disputes/AddStatementButton';
import { DisputedItem } from '@/components/moderation/disputes/DisputedItem';
import { DisputeOutcome } from '@/components/moderation/disputes/DisputeOutcome';
import { DisputeStatements } from '@/components/moderation/disputes/DisputeStatements';
import { DisputeSteps } from '@/components/moderation/disputes/DisputeSteps';
import { SettlementSection, WithdrawalProposalCard } from '@/components/moderation/disputes/Settlement';
import { DealMoneyStatus } from '@/components/money/DealMoneyStatus';
import { Notice, Screen } from '@/components/ui';
import { useDealFlow } from '@/hooks/deals/useDealFlow';
import type { Deal } from '@/shared/deals/documents';
import type { Dispute, StatementContent } from '@/shared/moderation/documents';
import { REFUSALS } from '@/shared/refusals';

interface PartyDisputeScreenProps {
  deal: Deal;
  dispute: Dispute;
  statementDraft?: StatementContent;
}

/** A dispute as its buyer or its traveler sees it. */
export function PartyDisputeScreen({ deal, dispute, statementDraft }: PartyDisputeScreenProps): ReactElement {
  const { role } = useDealFlow(deal);

  if (dispute.status === 'resolved') {
    return (
      // The key resets the scroll offset, so that the outcome is in view when it arrives.
      <Screen key="resolved" title="Dispute" footer={<BackToDealButton dealId={deal.id} />}>
        <DisputedItem item={deal} />
        <DisputeOutcome dispute={dispute} />
        <DealMoneyStatus deal={deal} />
        <DisputeStatements dispute={dispute} />
      </Screen>
    );
  }

  return (
    <Screen
      title="Dispute"
      footer={<AddStatementButton dispute={dispute} role={role} draft={statementDraft} />}
    >
      <DisputedItem item={deal} />
      {deal.hasOpenChargeback && <Notice tone="warning" message={REFUSALS.dealLockedByChargeback} />}
      {deal.disputeWithdrawalBy && <WithdrawalProposalCard deal={deal} disputeId={dispute.id} />}
      <DisputeStatements dispute={dispute} />
      <DisputeSteps dispute={dispute} />
      <SettlementSection deal={deal} disputeId={dispute.id} />
    </Screen>
  );
}
