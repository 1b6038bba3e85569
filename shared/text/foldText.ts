/** Latin, Greek and Cyrillic accents, and the optional vowel marks of Hebrew and Arabic. */
const DIACRITICS = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|\u0640/g;

/** Soft hyphen, zero-width and bidirectional controls, Hangul fillers and variation selectors. */
const INVISIBLE_CHARACTERS =
  /[\u00ad\u061c\u115f\u1160\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f\ufeff]|[\ufe00-\ufe0f]/g;

/** Characters that Unicode decomposition does not reduce to a base form. */
const BASE_FORMS: Readonly<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  ʻ: "'",
  ʼ: "'",
};
const CHARACTERS_WITH_BASE_FORM = new RegExp(`[${Object.keys(BASE_FORMS).join('')}]`, 'g');

const NON_ASCII_CHARACTER = /[^ -~]/;

function foldUnicode(text: string): string {
  // The final NFC step recomposes voiced kana and Hangul syllables, which NFKD splits.
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS, '')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(CHARACTERS_WITH_BASE_FORM, (character) => BASE_FORMS[character] ?? character)
    .normalize('NFC');
}

/**
 * Returns the comparison form of `text`: lower case, without accents, width variants or invisible
 * characters, and with whitespace trimmed and collapsed. Not for display.
 */
export function foldText(text: string): string {
  const folded = NON_ASCII_CHARACTER.test(text) ? foldUnicode(text) : text.toLowerCase();
  return folded.replace(/\s+/g, ' ').trim();
}
