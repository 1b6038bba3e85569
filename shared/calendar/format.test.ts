import { afterEach, describe, expect, test, vi } from 'vitest';

import { formatDateTime, formatDay, formatLocalTime } from './format';

afterEach(() => vi.unstubAllEnvs());

describe.each(['Pacific/Auckland', 'America/Los_Angeles', 'Asia/Tokyo'])('on a device in %s', (timeZone) => {
  test('a calendar day is the same day', () => {
    vi.stubEnv('TZ', timeZone);
    expect(formatDay('2027-03-01')).toBe('1 Mar 2027');
  });

  test('a handover time is the time in its city', () => {
    vi.stubEnv('TZ', timeZone);
    expect(formatLocalTime('2027-03-01T18:00', 'Lima')).toBe('1 Mar 2027, 18:00, Lima time');
  });
});

test('an instant is shown in the time zone of the device', () => {
  expect(formatDateTime(new Date(2027, 2, 1, 0, 5).getTime())).toBe('1 Mar 2027, 00:05');
});
