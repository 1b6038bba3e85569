import type { ReactElement } from 'react';

import { TripSheetPrefetch } from '@/components/trips/TripSheetPrefetch';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import { useLiveList } from '@/hooks/data/useLiveList';
import { useSavedList } from '@/hooks/data/useSavedList';
import { buildMessagesQuery } from '@/shared/chat/queries';
import { getChatSummaryId } from '@/shared/chat/thread';
import type { Deal } from '@/shared/deals/documents';
import { getOtherPartyId } from '@/shared/deals/roles';

function ProposalPrefetch({ proposalId }: { proposalId: string }): null {
  useLiveDocument('termProposals', proposalId);
  return null;
}

/** Keeps what the screens of one deal read in the offline cache. Messages are read only when there are new ones. */
export function DealPrefetch({ deal }: { deal: Deal }): ReactElement {
  const memberId = useMemberId();
  useLiveDocument('users', getOtherPartyId(deal, memberId));
  useLiveDocument('payments', deal.paymentId);

  const threadPath = `deals/${deal.id}`;
  const messagesQuery = buildMessagesQuery(threadPath);
  const { data: summary } = useLiveDocument('chatSummaries', getChatSummaryId(memberId, threadPath));
  const savedMessages = useSavedList(messagesQuery);
  const isStale = summary && savedMessages && summary.lastMessageAt > (savedMessages[0]?.createdAt ?? 0);
  const { items: messages } = useLiveList(isStale ? messagesQuery : null);

  return (
    <>
      {messages.map(
        (message) =>
          message.kind === 'proposal' && (
            <ProposalPrefetch key={message.id} proposalId={message.proposalId} />
          ),
      )}
      {deal.travelerId === memberId && deal.tripId !== null && <TripSheetPrefetch tripId={deal.tripId} />}
    </>
  );
}
