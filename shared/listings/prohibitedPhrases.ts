import type { PhraseList } from '../../data/prohibited/rule';
import { foldText } from '../text/foldText';
import { Multimap } from './searchMultimap';

/** A half-open range of indices. */
export interface Span {
  start: number;
  end: number;
}

/** A word's comparison form, and its character offsets in the text as typed. */
export interface Word extends Span {
  stem: string;
}

/** Phrases as sequences of stems, keyed by their first stem. */
type PhraseTable = Multimap<string[]>;

const HAN_OR_HIRAGANA = '[\\u3041-\\u3096\\u3400-\\u9fff]';
const KATAKANA = '[\\u30a1-\\u30fa\\u30fc\\uff66-\\uff9f]';
const NUMBER_OR_RATIO = '\\p{N}+(?:[:：]\\p{N}+)?';
const SPACED_SCRIPT_LETTER = `(?!${HAN_OR_HIRAGANA}|${KATAKANA})[\\p{L}\\p{M}\\p{Cf}]`;

/** Each Han or hiragana character is one word, so phrases in those scripts match as substrings. */
const WORD = new RegExp(
  `${HAN_OR_HIRAGANA}|${KATAKANA}+|${NUMBER_OR_RATIO}|(?:${SPACED_SCRIPT_LETTER})+`,
  'gu',
);

const tablesByPhraseList = new Map<PhraseList, PhraseTable>();

/** Reduces a regular English plural and its singular to the same stem. */
function stemWord(word: string): string {
  return word
    .replace(/knives$/, 'knife')
    .replace(/(...)ies?$/, '$1y')
    .replace(/(ch|sh|ss|x)es$/, '$1')
    .replace(/(..[^s])s$/, '$1');
}

export function splitWords(text: string): Word[] {
  return [...text.matchAll(WORD)]
    .map(({ 0: word, index }) => ({ stem: stemWord(foldText(word)), start: index, end: index + word.length }))
    .filter((word) => word.stem !== '');
}

/** Builds a table on first use, so that a cold start pays only for the lists that a text needs. */
function getPhraseTable(phraseList: PhraseList): PhraseTable {
  const cachedTable = tablesByPhraseList.get(phraseList);
  if (cachedTable) return cachedTable;

  const table: PhraseTable = new Multimap();
  for (const phrase of phraseList.split(',')) {
    const stems = splitWords(phrase).map((word) => word.stem);
    if (stems[0]) table.add(stems[0], stems);
  }
  tablesByPhraseList.set(phraseList, table);
  return table;
}

/** Returns each occurrence of a phrase of `phraseList`, as a span of indices into `words`. */
export function findPhrases(words: Word[], phraseList: PhraseList = ''): Span[] {
  const table = getPhraseTable(phraseList);
  return words.flatMap((word, start) =>
    [...table.get(word.stem)]
      .filter((stems) => stems.every((stem, offset) => words[start + offset]?.stem === stem))
      .map((stems) => ({ start, end: start + stems.length })),
  );
}
