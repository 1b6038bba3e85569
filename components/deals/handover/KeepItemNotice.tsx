import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';
import { useMemberCard } from '@/hooks/people/useMemberCard';
import type { Deal } from '@/shared/deals/documents';
import { formatGoods } from '@/shared/trips/format';

/** Names the goods and the buyer, since a traveler may meet several buyers at once. */
export function KeepItemNotice({ deal }: { deal: Deal }): ReactElement {
  const { name } = useMemberCard(deal.buyerId);
  return (
    <Notice
      title={formatGoods(deal)}
      message={`For ${name}. Let them check it, but keep it until this screen says “Released”.`}
    />
  );
}
