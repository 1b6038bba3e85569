import { expect, test } from 'vitest';

import { buildNameKeywords, selectNameKeyword } from './nameKeywords';

test.each([
  ['João da Silva', 'JOAO'],
  ['João da Silva', ' sil '],
  ['João da Silva', 'joão si'],
  ['João da Silva', 'silva jo'],
  ['Anne-Marie O’Neill', 'marie'],
  ['Anne-Marie O’Neill', "o'neill"],
  ['Venkatanarasimharaju', 'venkatanarasimharaju'],
  ['山田太郎', '太郎'],
  ['山田太郎', '山田太郎'],
])('"%s" is found by "%s"', (displayName, query) => {
  expect(buildNameKeywords(displayName)).toContain(selectNameKeyword(query));
});

test('a second word narrows the search', () => {
  expect(buildNameKeywords('Ana Souza')).not.toContain(selectNameKeyword('ana sil'));
});

test('a query without a word selects no keyword', () => {
  expect(selectNameKeyword(' ?! ')).toBeNull();
});

test('a name of 50 distinct Han characters has fewer than 200 keywords', () => {
  const displayName = String.fromCodePoint(...Array.from({ length: 50 }, (_, index) => 0x4e00 + index));
  expect(buildNameKeywords(displayName).length).toBeLessThan(200);
});
