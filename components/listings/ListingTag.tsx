import type { ReactElement } from 'react';

import { type StatusTone, Tag } from '@/components/ui';
import type { ListingSummary } from '@/shared/listings/listing';

const STATE_TAGS: Record<ListingSummary['state'], { label: string; tone: StatusTone }> = {
  open: { label: 'Request', tone: 'info' },
  matched: { label: 'Traveler found', tone: 'warning' },
  closed: { label: 'Closed', tone: 'neutral' },
  deleted: { label: 'Removed', tone: 'neutral' },
  active: { label: 'For sale', tone: 'success' },
  soldout: { label: 'Sold out', tone: 'neutral' },
  removed: { label: 'Removed', tone: 'neutral' },
};

/** Names the kind of an available listing, and the state of any other. */
export function ListingTag({ state }: Pick<ListingSummary, 'state'>): ReactElement {
  return <Tag {...STATE_TAGS[state]} />;
}
