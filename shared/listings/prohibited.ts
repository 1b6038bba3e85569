import { ANIMAL_RULES } from '../../data/prohibited/animals';
import { ADJUNCT_MARKERS, IGNORED_PHRASES, NEUTRAL_WORDS } from '../../data/prohibited/context';
import { COUNTERFEIT_RULES } from '../../data/prohibited/counterfeits';
import { DRUG_RULES } from '../../data/prohibited/drugs';
import type { ProhibitedKind, ProhibitedRule } from '../../data/prohibited/rule';
import { WEAPON_RULES } from '../../data/prohibited/weapons';
import { findPhrases, splitWords, type Span, type Word } from './prohibitedPhrases';

interface ProhibitedMatch {
  kind: ProhibitedKind;
  /** The offending word or phrase, exactly as typed. */
  word: string;
}

const RULES = [...WEAPON_RULES, ...DRUG_RULES, ...ANIMAL_RULES, ...COUNTERFEIT_RULES];

/** The maximum number of words between a term and a context phrase or an exempt prefix. */
const MAX_CONTEXT_GAP = 7;
const MAX_PREFIX_GAP = 5;

const SENTENCE_BOUNDARY = /[.!?]\s|[\n。！？]/;
const NUMBER = /^\d+$/;

function includesIndex(spans: Span[], index: number): boolean {
  return spans.some((span) => span.start <= index && index < span.end);
}

function isShortlyBefore(first: Span, second: Span, maxGap: number): boolean {
  return first.end <= second.start && second.start - first.end <= maxGap;
}

function isNear(first: Span, second: Span): boolean {
  return isShortlyBefore(first, second, MAX_CONTEXT_GAP) || isShortlyBefore(second, first, MAX_CONTEXT_GAP);
}

/** Blanks the stems of ignored phrases, which keeps the distances between the other words. */
function maskIgnoredPhrases(words: Word[]): Word[] {
  const ignoredSpans = findPhrases(words, IGNORED_PHRASES);
  return words.map((word, index) => (includesIndex(ignoredSpans, index) ? { ...word, stem: '' } : word));
}

function hasOnlyTerms(words: Word[], terms: Span[]): boolean {
  const spans = [...terms, ...findPhrases(words, NEUTRAL_WORDS)];
  return words.every((word, index) => includesIndex(spans, index) || NUMBER.test(word.stem));
}

function hasRequiredContext(words: Word[], term: Span, rule: ProhibitedRule): boolean {
  if (rule.requiredContext === undefined) return true;
  return findPhrases(words, rule.requiredContext).some((context) => isNear(context, term));
}

function hasExemptPrefix(words: Word[], term: Span, rule: ProhibitedRule): boolean {
  return findPhrases(words, rule.exemptPrefixes).some((prefix) =>
    isShortlyBefore(prefix, term, MAX_PREFIX_GAP),
  );
}

/** Context inside an adjunct does not count: a "rifle scope" is exempt, a "rifle with scope" is not. */
function hasExemptContext(words: Word[], term: Span, rule: ProhibitedRule): boolean {
  const adjunct = findPhrases(words, ADJUNCT_MARKERS).find((marker) => marker.start >= term.end);
  return findPhrases(words, rule.exemptContext).some(
    (context) => isNear(context, term) && (!adjunct || context.start <= adjunct.start),
  );
}

function findOffendingTerm(words: Word[], rule: ProhibitedRule, isWholeText: boolean): Span | undefined {
  const terms = findPhrases(words, rule.terms);
  const isStandalone = isWholeText && rule.matchesAlone === true && hasOnlyTerms(words, terms);
  return terms.find(
    (term) =>
      (isStandalone || hasRequiredContext(words, term, rule)) &&
      !hasExemptPrefix(words, term, rule) &&
      !hasExemptContext(words, term, rule),
  );
}

/** Returns the first prohibited wording in `text`, which is one title or one description. */
export function findProhibitedMatch(text: string): ProhibitedMatch | null {
  const sentences = text.trim().split(SENTENCE_BOUNDARY).filter(Boolean);
  for (const sentence of sentences) {
    const words = maskIgnoredPhrases(splitWords(sentence));
    for (const rule of RULES) {
      const term = findOffendingTerm(words, rule, sentences.length === 1);
      if (term)
        return { kind: rule.kind, word: sentence.slice(words[term.start]?.start, words[term.end - 1]?.end) };
    }
  }
  return null;
}

export function findProhibited(text: string): ProhibitedKind | null {
  return findProhibitedMatch(text)?.kind ?? null;
}
