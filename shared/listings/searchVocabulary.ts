import Fuse from 'fuse.js';

import { Multimap } from './searchMultimap';

const MIN_FUZZY_TERM_LENGTH = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 9;
const MAX_FUZZY_CANDIDATES = 12;
const MIN_SHARED_TRIGRAMS = 2;
const DIGIT = /\d/;

/** A different digit means a different model or size, so terms with digits never match fuzzily. */
function allowsFuzzyMatch(term: string): boolean {
  return term.length >= MIN_FUZZY_TERM_LENGTH && !DIGIT.test(term);
}

function listTrigrams(term: string): string[] {
  if (!allowsFuzzyMatch(term)) return [];
  const paddedTerm = ` ${term} `;
  return Array.from({ length: term.length }, (_, index) => paddedTerm.slice(index, index + 3));
}

function listTranspositions(term: string): string[] {
  return Array.from(
    { length: term.length - 1 },
    (_, index) => term.slice(0, index) + term.charAt(index + 1) + term.charAt(index) + term.slice(index + 2),
  );
}

/** Rejects near spellings that are usually another word: `lego` and "logo", `matcha` and "matching". */
function isPlausibleCorrection(term: string, candidate: string): boolean {
  if (candidate.length > term.length) return candidate.includes(term.slice(-1), term.length - 1);
  return term.length > MIN_FUZZY_TERM_LENGTH;
}

function getBucketKey(term: string): string {
  return term.charAt(0);
}

/** The distinct terms of a search index, with lookup by prefix and by approximate spelling. */
export class Vocabulary {
  private readonly termsByInitial = new Multimap<string>();
  private readonly termsByTrigram = new Multimap<string>();

  add(term: string): void {
    this.termsByInitial.add(getBucketKey(term), term);
    for (const trigram of listTrigrams(term)) this.termsByTrigram.add(trigram, term);
  }

  delete(term: string): void {
    this.termsByInitial.delete(getBucketKey(term), term);
    for (const trigram of listTrigrams(term)) this.termsByTrigram.delete(trigram, term);
  }

  has(term: string): boolean {
    return this.termsByInitial.get(getBucketKey(term)).has(term);
  }

  findCompletions(prefix: string): string[] {
    return [...this.termsByInitial.get(getBucketKey(prefix))].filter(
      (term) => term.startsWith(prefix) && term !== prefix,
    );
  }

  /** Returns the terms that are closest in spelling to `term`, which may itself be incomplete. */
  findCorrections(term: string): string[] {
    if (!allowsFuzzyMatch(term)) return [];

    // Fuse.js counts swapped adjacent letters as two errors, so they are looked up directly.
    const transpositions = listTranspositions(term).filter((candidate) => this.has(candidate));
    if (transpositions.length > 0) return transpositions;

    const maxTypoCount = term.length >= MIN_LENGTH_FOR_TWO_TYPOS ? 2 : 1;
    const options = { threshold: maxTypoCount / term.length, includeScore: true };
    const results = new Fuse(this.findFuzzyCandidates(term), options).search(term);
    return results.filter((result) => result.score === results[0]?.score).map((result) => result.item);
  }

  /** Preselects by shared trigrams, because the run time of Fuse.js is linear in its input. */
  private findFuzzyCandidates(term: string): string[] {
    const sharedCounts = new Map<string, number>();
    for (const trigram of listTrigrams(term)) {
      for (const candidate of this.termsByTrigram.get(trigram)) {
        sharedCounts.set(candidate, (sharedCounts.get(candidate) ?? 0) + 1);
      }
    }
    return [...sharedCounts]
      .filter(
        ([candidate, sharedCount]) =>
          sharedCount >= MIN_SHARED_TRIGRAMS && isPlausibleCorrection(term, candidate),
      )
      .sort((left, right) => right[1] - left[1])
      .slice(0, MAX_FUZZY_CANDIDATES)
      .map(([candidate]) => candidate);
  }
}
