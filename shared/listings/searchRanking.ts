export interface IndexEntry {
  id: string;
  title: string;
  terms: string[];
}

/** The match quality, from 0 to 1, of each entry that matches one query token. */
export type Matches = Map<IndexEntry, number>;

export interface TokenMatches {
  matches: Matches;
  isStopWord: boolean;
}

interface Candidate {
  entry: IndexEntry;
  matchedWeight: number;
  /** Excludes stop words. */
  matchedTokenCount: number;
}

const STOP_WORD_WEIGHT = 0.05;
/** A strong match earns these shares of the query's weight and of the best candidate's weight. */
const MIN_QUERY_COVERAGE = 0.25;
const MIN_SHARE_OF_BEST = 0.7;
/** A partial match has this many query tokens, and is listed only within the first ranks. */
const MIN_PARTIAL_MATCH_TOKEN_COUNT = 2;
const MAX_PARTIAL_MATCH_RANK = 12;
/** Among similar matches, the title with fewer other terms ranks higher. */
const LENGTH_PENALTY_PER_TERM = 0.005;

/** Inverse document frequency. A token without matches weighs as much as the rarest one. */
function computeTokenWeight({ matches, isStopWord }: TokenMatches, entryCount: number): number {
  return isStopWord ? STOP_WORD_WEIGHT : Math.log(1 + entryCount / Math.max(1, matches.size));
}

function collectCandidates(tokens: TokenMatches[], entryCount: number): Candidate[] {
  const candidates = new Map<IndexEntry, Candidate>();
  for (const token of tokens) {
    const weight = computeTokenWeight(token, entryCount);
    token.matches.forEach((quality, entry) => {
      const candidate = candidates.get(entry) ?? { entry, matchedWeight: 0, matchedTokenCount: 0 };
      candidate.matchedWeight += quality * weight;
      if (!token.isStopWord) candidate.matchedTokenCount += 1;
      candidates.set(entry, candidate);
    });
  }
  return [...candidates.values()];
}

function computeScore({ entry, matchedWeight }: Candidate): number {
  return matchedWeight / (1 + LENGTH_PENALTY_PER_TERM * entry.terms.length);
}

/** Equal scores are ordered by id, so that the results do not depend on which page arrived first. */
function compareCandidates(left: Candidate, right: Candidate): number {
  return computeScore(right) - computeScore(left) || (left.entry.id < right.entry.id ? -1 : 1);
}

/** Returns the ids of the entries that match enough of the query's `tokens`, best first. */
export function rankMatches(tokens: TokenMatches[], entryCount: number): string[] {
  const candidates = collectCandidates(tokens, entryCount);
  const queryWeight = tokens.reduce((sum, token) => sum + computeTokenWeight(token, entryCount), 0);
  const bestWeight = candidates.reduce((best, candidate) => Math.max(best, candidate.matchedWeight), 0);
  const minStrongWeight = Math.max(queryWeight * MIN_QUERY_COVERAGE, bestWeight * MIN_SHARE_OF_BEST);
  const isStrongMatch = (candidate: Candidate): boolean => candidate.matchedWeight >= minStrongWeight;

  return candidates
    .filter(
      (candidate) => isStrongMatch(candidate) || candidate.matchedTokenCount >= MIN_PARTIAL_MATCH_TOKEN_COUNT,
    )
    .sort(compareCandidates)
    .filter((candidate, rank) => isStrongMatch(candidate) || rank < MAX_PARTIAL_MATCH_RANK)
    .map((candidate) => candidate.entry.id);
}
