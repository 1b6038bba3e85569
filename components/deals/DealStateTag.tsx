import type { ReactElement } from 'react';

import { type StatusTone, Tag } from '@/components/ui';
import type { DealState } from '@/shared/deals/documents';
import { DEAL_STATE_LABELS } from '@/shared/deals/states';

const STATE_TONES: Record<DealState, StatusTone> = {
  negotiating: 'neutral',
  agreed: 'info',
  funded: 'info',
  purchased: 'info',
  in_transit: 'info',
  delivered: 'success',
  cancelled: 'neutral',
  disputed: 'danger',
  refunded: 'neutral',
};

export function DealStateTag({ state }: { state: DealState }): ReactElement {
  return <Tag label={DEAL_STATE_LABELS[state]} tone={STATE_TONES[state]} />;
}
