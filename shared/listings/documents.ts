import type { CategoryId } from '../../data/categories';
import type { PlaceLocation } from '../places/place';

interface ListingFields {
  id: string;
  title: string;
  description: string;
  category: CategoryId;
  /** Photo ids. */
  photos: string[];
  currency: string;
  reward: number;
  /** The weight of one unit: the owner's figure, or the category's estimate. */
  unitWeightGrams: number;
  isWeightEstimated: boolean;
  /** `originCountry`, or `ANYWHERE_ORIGIN_KEY` in place of null, which a Firestore `in` filter cannot match. */
  originKey: string;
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
  /** Identifies the origin and the destination's area, for the queries that match trips. */
  routeKey: string;
  /** A calendar day in the destination city. */
  deadline: string;
  /** The instant at which `deadline` ends in the destination city. */
  deadlineEndsAt: number;
  /** When the sweep next acts on this request. */
  timerAt: number | null;
  /** The agreed deal that holds this request, or that delivered it. */
  matchedDealId: string | null;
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
export type ListingKind = Listing['kind'];

/** One document per member, so that the hearts of a whole screen cost one read. The id is the member's. */
interface SavedListings {
  id: string;
  ownerId: string;
  /** Document paths such as "requests/abc", in the order in which they were saved. */
  listingPaths: string[];
}

export interface ListingCollections {
  requests: ItemRequest;
  offers: ItemOffer;
  savedListings: SavedListings;
}
