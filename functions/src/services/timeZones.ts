import { DateTime } from 'luxon';

import { throwRefusal } from '@/shared/refusals';

function parseInZone(isoText: string, timeZone: string): DateTime {
  const dateTime = DateTime.fromISO(isoText, { zone: timeZone });
  return dateTime.isValid ? dateTime : throwRefusal('invalidInput', 'Choose a city from the list');
}

/** Returns the instant of a wall-clock time, or of the start of a calendar day, in `timeZone`. */
export function resolveLocalTime(localTimeOrDay: string, timeZone: string): number {
  return parseInZone(localTimeOrDay, timeZone).toMillis();
}

/** Returns the first instant after `day` has ended in `timeZone`. */
export function resolveDayEnd(day: string, timeZone: string): number {
  return parseInZone(day, timeZone).endOf('day').toMillis() + 1;
}
