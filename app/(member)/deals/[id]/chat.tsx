import type { ReactElement } from 'react';

import { ThreadScreen } from '@/components/chat/ThreadScreen';
import { DealDocument } from '@/components/deals/DealDocument';
import { useMemberId } from '@/contexts/MemberIdContext';
import { getOtherPartyId } from '@/shared/deals/roles';

export default function DealChatRoute(): ReactElement {
  const memberId = useMemberId();
  return (
    <DealDocument screenTitle="Chat">
      {(deal) => <ThreadScreen key={deal.id} otherMemberId={getOtherPartyId(deal, memberId)} deal={deal} />}
    </DealDocument>
  );
}
