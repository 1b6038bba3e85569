import { describe, expect, it } from 'vitest';

import { foldText } from './foldText';

describe('foldText', () => {
  it.each([
    ['accents', 'São Paulo Crème', 'sao paulo creme'],
    ['Turkish dotted and dotless i', 'İSTANBUL Diyarbakır', 'istanbul diyarbakir'],
    ['sharp s', 'Straße STRAẞE', 'strasse strasse'],
    ['stroked letters', 'Tromsø Łódź Đà Nẵng', 'tromso lodz da nang'],
    ['full-width forms', 'ＳＯＮＹ　１２５', 'sony 125'],
    ['half-width katakana', 'ｶﾒﾗ ﾊﾞｯｸﾞ', 'カメラ バッグ'],
    ['invisible characters', 'head\u200bpho\u00adnes\u202c', 'headphones'],
    ['typographic apostrophes', 'Levi’s', "levi's"],
    ['whitespace', ' green\u00a0\n tea ', 'green tea'],
  ])('folds %s', (_, text, expected) => {
    expect(foldText(text)).toBe(expected);
  });

  it.each([
    ['kana voicing marks', 'パンとバッグ'],
    ['Hangul syllables', '화장품'],
  ])('preserves %s', (_, text) => {
    expect(foldText(text)).toBe(text);
  });
});
