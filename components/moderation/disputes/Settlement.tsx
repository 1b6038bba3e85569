import type { ReactElement } from 'react';

import { CommandButton } from '@/components/commands/CommandButton';
import { SettlementButton } from '@/components/moderation/disputes/SettlementButton';
import { Card, Section, Text } from '@/components/ui';
import { useCommand } from '@/hooks/commands/useCommand';
import { useDealFlow } from '@/hooks/deals/useDealFlow';
import type { Deal } from '@/shared/deals/documents';
import { getOtherRole } from '@/shared/deals/roles';
import { formatAmount } from '@/shared/money/amount';

const WITHDRAWAL_EFFECT = 'the deal goes on from where it stopped, with the money still in escrow.';

interface SettlementProps {
  deal: Deal;
  disputeId: string;
}

/** A proposal to withdraw the dispute, which the other party accepts or declines and its proposer may take back. */
export function WithdrawalProposalCard({ deal, disputeId }: SettlementProps): ReactElement {
  const { role, isAllowed } = useDealFlow(deal);
  const dismiss = useCommand('dismissDisputeWithdrawal');
  return (
    <Card tone="warning">
      <Text variant="bodyStrong">
        {deal.disputeWithdrawalBy === role ? 'You' : `The ${getOtherRole(role)}`} proposed to withdraw the
        dispute
      </Text>
      <Text variant="small" tone="secondary">
        If you both agree, {WITHDRAWAL_EFFECT}
      </Text>
      {isAllowed('withdrawDispute') && (
        <SettlementButton
          commandName="acceptDisputeWithdrawal"
          disputeId={disputeId}
          label="Withdraw dispute"
          variant="secondary"
          title="Withdraw this dispute?"
          message={`No moderator decides it, and ${WITHDRAWAL_EFFECT}`}
        />
      )}
      <CommandButton
        label="Keep the dispute open"
        variant="quiet"
        isCompact
        command={dismiss}
        onPress={() => void dismiss.run({ disputeId })}
      />
    </Card>
  );
}

/** The ways to end a dispute without a moderator. */
export function SettlementSection({ deal, disputeId }: SettlementProps): ReactElement | null {
  const { role, isAllowed } = useDealFlow(deal);
  const canProposeWithdrawal = isAllowed('proposeDisputeWithdrawal');
  const canConcede = isAllowed('concede');
  if (!canProposeWithdrawal && !canConcede) return null;
  return (
    <Section title="Sorted it out?" description="Your chat stays open, and you can settle this yourselves.">
      {canProposeWithdrawal && (
        <SettlementButton
          commandName="proposeDisputeWithdrawal"
          disputeId={disputeId}
          label="Propose to withdraw"
          variant="secondary"
          title="Propose to withdraw the dispute?"
          message={`If the ${getOtherRole(role)} agrees, ${WITHDRAWAL_EFFECT}`}
        />
      )}
      {canConcede && (
        <SettlementButton
          commandName="concedeDispute"
          disputeId={disputeId}
          label="Refund the buyer"
          variant="quietDanger"
          title="Refund the buyer?"
          message={`The buyer gets ${formatAmount(deal.total, deal.currency)} back and you are paid nothing, even if you bought the item. This cannot be undone.`}
        />
      )}
    </Section>
  );
}
