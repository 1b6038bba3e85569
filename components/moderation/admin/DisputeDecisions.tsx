import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DecisionButton } from '@/components/moderation/DecisionButton';
import { Notice } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveList } from '@/hooks/data/useLiveList';
import { useMemberCard } from '@/hooks/people/useMemberCard';
import { listRolesWithoutStatement } from '@/shared/moderation/disputes';
import type { Dispute } from '@/shared/moderation/documents';
import { buildOpenChargebackQuery } from '@/shared/moderation/queries';
import { formatAmount } from '@/shared/money/amount';
import { REFUSALS } from '@/shared/refusals';

const REASON_HINT = 'The buyer and the traveler will both read this.';

/** The two decisions on an open dispute, or the reason why this moderator cannot make one. */
export function DisputeDecisions({ dispute }: { dispute: Dispute }): ReactElement {
  const { id: disputeId, caseFile } = dispute;
  const moderatorId = useMemberId();
  const buyer = useMemberCard(dispute.buyerId);
  const traveler = useMemberCard(dispute.travelerId);
  const chargebacks = useLiveList(caseFile.paymentId ? buildOpenChargebackQuery(caseFile.paymentId) : null);

  if (dispute.memberIds.includes(moderatorId))
    return <Notice tone="warning" message={REFUSALS.conflictOfInterest} />;
  if (chargebacks.items.length > 0)
    return <Notice tone="warning" message={REFUSALS.dealLockedByChargeback} />;

  const total = formatAmount(caseFile.total, caseFile.currency);
  const warning = [
    'This cannot be undone.',
    ...listRolesWithoutStatement(dispute).map((role) => `The ${role} has not given their side yet.`),
  ].join(' ');
  return (
    <View className="flex-row flex-wrap gap-2">
      <DecisionButton
        label="Refund buyer"
        variant="secondary"
        className="grow"
        commandName="decideDispute"
        buildInput={(reason) => ({ disputeId, decision: 'refund' as const, reason })}
        title="Refund the buyer?"
        message={`${buyer.name} gets ${total} back, and the traveler is paid nothing. ${warning}`}
        reasonHint={REASON_HINT}
        successMessage="Buyer refunded"
      />
      <DecisionButton
        label="Pay traveler"
        variant="secondary"
        className="grow"
        commandName="decideDispute"
        buildInput={(reason) => ({ disputeId, decision: 'release' as const, reason })}
        title="Release the money to the traveler?"
        message={`${traveler.name} gets ${total}, and the deal counts as delivered. ${warning}`}
        reasonHint={REASON_HINT}
        successMessage="Money released"
      />
    </View>
  );
}
