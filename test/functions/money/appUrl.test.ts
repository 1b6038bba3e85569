import { expect, test } from 'vitest';

import { parseAppUrl } from '@/functions/src/services/money/payments/appUrl';

const APP_URLS = ['https://valisa.example', 'https://shared.example/valisa', 'valisa://'];

test.for([
  'https://valisa.example/deals/1',
  'https://shared.example/valisa/deals/1',
  'valisa://deals/1',
  'valisa://',
])('accepts %s', (url) => {
  expect(parseAppUrl(url, APP_URLS)).toBe(url);
});

test.for([
  'https://valisa.example.other.example/',
  'https://valisa.example@other.example/',
  'https://valisa.example:8443/',
  'http://valisa.example/',
  'https://shared.example/valisa-other',
  'https://shared.example/valisa/../other',
  'otherapp://deals/1',
  '//valisa.example/',
])('rejects %s', (url) => {
  expect(parseAppUrl(url, APP_URLS)).toBeNull();
});
