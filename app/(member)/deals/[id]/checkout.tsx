import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { DealDocument } from '@/components/deals/DealDocument';
import { Checkout } from '@/components/money/checkout/Checkout';
import { useMemberId } from '@/contexts/MemberIdContext';

export default function CheckoutRoute(): ReactElement {
  const memberId = useMemberId();
  return (
    <DealDocument screenTitle="Checkout">
      {(deal) =>
        deal.buyerId === memberId ? <Checkout deal={deal} /> : <Redirect href={`/deals/${deal.id}`} />
      }
    </DealDocument>
  );
}
