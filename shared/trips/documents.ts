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

export interface TripCollections {
  trips: Trip;
}
