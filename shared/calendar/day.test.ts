import { expect, test } from 'vitest';

import { addDays, daySchema, getEarliestCurrentDay, localTimeSchema } from './day';

test('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('a day stays current until it has ended in the last time zone', () => {
  expect(getEarliestCurrentDay(Date.parse('2027-03-02T11:59Z'))).toBe('2027-03-01');
  expect(getEarliestCurrentDay(Date.parse('2027-03-02T12:00Z'))).toBe('2027-03-02');
});

test('daySchema refuses a day that does not exist', () => {
  expect(daySchema.safeParse('2027-02-30').success).toBe(false);
});

test.each([
  ['2027-03-01T18:00', true],
  ['2027-03-01T18:00Z', false],
  ['2027-03-01T24:30', false],
  ['2027-03-01T', false],
])('localTimeSchema accepts "%s": %s', (text, expected) => {
  expect(localTimeSchema.safeParse(text).success).toBe(expected);
});

test('a day whose end is beyond the range of a Firestore Timestamp is refused', () => {
  expect(daySchema.safeParse('9999-12-31').error?.issues[0]?.message).toBe('Choose an earlier date');
});
