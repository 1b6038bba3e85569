import * as z from 'zod';

import { DAY_MS, HOUR_MS } from '../limits';

/** The time zone in which a calendar day ends last is UTC-12. */
const LAST_TIME_ZONE_OFFSET_MS = -12 * HOUR_MS;

/** Keeps every instant that is derived from a day within the range of a Firestore Timestamp. */
const LAST_DAY = '2999-12-31';

/** A calendar day, "YYYY-MM-DD". Days compare correctly as strings. */
export const daySchema = z.iso
  .date('Choose a date')
  .refine((day) => day <= LAST_DAY, 'Choose an earlier date');

/** A wall-clock time without a zone, "YYYY-MM-DDTHH:mm". */
export const localTimeSchema = z.iso
  .datetime({ local: true, precision: -1, error: 'Choose a date and a time' })
  .length('YYYY-MM-DDTHH:mm'.length, 'Choose a date and a time');

export function getUtcDay(instant: number): string {
  return new Date(instant).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function addDays(day: string, dayCount: number): string {
  return getUtcDay(Date.parse(day) + dayCount * DAY_MS);
}

/**
 * Returns the earliest day that has not ended everywhere. Forms use it as their minimum;
 * the server, which can resolve named time zones, checks the day in the city it is about.
 */
export function getEarliestCurrentDay(now: number): string {
  return getUtcDay(now + LAST_TIME_ZONE_OFFSET_MS);
}
