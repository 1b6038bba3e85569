import { describe, expect, it } from 'vitest';

import { indexListings } from './searchIndex';

const ROWS = [
  { id: 'headphones', title: 'Sony WH-1000XM5 wireless headphones' },
  { id: 'camera', title: 'Sony カメラ' },
  { id: 'matcha', title: '宇治抹茶セット' },
  { id: 'cream', title: 'Crème for the hands' },
  { id: 'earbuds', title: 'Apple AirPods Pro' },
  { id: 'battery', title: 'Anker power bank 20000mAh' },
  { id: 'jeans', title: 'Levi’s 501 jeans' },
  { id: 'shoe', title: 'Nike running shoe' },
];

describe('search', () => {
  it.each([
    ['case and accents', 'CREME', 'cream'],
    ['a word inside unspaced text', '抹茶', 'matcha'],
    ['a single Han character', '茶', 'matcha'],
    ['half-width katakana', 'ｶﾒﾗ', 'camera'],
    ['hiragana for katakana', 'かめら', 'camera'],
    ['a model number without its hyphen', 'wh1000xm5', 'headphones'],
    ['a model number with spaces', 'wh 1000 xm5', 'headphones'],
    ['a unit typed apart from its number', '20000 mah', 'battery'],
    ['a half-typed word', 'headp', 'headphones'],
    ['a missing letter', 'headphnes', 'headphones'],
    ['a wrong first letter', 'jeadphones', 'headphones'],
    ['a typo in a half-typed word', 'hedpho', 'headphones'],
    ['swapped letters', 'nkie', 'shoe'],
    ['a plural', 'shoes', 'shoe'],
    ['one word typed as two', 'air pods', 'earbuds'],
    ['two words typed as one', 'powerbank', 'battery'],
    ['a missing apostrophe', 'levis', 'jeans'],
  ])('handles %s', (_, query, expectedId) => {
    expect(indexListings(ROWS).search(query)).toEqual([expectedId]);
  });

  it.each([
    ['an empty query', ' '],
    ['nonsense', 'qzxwv'],
    ['a query that shares only stop words', 'tent for the beach'],
    ['a short word that differs by one letter', 'bike'],
    ['a word that shares only its beginning', 'wired'],
    ['a different model number', '502'],
  ])('returns nothing for %s', (_, query) => {
    expect(indexListings(ROWS).search(query)).toEqual([]);
  });

  it('finds a plural that ends in "ies"', () => {
    expect(indexListings([{ id: 'cells', title: 'AA batteries' }]).search('battery')).toEqual(['cells']);
  });

  it('omits a one-word match when another title has both words', () => {
    expect(indexListings(ROWS).search('sony headphones')).toEqual(['headphones']);
  });

  it('ranks a whole word above a completion', () => {
    const index = indexListings([
      { id: 'teapot', title: 'Green teapot' },
      { id: 'tea', title: 'Green tea' },
    ]);
    expect(index.search('tea')).toEqual(['tea', 'teapot']);
  });

  it('returns every title that matches the whole query', () => {
    const rows = Array.from({ length: 100 }, (_, index) => ({ id: `${index}`, title: `Green tea ${index}` }));
    expect(indexListings(rows).search('green tea')).toHaveLength(100);
  });
});

describe('index updates', () => {
  it('finds an added row', () => {
    const index = indexListings(ROWS);
    index.upsert({ id: 'reader', title: 'Kindle Paperwhite' });
    expect(index.search('paperwite')).toEqual(['reader']);
  });

  it('drops the previous title of a replaced row', () => {
    const index = indexListings(ROWS);
    index.upsert({ id: 'shoe', title: 'Adidas running shoe' });
    expect(index.search('nike')).toEqual([]);
  });

  it('removes one row and keeps another that shares its terms', () => {
    const index = indexListings(ROWS);
    index.remove('headphones');
    expect(index.search('son')).toEqual(['camera']);
  });
});

it('ranks equal matches the same whichever was indexed first', () => {
  const rows = [
    { id: 'a', title: 'Red teapot' },
    { id: 'b', title: 'Blue teapot' },
  ];
  expect(indexListings(rows.toReversed()).search('teapot')).toEqual(indexListings(rows).search('teapot'));
});
