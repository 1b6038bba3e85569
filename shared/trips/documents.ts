import type { PlaceLocation } from '../places/place';

export type TripState = 'planned' | 'active' | 'completed' | 'cancelled';

export interface Trip {
  id: string;
  travelerId: string;
  fromCity: string;
  fromCountry: string;
  fromLocation: PlaceLocation;
  toCity: string;
  toCountry: string;
  toLocation: PlaceLocation;
  /** Every `routeKey` that a request on this route can have. See routeKeys.ts. */
  routeKeys: string[];
  /** Calendar days in the departure and arrival cities. */
  departAt: string;
  arriveAt: string;
  capacityKg: number;
  /** The weight of the deals agreed on this trip. */
  reservedGrams: number;
  note: string;
  state: TripState;
  /** True while the traveler is suspended. */
  isHidden: boolean;
  /** When the sweep next changes `state`. */
  timerAt: number | null;
  createdAt: number;
}

/** A buyer's invitation to make an offer. The id is `${requestId}_${tripId}`. */
interface TripInvitation {
  id: string;
  /** The buyer. */
  ownerId: string;
  requestId: string;
  tripId: string;
  createdAt: number;
  deleteAt: number;
}

export interface TripCollections {
  trips: Trip;
  tripInvitations: TripInvitation;
}
