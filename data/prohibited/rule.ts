export type ProhibitedKind = 'weapons' | 'drugs' | 'live animals' | 'counterfeit';

/**
 * Comma-separated words and phrases. Matching ignores case, accents, punctuation, a plural "s" and
 * spacing between letters and digits, so `ak 47` also matches "AK-47s" and "ak47".
 */
export type PhraseList = string;

export interface ProhibitedRule {
  kind: ProhibitedKind;
  terms: PhraseList;
  /** A term matches only if one of these phrases is near it in the same sentence. */
  requiredContext?: PhraseList;
  /** Waives `requiredContext` if a title names its item with only terms, numbers and `NEUTRAL_WORDS`. */
  matchesAlone?: boolean;
  /** A term does not match if one of these phrases is near it in the same sentence. */
  exemptContext?: PhraseList;
  /** A term does not match if one of these phrases shortly precedes it. */
  exemptPrefixes?: PhraseList;
}
