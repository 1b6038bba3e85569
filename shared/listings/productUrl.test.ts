import { expect, test } from 'vitest';

import { getProductHost, readProductUrl } from './productUrl';

test.each([
  ['https://shop.example/tea?size=2', 'https://shop.example/tea?size=2'],
  ['http://shop.example/tea', 'http://shop.example/tea'],
  ['shop.example/tea', 'https://shop.example/tea'],
  ['shop.example:8443/tea', 'https://shop.example:8443/tea'],
  ['shop.example/go?to=https://other.example', 'https://shop.example/go?to=https://other.example'],
  [' \n HTTPS://Shop.Example/Tea\u200b ', 'https://shop.example/Tea'],
  ['Look what I found: https://shop.example/tea', 'https://shop.example/tea'],
  ['shop.example/抹茶', 'https://shop.example/%E6%8A%B9%E8%8C%B6'],
  ['   ', null],
])('reads %j as %j', (text, expectedUrl) => {
  expect(readProductUrl(text)).toEqual({ ok: true, value: expectedUrl });
});

test.each([
  'javascript:alert(1)',
  ' JavaScript:alert(1)',
  'data:text/html,x',
  'ftp://shop.example',
  'valisa://deals/1',
])('refuses the scheme of %j', (text) => {
  expect(readProductUrl(text)).toEqual({ ok: false, message: 'Use a link that starts with http or https' });
});

test.each([
  'green tea',
  'tea',
  'https://',
  '12.50',
  'ana@shop.example',
  'https://shop.example@other.example',
])('refuses %j, which is no link to a web page', (text) => {
  expect(readProductUrl(text)).toEqual({
    ok: false,
    message: 'This does not look like a link to a web page',
  });
});

test('refuses a link that percent-encoding takes past the limit', () => {
  expect(readProductUrl(`shop.example/${'茶'.repeat(300)}`)).toEqual({
    ok: false,
    message: 'This link is too long',
  });
});

test('shows the host without "www."', () => {
  expect(getProductHost('https://www.shop.example/tea')).toBe('shop.example');
});
