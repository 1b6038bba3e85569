import type { ReactElement } from 'react';

import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import { useLiveList } from '@/hooks/data/useLiveList';
import { useSavedList } from '@/hooks/data/useSavedList';
import { buildMessagesQuery } from '@/shared/chat/queries';
import { getChatSummaryId, getThreadPath } from '@/shared/chat/thread';
import type { Deal } from '@/shared/deals/documents';

function TermCardPrefetch({ proposalId }: { proposalId: string }): null {
  const { data: proposal } = useLiveDocument('termProposals', proposalId);
  useLiveDocument('termProposals', proposal?.previousProposalId);
  return null;
}

/** Caches a deal's latest messages and term cards. Messages are read from the server only when there are new ones. */
export function DealChatPrefetch({ deal }: { deal: Deal }): ReactElement[] {
  const memberId = useMemberId();
  const threadPath = getThreadPath(memberId, { dealId: deal.id });
  const messagesQuery = buildMessagesQuery(threadPath);
  const { data: summary } = useLiveDocument('chatSummaries', getChatSummaryId(memberId, threadPath));
  const savedMessages = useSavedList(messagesQuery);
  const isStale = summary && savedMessages && summary.lastMessageAt > (savedMessages[0]?.createdAt ?? 0);
  const { items: liveMessages } = useLiveList(isStale ? messagesQuery : null);
  const messages = isStale ? liveMessages : (savedMessages ?? []);

  const proposalIds = new Set(
    messages.flatMap((message) => (message.kind === 'proposal' ? message.proposalId : [])),
  );
  // The Deal screen shows the last proposal even when its message is on an older page.
  if (deal.lastProposalId) proposalIds.add(deal.lastProposalId);
  return [...proposalIds].map((proposalId) => <TermCardPrefetch key={proposalId} proposalId={proposalId} />);
}
