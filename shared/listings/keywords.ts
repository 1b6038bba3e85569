import { STOP_WORDS } from '../../data/searchStopWords';
import { listPrefixes } from '../text/listPrefixes';
import { extractIndexTerms, tokenizeText } from '../text/tokenizeText';

export const MAX_KEYWORD_COUNT = 200;
export const MAX_QUERY_KEYWORD_COUNT = 4;

/** Terms are truncated to this length, so an inflection or a typo after it has no effect. */
const STEM_LENGTH = 5;
const PAIR_STEM_LENGTH = 3;
const MAX_PAIRED_TERM_COUNT = 12;

export function getStem(term: string): string {
  return [...term].slice(0, STEM_LENGTH).join('');
}

/** Returns the distinct terms of `text` without stop words, unless it consists of stop words only. */
export function listSignificantTerms(text: string): string[] {
  const terms = [...new Set(tokenizeText(text).map((token) => token.term))];
  const significantTerms = terms.filter((term) => !STOP_WORDS.has(term));
  return significantTerms.length > 0 ? significantTerms : terms;
}

/**
 * Returns an order-independent keyword for each two terms (`hea son` for "Sony headphones").
 * Firestore allows one `array-contains` filter per query, so a pair is how a query requires two words.
 */
function listPairKeywords(terms: string[]): string[] {
  const stems = terms
    .slice(0, MAX_PAIRED_TERM_COUNT)
    .map((term) => [...term].slice(0, PAIR_STEM_LENGTH).join(''));
  return stems.flatMap((stem, index) =>
    stems.slice(index + 1).map((laterStem) => [stem, laterStem].sort().join(' ')),
  );
}

/** Returns the trailing parts of each compound, so that `xm5` reaches "WH-1000XM5". */
function listCompoundSuffixes(title: string): string[] {
  return tokenizeText(title).flatMap(({ parts }) => parts.map((_, index) => parts.slice(index).join('')));
}

/** Returns the `keywords` field of a listing: term stems, their prefixes, and term pairs. */
export function buildKeywords(title: string): string[] {
  const stems = [...extractIndexTerms(title), ...listCompoundSuffixes(title)].map(getStem);
  const keywords = [
    ...stems,
    ...stems.flatMap(listPrefixes),
    ...listPairKeywords(listSignificantTerms(title)),
  ];
  return [...new Set(keywords)].slice(0, MAX_KEYWORD_COUNT);
}

/**
 * Returns the keywords to request for `query`, one `array-contains` query each. Pairs reach old
 * listings behind a common word; single stems reach titles that lack one of the paired words.
 */
export function selectQueryKeywords(query: string): string[] {
  const terms = listSignificantTerms(query);
  const pairs = [terms.slice(0, 2), terms.slice(2, 4)].flatMap(listPairKeywords);
  // The first term is usually the brand. Of the others, longer terms tend to be rarer.
  const termsByPriority = [
    ...terms.slice(0, 1),
    ...terms.slice(1).sort((left, right) => right.length - left.length),
  ];
  return [...new Set([...pairs, ...termsByPriority.map(getStem)])].slice(0, MAX_QUERY_KEYWORD_COUNT);
}
