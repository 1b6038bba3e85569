import { formatDay, formatShortDay } from '../calendar/format';
import type { Trip } from './documents';

export function formatTripRoute({ fromCity, toCity }: Pick<Trip, 'fromCity' | 'toCity'>): string {
  return `${fromCity} to ${toCity}`;
}

/** Formats the trip's days as "1 Mar 2027" or "1 Mar – 2 Mar 2027". */
export function formatTripDays({ departAt, arriveAt }: Pick<Trip, 'departAt' | 'arriveAt'>): string {
  return departAt === arriveAt ? formatDay(arriveAt) : `${formatShortDay(departAt)} – ${formatDay(arriveAt)}`;
}
