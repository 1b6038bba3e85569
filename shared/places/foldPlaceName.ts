import { foldText } from '../text/foldText';

const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['ft', 'fort'],
  ['mt', 'mount'],
]);

/** Folds case, accents and punctuation, so that "Xi’an" equals "xian" and "Saint-Denis" "saint denis". */
export function foldPlaceName(name: string): string {
  return foldText(name)
    .replace(/['`‘’ʻʼ]/g, '')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}

/** Expands the abbreviated words of `foldedName`: "st petersburg" becomes "saint petersburg". */
export function expandAbbreviations(foldedName: string): string {
  return foldedName
    .split(' ')
    .map((word) => ABBREVIATIONS.get(word) ?? word)
    .join(' ');
}
