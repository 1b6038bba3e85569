import { ANIMAL_RULES } from '../../data/prohibited/animals';
import {
  ADJUNCT_MARKERS,
  HEAD_PHRASE_TERMINATORS,
  IGNORED_PHRASES,
  NEUTRAL_WORDS,
} from '../../data/prohibited/context';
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
const CLAUSE_BOUNDARY = /[,(、，（]| [-–—] /;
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

/** Returns the words that name a title's item: "Baby koi" in "Baby koi from Niigata, 30 cm". */
function getHeadPhrase(title: string, words: Word[]): Word[] {
  const [firstClause = ''] = title.split(CLAUSE_BOUNDARY);
  const [marker] = findPhrases(words, HEAD_PHRASE_TERMINATORS);
  return words.slice(0, marker?.start).filter((word) => word.end <= firstClause.length);
}

function selectStandaloneTerms(headPhrase: Word[], terms: Span[]): Span[] {
  const spans = [...terms, ...findPhrases(headPhrase, NEUTRAL_WORDS)];
  const hasOtherWords = headPhrase.some(
    (word, index) => !includesIndex(spans, index) && !NUMBER.test(word.stem),
  );
  return hasOtherWords ? [] : terms.filter((term) => term.end <= headPhrase.length);
}

function selectTermsInContext(words: Word[], terms: Span[], rule: ProhibitedRule): Span[] {
  if (rule.requiredContext === undefined) return terms;
  const contexts = findPhrases(words, rule.requiredContext);
  return terms.filter((term) => contexts.some((context) => isNear(context, term)));
}

/** Context inside an adjunct does not count: a "rifle scope" is exempt, a "rifle with scope" is not. */
function findUnexemptedTerm(words: Word[], terms: Span[], rule: ProhibitedRule): Span | undefined {
  const prefixes = findPhrases(words, rule.exemptPrefixes);
  const contexts = findPhrases(words, rule.exemptContext);
  const adjunctMarkers = findPhrases(words, ADJUNCT_MARKERS);
  return terms.find((term) => {
    const adjunctStart = adjunctMarkers.find((marker) => marker.start >= term.end)?.start ?? words.length;
    return (
      !prefixes.some((prefix) => isShortlyBefore(prefix, term, MAX_PREFIX_GAP)) &&
      !contexts.some((context) => isNear(context, term) && context.start <= adjunctStart)
    );
  });
}

function findOffendingTerm(words: Word[], rule: ProhibitedRule, headPhrase: Word[]): Span | undefined {
  const terms = findPhrases(words, rule.terms);
  if (terms.length === 0) return undefined;
  const standaloneTerms = rule.matchesAlone ? selectStandaloneTerms(headPhrase, terms) : [];
  return findUnexemptedTerm(words, [...standaloneTerms, ...selectTermsInContext(words, terms, rule)], rule);
}

/** Returns the first prohibited wording in `text`, which is one title or one description. */
export function findProhibitedMatch(text: string): ProhibitedMatch | null {
  const sentences = text.trim().split(SENTENCE_BOUNDARY).filter(Boolean);
  for (const sentence of sentences) {
    const words = maskIgnoredPhrases(splitWords(sentence));
    const headPhrase = sentences.length === 1 ? getHeadPhrase(sentence, words) : [];
    for (const rule of RULES) {
      const term = findOffendingTerm(words, rule, headPhrase);
      if (term)
        return { kind: rule.kind, word: sentence.slice(words[term.start]?.start, words[term.end - 1]?.end) };
    }
  }
  return null;
}

export function findProhibited(text: string): ProhibitedKind | null {
  return findProhibitedMatch(text)?.kind ?? null;
}
