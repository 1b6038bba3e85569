import type { ReactElement } from 'react';

import { DealDocument } from '@/components/deals/DealDocument';
import { DealScreen } from '@/components/deals/detail/DealScreen';

export default function DealRoute(): ReactElement {
  return <DealDocument screenTitle="Deal">{(deal) => <DealScreen deal={deal} />}</DealDocument>;
}
