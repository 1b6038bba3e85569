import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';
import type { Deal, DealRole } from '@/shared/deals/documents';
import { formatAmount } from '@/shared/money/amount';

export function ReleasedNotice({ deal, role }: { deal: Deal; role: DealRole }): ReactElement {
  const total = formatAmount(deal.total, deal.currency);
  const message =
    role === 'traveler'
      ? `${total} is in your wallet, and the item is the buyer’s.`
      : `${total} has gone to the traveler. Enjoy your item.`;
  return <Notice tone="success" title="Released" message={message} />;
}
