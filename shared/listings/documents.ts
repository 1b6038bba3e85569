import type { PlaceLocation } from '../places/place';

interface ListingFields {
  id: string;
  title: string;
  description: string;
  category: string;
  /** Photo ids. */
  photos: string[];
  currency: string;
  reward: number;
  /** The weight of one unit: the owner's figure, or the category's estimate. */
  unitWeightGrams: number;
  isWeightEstimated: boolean;
  destCity: string;
  destCountry: string;
  destLocation: PlaceLocation;
  keywords: string[];
  /** True while the owner is suspended. */
  isHidden: boolean;
  createdAt: number;
}

/** A buyer's request for an item from abroad. */
export interface ItemRequest extends ListingFields {
  kind: 'request';
  buyerId: string;
  productUrl: string | null;
  itemPrice: number;
  quantity: number;
  /** Null means anywhere. */
  originCountry: string | null;
  /** A calendar day in the destination city. */
  deadline: string;
  /** The instant at which `deadline` ends in the destination city. */
  deadlineEndsAt: number;
  state: 'open' | 'matched' | 'closed' | 'deleted';
}

/** An item that a traveler offers to bring. */
export interface ItemOffer extends ListingFields {
  kind: 'offer';
  travelerId: string;
  tripId: string | null;
  price: number;
  qtyAvailable: number;
  originCountry: string;
  state: 'active' | 'soldout' | 'removed';
}

export type Listing = ItemRequest | ItemOffer;

export interface ListingCollections {
  requests: ItemRequest;
  offers: ItemOffer;
}
