import { STOP_WORDS } from '../../data/searchStopWords';
import { extractIndexTerms, tokenizeText, type Token } from '../text/tokenizeText';
import { Multimap } from './searchMultimap';
import { rankMatches, type IndexEntry, type Matches, type TokenMatches } from './searchRanking';
import { Vocabulary } from './searchVocabulary';

export interface SearchRow {
  id: string;
  title: string;
}

/** The share of a query token's weight that each kind of match earns. */
const MATCH_QUALITY = { exact: 1, allParts: 0.9, inflection: 0.9, completion: 0.8, correction: 0.8 };
const MIN_STEM_LENGTH = 3;

/** Returns the regular singular and plural candidates of `term`. */
function listInflections(term: string): string[] {
  if (term.length < MIN_STEM_LENGTH) return [];
  const plurals = [`${term}s`, `${term}es`, term.replace(/y$/, 'ies')];
  const singulars = [term.replace(/s$/, ''), term.replace(/es$/, ''), term.replace(/ies$/, 'y')];
  return [...plurals, ...singulars].filter(
    (inflection) => inflection !== term && inflection.length >= MIN_STEM_LENGTH,
  );
}

/** Returns each division of `term` into two words, so that `powerbank` finds "power bank". */
function listCompoundSplits(term: string): string[][] {
  const splits: string[][] = [];
  for (let index = MIN_STEM_LENGTH; index <= term.length - MIN_STEM_LENGTH; index += 1) {
    splits.push([term.slice(0, index), term.slice(index)]);
  }
  return splits;
}

/** An inverted index over listing titles. Each update costs time proportional to one title. */
export class ListingIndex {
  private readonly entriesById = new Map<string, IndexEntry>();
  private readonly postings = new Multimap<IndexEntry>();
  private readonly vocabulary = new Vocabulary();

  /** Adds the row, or replaces the indexed row that has the same `id`. */
  upsert({ id, title }: SearchRow): void {
    if (this.entriesById.get(id)?.title === title) return;
    this.remove(id);
    const entry = { id, title, terms: extractIndexTerms(title) };
    this.entriesById.set(id, entry);
    for (const term of entry.terms) {
      if (!this.postings.has(term)) this.vocabulary.add(term);
      this.postings.add(term, entry);
    }
  }

  remove(id: string): void {
    const entry = this.entriesById.get(id);
    if (!entry) return;
    this.entriesById.delete(id);
    for (const term of entry.terms) {
      this.postings.delete(term, entry);
      if (!this.postings.has(term)) this.vocabulary.delete(term);
    }
  }

  /** Returns the ids that match `query`, best first. The last word may be incomplete. */
  search(query: string): string[] {
    const tokens = tokenizeText(query);
    return rankMatches(
      tokens.map((token, index) => this.matchToken(token, tokens[index - 1], tokens[index + 1])),
      this.entriesById.size,
    );
  }

  /** Collects matches in descending quality, so that each entry keeps its best one. */
  private matchToken({ term, parts }: Token, previous?: Token, next?: Token): TokenMatches {
    const matches: Matches = new Map();
    this.addTermMatches(matches, [term], MATCH_QUALITY.exact);
    if (previous) this.addTermMatches(matches, [previous.term + term], MATCH_QUALITY.allParts);
    if (next) this.addTermMatches(matches, [term + next.term], MATCH_QUALITY.allParts);
    for (const split of parts.length > 0 ? [parts] : listCompoundSplits(term)) {
      this.addAllPartsMatches(matches, split);
    }
    this.addTermMatches(matches, listInflections(term), MATCH_QUALITY.inflection);
    if (!next || (matches.size === 0 && term.length >= MIN_STEM_LENGTH)) {
      this.addTermMatches(matches, this.vocabulary.findCompletions(term), MATCH_QUALITY.completion);
    }
    if (matches.size === 0) {
      this.addTermMatches(matches, this.vocabulary.findCorrections(term), MATCH_QUALITY.correction);
    }
    return { matches, isStopWord: STOP_WORDS.has(term) };
  }

  private addTermMatches(matches: Matches, terms: string[], quality: number): void {
    for (const term of terms) {
      for (const entry of this.postings.get(term)) {
        if (!matches.has(entry)) matches.set(entry, quality);
      }
    }
  }

  private addAllPartsMatches(matches: Matches, parts: string[]): void {
    const [shortestPosting = [], ...otherPostings] = parts
      .map((part) => this.postings.get(part))
      .sort((left, right) => left.size - right.size);
    for (const entry of shortestPosting) {
      if (!matches.has(entry) && otherPostings.every((posting) => posting.has(entry))) {
        matches.set(entry, MATCH_QUALITY.allParts);
      }
    }
  }
}

export function indexListings(rows: readonly SearchRow[]): ListingIndex {
  const index = new ListingIndex();
  for (const row of rows) index.upsert(row);
  return index;
}
