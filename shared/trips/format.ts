import { formatDay, formatShortDay } from '../calendar/format';
import type { Trip } from './documents';
import { isTripOpen } from './states';
import { getRemainingGrams } from './weight';

export function formatTripRoute({ fromCity, toCity }: Pick<Trip, 'fromCity' | 'toCity'>): string {
  return `${fromCity} to ${toCity}`;
}

/** Formats the trip's days as "1 Mar 2027" or "1 Mar – 2 Mar 2027". */
export function formatTripDays({ departAt, arriveAt }: Pick<Trip, 'departAt' | 'arriveAt'>): string {
  return departAt === arriveAt ? formatDay(arriveAt) : `${formatShortDay(departAt)} – ${formatDay(arriveAt)}`;
}

export function explainNoMatches(trip: Trip): string {
  if (!isTripOpen(trip)) return 'This trip is over or was cancelled, so it takes no new requests.';
  if (getRemainingGrams(trip) === 0) return 'The bag is full, so no other request fits.';
  return `No open request for ${trip.toCity} fits this trip yet. New ones appear here as soon as they are posted.`;
}

export function formatGoods({ title, quantity }: { title: string; quantity: number }): string {
  return quantity > 1 ? `${quantity} × ${title}` : title;
}
