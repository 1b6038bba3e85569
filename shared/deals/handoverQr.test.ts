import { expect, test } from 'vitest';

import { formatHandoverQr, parseHandoverQr } from './handoverQr';

const QR = { dealId: 'deal1', token: `-_${'a'.repeat(41)}` };

test('parses what it formats', () => {
  expect(parseHandoverQr(formatHandoverQr(QR))).toEqual(QR);
});

test('the content is not a URL', () => {
  expect(URL.canParse(formatHandoverQr(QR))).toBe(false);
});

test.each(['https://shop.example/menu', 'WIFI:S:Cafe;;', '123456', '', 'VALISA-HANDOVER deal1 short'])(
  '%j is not a handover QR',
  (text) => {
    expect(parseHandoverQr(text)).toBeNull();
  },
);
