import type { ReactElement } from 'react';

import { Text } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useMemberCard } from '@/hooks/people/useMemberCard';
import type { Deal } from '@/shared/deals/documents';
import { getOtherPartyId } from '@/shared/deals/roles';
import { getLatestTotal } from '@/shared/deals/terms';
import { formatAmount } from '@/shared/money/amount';

/** The total and the other party, below a deal's title. */
export function DealSubtitle({ deal }: { deal: Deal }): ReactElement {
  const memberId = useMemberId();
  const { name } = useMemberCard(getOtherPartyId(deal, memberId));
  const total = formatAmount(getLatestTotal(deal), deal.currency);
  return (
    <Text variant="small" tone="secondary" numberOfLines={2}>
      {total} · {memberId === deal.buyerId ? 'From' : 'For'} {name}
    </Text>
  );
}
