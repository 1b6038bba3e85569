import { expect, test } from 'vitest';

import { resolveDayEnd, resolveLocalTime } from '@/functions/src/services/timeZones';

test('a wall-clock time resolves in the zone of its city', () => {
  expect(resolveLocalTime('2027-03-01T18:00', 'America/Lima')).toBe(Date.parse('2027-03-01T23:00Z'));
});

test.each([
  ['2027-03-01', 'Pacific/Auckland', '2027-03-01T11:00Z'],
  ['2027-03-01', 'America/Los_Angeles', '2027-03-02T08:00Z'],
  ['2027-03-28', 'Europe/Lisbon', '2027-03-28T23:00Z'],
])('%s ends in %s at %s', (day, timeZone, expected) => {
  expect(resolveDayEnd(day, timeZone)).toBe(Date.parse(expected));
});

test('a zone that does not exist is refused', () => {
  expect(() => resolveDayEnd('2027-03-01', 'Mars/Olympus')).toThrow('Choose a city from the list');
});
