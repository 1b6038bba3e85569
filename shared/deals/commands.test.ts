import { expect, test } from 'vitest';

import { handoverCodeSchema } from './commands';

test.each(['012345', ' 012 345 ', '012-345', '٠١٢٣٤٥', '０１２３４５'])(
  'reads the typed code %j as 012345',
  (text) => {
    expect(handoverCodeSchema.parse(text)).toBe('012345');
  },
);

test.each(['', '12345', '1234567', '12345O', '12.345'])('refuses the typed code %j', (text) => {
  expect(handoverCodeSchema.safeParse(text).error?.issues[0]?.message).toBe(
    'Enter the 6 digits from the buyer’s screen',
  );
});
