import { listPrefixes } from '../text/listPrefixes';
import { extractIndexTerms, tokenizeText } from '../text/tokenizeText';

const MAX_PREFIX_LENGTH = 12;
/** The number of pairs grows with its square, and every member downloads them with the card. */
const MAX_PAIRED_TERM_COUNT = 5;

function truncateTerm(term: string): string {
  return [...term].slice(0, MAX_PREFIX_LENGTH).join('');
}

/**
 * Returns the `nameKeywords` of a user: the prefixes of each folded word, and each word followed by the
 * prefixes of another ("ana sil"). Firestore allows one `array-contains` filter, so a pair matches two words.
 */
export function buildNameKeywords(displayName: string): string[] {
  const terms = extractIndexTerms(displayName);
  const pairedTerms = terms.slice(0, MAX_PAIRED_TERM_COUNT);
  const pairs = pairedTerms.flatMap((term) =>
    pairedTerms
      .filter((otherTerm) => otherTerm !== term)
      .map(truncateTerm)
      .flatMap(listPrefixes)
      .map((prefix) => `${term} ${prefix}`),
  );
  return [...new Set([...terms.map(truncateTerm).flatMap(listPrefixes), ...pairs])];
}

/** Returns the entry of `nameKeywords` that the first two words of `query` select, or null without a word. */
export function selectNameKeyword(query: string): string | null {
  const [firstTerm, secondTerm] = new Set(tokenizeText(query).map((token) => token.term));
  if (firstTerm === undefined) return null;
  return secondTerm === undefined ? truncateTerm(firstTerm) : `${firstTerm} ${truncateTerm(secondTerm)}`;
}
