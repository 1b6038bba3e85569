import { formatDateTime } from '../calendar/format';
import type { Deal, DealState } from './documents';

/** "{date}" stands for the timer's date. */
const TIMER_TEXTS: Partial<Record<DealState, string>> = {
  negotiating: 'If nothing happens by {date}, this deal is cancelled.',
  agreed: 'If it is not paid by {date}, this deal is cancelled.',
  funded: 'If the item is not bought by {date}, this deal is cancelled and the buyer is refunded.',
  purchased: 'If there is no handover by {date}, a dispute opens and a moderator decides.',
  in_transit: 'If there is no handover by {date}, a dispute opens and a moderator decides.',
};

/** Tells both parties what the deal's timer will do and when, in the device's time zone. */
export function describeTimer(deal: Deal): string | null {
  const text = TIMER_TEXTS[deal.state];
  if (!text) return null;
  if (deal.timerAt === null) return 'The deadline is paused while the payment is being checked.';
  return text.replace('{date}', formatDateTime(deal.timerAt));
}
