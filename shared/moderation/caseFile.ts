import type { Deal, DealEvent } from '../deals/documents';
import { describeDealEvent } from '../deals/events';
import type { CaseFile } from './documents';

/** Copies fields by name, so that a field added to deals never reaches moderators by default. */
export function buildCaseFile(deal: Deal): CaseFile {
  return {
    title: deal.title,
    description: deal.description,
    productUrl: deal.productUrl,
    category: deal.category,
    photoId: deal.photoId,
    itemPrice: deal.itemPrice,
    quantity: deal.quantity,
    reward: deal.reward,
    total: deal.total,
    currency: deal.currency,
    destCity: deal.destCity,
    handoverLocalTime: deal.handoverLocalTime,
    meeting: deal.meeting,
    paymentId: deal.paymentId,
    paymentMethod: deal.paymentMethod,
    proofUrl: deal.proofUrl,
    timeline: deal.timeline,
  };
}

/** A case file ends with its dispute, so none of its events is a cancellation. */
export function describeCaseEvent(event: DealEvent): string {
  return describeDealEvent({ cancelReason: null }, event);
}
