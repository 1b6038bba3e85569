import type { ReactElement } from 'react';

import { Timeline, type TimelineEntry } from '@/components/ui';
import { formatDateTime } from '@/shared/calendar/format';
import type { Deal, DealState } from '@/shared/deals/documents';
import { describeDealEvent } from '@/shared/deals/events';

/** The step that ends each state of a deal that goes as planned. */
const PLANNED_STEPS: { state: DealState; title: string }[] = [
  { state: 'negotiating', title: 'You both agree on the terms' },
  { state: 'agreed', title: 'The buyer pays into escrow' },
  { state: 'funded', title: 'The traveler buys the item' },
  { state: 'purchased', title: 'The traveler sets off' },
  { state: 'in_transit', title: 'You meet, and the QR releases the money' },
];

function listPastEntries(deal: Deal): TimelineEntry[] {
  const hasFailed = deal.state === 'cancelled' || deal.state === 'refunded';
  return deal.timeline.map((event, index) => ({
    key: String(index),
    title: describeDealEvent(deal, event),
    detail: formatDateTime(event.at),
    status: hasFailed && index === deal.timeline.length - 1 ? 'failed' : 'done',
  }));
}

function listPlannedEntries(deal: Deal): TimelineEntry[] {
  const currentIndex = PLANNED_STEPS.findIndex(({ state }) => state === deal.state);
  if (currentIndex === -1) return [];
  return PLANNED_STEPS.slice(currentIndex).map(({ state, title }) => ({
    key: state,
    title,
    status: state === deal.state ? 'current' : 'upcoming',
  }));
}

export function DealTimeline({ deal }: { deal: Deal }): ReactElement {
  return <Timeline entries={[...listPastEntries(deal), ...listPlannedEntries(deal)]} />;
}
