import type { ReactElement } from 'react';

import { DealDocument } from '@/components/deals/DealDocument';
import { RatingScreen } from '@/components/deals/RatingScreen';

export default function RatingRoute(): ReactElement {
  return <DealDocument screenTitle="Rating">{(deal) => <RatingScreen deal={deal} />}</DealDocument>;
}
