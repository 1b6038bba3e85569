import { expect, test } from 'vitest';

import { extractInitials } from '@/components/ui/display/extractInitials';

test.each([
  ['maría valentina etcheverry', 'MV'],
  ['E\u0301mile', 'É'],
  ['Kenji (Tokyo)', 'KT'],
  ['✈️ Ana “Nina” Lopez', 'AN'],
  ['森田 健二', '森健'],
])('the initials of %s are %s', (name, expected) => {
  expect(extractInitials(name)).toBe(expected);
});
