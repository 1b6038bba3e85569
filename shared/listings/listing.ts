import type { ItemOffer, ItemRequest, ListingKind } from './documents';

export const LISTING_KINDS = ['request', 'offer'] as const;
export const LISTING_COLLECTIONS = { request: 'requests', offer: 'offers' } as const;
/** The state in which a listing accepts new deals. */
export const AVAILABLE_STATES = { request: 'open', offer: 'active' } as const;
export const PRICE_FIELDS = { request: 'itemPrice', offer: 'price' } as const;
export const ANYWHERE_ORIGIN_KEY = 'anywhere';

export type ListingCollection = (typeof LISTING_COLLECTIONS)[ListingKind];

type DetailField =
  | 'description'
  | 'productUrl'
  | 'keywords'
  | 'originKey'
  | 'destLocation'
  | 'unitWeightGrams'
  | 'isWeightEstimated';

/** The part of a listing that cards, filters and sorting need. Every `Listing` is one. */
export type ListingSummary = Omit<ItemRequest, DetailField> | Omit<ItemOffer, DetailField>;

export interface ListingReference {
  kind: ListingKind;
  id: string;
}

/** Returns the document path, such as "requests/abc". With a leading slash it is the listing's route. */
export function getListingPath({ kind, id }: ListingReference): string {
  return `${LISTING_COLLECTIONS[kind]}/${id}`;
}

export function getListingOwnerId(listing: ListingSummary): string {
  return listing.kind === 'request' ? listing.buyerId : listing.travelerId;
}

export function getUnitPrice(listing: ListingSummary): number {
  return listing.kind === 'request' ? listing.itemPrice : listing.price;
}

export function isListingRemoved({ state }: ListingSummary): boolean {
  return state === 'deleted' || state === 'removed';
}

/** True when the listing accepts new deals. A passed deadline counts before the sweep has closed the request. */
export function isListingAvailable(listing: ListingSummary, now: number): boolean {
  if (listing.isHidden || listing.state !== AVAILABLE_STATES[listing.kind]) return false;
  return listing.kind === 'offer' || now < listing.deadlineEndsAt;
}
