import { describe, expect, it } from 'vitest';

import { tokenizeText } from './tokenizeText';

describe('tokenizeText', () => {
  it.each([
    ['splits at punctuation', 'Tea (green), 2/3', ['tea', 'green', '2', '3']],
    ['splits unspaced scripts into bigrams', '宇治抹茶', ['宇治', '治抹', '抹茶']],
    ['splits at a change of script', 'Sonyカメラ', ['sony', 'カメ', 'メラ']],
    ['normalizes a decimal comma', '1,5 kg', ['1.5', 'kg']],
    ['returns no tokens for symbols', ' *** 🎁 ', []],
  ])('%s', (_, text, expectedTerms) => {
    expect(tokenizeText(text).map((token) => token.term)).toEqual(expectedTerms);
  });

  it('returns the joined form and the parts of a model number', () => {
    expect(tokenizeText('WH-1000XM5')).toEqual([{ term: 'wh1000xm5', parts: ['wh', '1000', 'xm', '5'] }]);
  });
});
