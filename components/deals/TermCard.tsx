import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DealSum } from '@/components/deals/terms/DealSum';
import { HandoverTerms } from '@/components/deals/terms/HandoverTerms';
import { ProposalButtons } from '@/components/deals/terms/ProposalButtons';
import { TripCapacityNotice } from '@/components/deals/terms/TripCapacityNotice';
import { CurrencyNotice } from '@/components/money/CurrencyNotice';
import { Card, RetryNotice, Skeleton, SkeletonGroup, type StatusTone, Tag, Text } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import { useDealFlow } from '@/hooks/deals/useDealFlow';
import type { Deal, TermProposal } from '@/shared/deals/documents';
import { getOtherRole } from '@/shared/deals/roles';
import { computeTotal } from '@/shared/deals/terms';

const STATUS_TAGS: Record<TermProposal['status'], { label: string; tone: StatusTone }> = {
  pending: { label: 'Awaiting answer', tone: 'info' },
  accepted: { label: 'Accepted', tone: 'success' },
  rejected: { label: 'Declined', tone: 'danger' },
  superseded: { label: 'No longer open', tone: 'neutral' },
};

interface TermCardProps {
  deal: Deal;
  proposalId: string;
  /** False on a screen that shows `ProposalButtons` in its footer. */
  hasButtons?: boolean;
}

/** One proposal, with each term that differs from the previous proposal marked. */
export function TermCard({ deal, proposalId, hasButtons = true }: TermCardProps): ReactElement {
  const memberId = useMemberId();
  const { role, isAllowed } = useDealFlow(deal);
  const { data: proposal, error, retry } = useLiveDocument('termProposals', proposalId);
  const { data: previousProposal } = useLiveDocument('termProposals', proposal?.previousProposalId);

  if (!proposal && error) return <RetryNotice message={error} onRetry={retry} />;
  if (!proposal)
    return (
      <SkeletonGroup>
        <Skeleton className="h-64 rounded-md" />
      </SkeletonGroup>
    );

  const { quantity, currency, destCity } = deal;
  const previous = previousProposal ?? proposal;
  // The proposal has its own listener, which can lag behind the deal's.
  const isAccepted =
    deal.lastProposalId === proposalId && deal.timeline.some(({ action }) => action === 'accept');
  const statusTag = STATUS_TAGS[isAccepted ? 'accepted' : proposal.status];
  const isPending = deal.pendingProposal?.id === proposalId;
  return (
    <Card tone={statusTag.tone}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="bodyStrong">
          {proposal.proposerId === memberId ? 'Your terms' : `The ${getOtherRole(role)}’s terms`}
        </Text>
        <Tag {...statusTag} />
      </View>
      <HandoverTerms terms={proposal} previousTerms={previous} city={destCity} />
      <DealSum prices={proposal} previousPrices={previous} quantity={quantity} currency={currency} />
      {(isPending || isAccepted) && (
        <Text variant="caption" tone="secondary">
          This total is final. The traveler pays any tax and duty, and nothing is owed at the handover.
        </Text>
      )}
      {isPending && (
        <CurrencyNotice
          currency={currency}
          amount={computeTotal(proposal, quantity)}
          isWarningOnly={role === 'buyer'}
        />
      )}
      {isPending && role === 'traveler' && (
        <TripCapacityNotice tripId={deal.tripId} weightGrams={deal.weightGrams} />
      )}
      {isPending && hasButtons && isAllowed('reject') && (
        <ProposalButtons key={proposalId} deal={deal} proposalId={proposalId} />
      )}
    </Card>
  );
}
