import { describe, expect, it } from 'vitest';

import { buildKeywords, MAX_KEYWORD_COUNT, MAX_QUERY_KEYWORD_COUNT, selectQueryKeywords } from './keywords';

const LONG_TITLE = 'Sony WH-1000XM5 wireless noise cancelling over-ear headphones with case in beige';
const LONG_HAN_TITLE = Array.from({ length: 80 }, (_, index) => String.fromCodePoint(0x4e00 + index)).join(
  '',
);

describe('keywords', () => {
  it.each([
    ['the last word of an 80-character title', LONG_TITLE, 'beige'],
    ['the end of an 80-character unspaced title', LONG_HAN_TITLE, LONG_HAN_TITLE.slice(-2)],
    ['a half-typed word', LONG_TITLE, 'hea'],
    ['a typo late in a word', LONG_TITLE, 'headphnes'],
    ['a model number without its hyphen', LONG_TITLE, 'wh1000xm5'],
    ['the end of a model number', LONG_TITLE, 'xm5'],
    ['two words in reverse order', LONG_TITLE, 'headphones sony'],
    ['an unaccented spelling', 'Crème brûlée', 'CREME'],
    ['a word inside unspaced text', '宇治抹茶セット', '抹茶'],
    ['a half-typed word that equals a stop word', 'Thermos flask', 'the'],
  ])('reach a listing by %s', (_, title, query) => {
    expect(buildKeywords(title)).toContain(selectQueryKeywords(query)[0]);
  });

  it('are bounded for a listing', () => {
    expect(buildKeywords(LONG_HAN_TITLE)).toHaveLength(MAX_KEYWORD_COUNT);
  });

  it('are bounded for a query', () => {
    expect(selectQueryKeywords(LONG_TITLE)).toHaveLength(MAX_QUERY_KEYWORD_COUNT);
  });

  it('exclude the stop words of a query', () => {
    expect(selectQueryKeywords('for the dog')).toEqual(['dog']);
  });

  it('are empty for a query without words', () => {
    expect(selectQueryKeywords(' ?! ')).toEqual([]);
  });
});
