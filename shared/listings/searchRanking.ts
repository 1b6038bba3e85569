export interface IndexEntry {
  id: string;
  title: string;
  terms: string[];
}

/** The match quality, from 0 to 1, of each entry that matches one query token. */
export type Matches = Map<IndexEntry, number>;

export interface TokenMatches {
  matches: Matches;
  weight: number;
}

/** A result must earn this share of the query's total weight. */
const MIN_QUERY_COVERAGE = 0.3;
/** A result must earn this share of the best result's weight. */
const MIN_SHARE_OF_BEST = 0.65;
/** Among similar matches, the title with fewer other terms ranks higher. */
const LENGTH_PENALTY_PER_TERM = 0.005;

/** Returns the ids of the entries that match enough of the query, best first. */
export function rankMatches(tokenMatches: TokenMatches[]): string[] {
  const matchedWeights = new Map<IndexEntry, number>();
  let queryWeight = 0;
  let bestWeight = 0;
  for (const { matches, weight } of tokenMatches) {
    queryWeight += weight;
    matches.forEach((quality, entry) => {
      const matchedWeight = (matchedWeights.get(entry) ?? 0) + quality * weight;
      matchedWeights.set(entry, matchedWeight);
      if (matchedWeight > bestWeight) bestWeight = matchedWeight;
    });
  }

  const minWeight = Math.max(queryWeight * MIN_QUERY_COVERAGE, bestWeight * MIN_SHARE_OF_BEST);
  const results: { id: string; score: number }[] = [];
  matchedWeights.forEach((matchedWeight, entry) => {
    if (matchedWeight < minWeight) return;
    results.push({ id: entry.id, score: matchedWeight / (1 + LENGTH_PENALTY_PER_TERM * entry.terms.length) });
  });
  return results.sort((left, right) => right.score - left.score).map((result) => result.id);
}
