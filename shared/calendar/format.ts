import { DAY_MS, HOUR_MS, MINUTE_MS } from '../limits';

const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** Returns the wall-clock time of `instant` in the device's zone, as "YYYY-MM-DDTHH:mm". */
function getDeviceLocalTime(instant: number): string {
  return new Date(instant - new Date(instant).getTimezoneOffset() * MINUTE_MS).toISOString().slice(0, 16);
}

/** Formats "2027-03-01" as "1 Mar", in any device time zone. */
export function formatShortDay(day: string): string {
  return `${Number(day.slice(8, 10))} ${MONTH_NAMES[Number(day.slice(5, 7)) - 1] ?? ''}`;
}

/** Formats "2027-03-01" as "1 Mar 2027", in any device time zone. */
export function formatDay(day: string): string {
  return `${formatShortDay(day)} ${day.slice(0, 4)}`;
}

/** Formats a wall-clock time in `city` as "1 Mar 2027, 18:00, Lima time", in any device time zone. */
export function formatLocalTime(localTime: string, city: string): string {
  return `${formatDay(localTime)}, ${localTime.slice(11)}, ${city} time`;
}

/** Formats the day of `instant` in the device's zone. */
export function formatDate(instant: number): string {
  return formatDay(getDeviceLocalTime(instant));
}

/** Formats the time of `instant` in the device's zone, as "18:00". */
export function formatTime(instant: number): string {
  return getDeviceLocalTime(instant).slice(11);
}

export function formatDateTime(instant: number): string {
  return `${formatDate(instant)}, ${formatTime(instant)}`;
}

/** Formats the time since `instant` as "Now", "5 min", "3 h" or "2 d", and as a date after a week. */
export function formatAge(instant: number, now: number): string {
  const age = now - instant;
  if (age < MINUTE_MS) return 'Now';
  if (age < HOUR_MS) return `${Math.floor(age / MINUTE_MS)} min`;
  if (age < DAY_MS) return `${Math.floor(age / HOUR_MS)} h`;
  if (age < 7 * DAY_MS) return `${Math.floor(age / DAY_MS)} d`;
  return formatDate(instant);
}
