import type { Firestore } from 'firebase-admin/firestore';

import type { TwoPhaseHandler } from '@/functions/src/commands/handler';
import { findSuggestionSignals } from '@/functions/src/services/people/suggestionSignals';
import { readDocument } from '@/functions/src/store/read';
import type { EmptyResult } from '@/shared/commands/definition';
import { LIMITS } from '@/shared/limits';
import type { Suggestion } from '@/shared/people/commands';
import { getRelationId } from '@/shared/people/relationId';
import { rankSuggestions } from '@/shared/people/suggestions';

async function isEligible(firestore: Firestore, memberId: string, candidateId: string): Promise<boolean> {
  const [candidate, ...relations] = await Promise.all([
    readDocument(firestore, 'users', candidateId),
    readDocument(firestore, 'follows', getRelationId(memberId, candidateId)),
    readDocument(firestore, 'blocks', getRelationId(memberId, candidateId)),
    readDocument(firestore, 'blocks', getRelationId(candidateId, memberId)),
  ]);
  return candidate?.visibility === 'public' && !candidate.suspended && !relations.some(Boolean);
}

/** Checks `candidates` one page at a time, until a page of them is eligible. */
async function selectEligible(
  firestore: Firestore,
  memberId: string,
  candidates: Suggestion[],
): Promise<Suggestion[]> {
  const { pageSize } = LIMITS;
  const suggestions: Suggestion[] = [];
  for (let offset = 0; offset < candidates.length && suggestions.length < pageSize; offset += pageSize) {
    const page = candidates.slice(offset, offset + pageSize);
    const eligibility = await Promise.all(
      page.map((candidate) => isEligible(firestore, memberId, candidate.memberId)),
    );
    suggestions.push(...page.filter((_, index) => eligibility[index]));
  }
  return suggestions.slice(0, pageSize);
}

/**
 * A command rather than client queries, because only the server may see who has blocked the caller.
 * It reads outside the transaction, so that it locks no other member's documents.
 */
export const suggestMembers: TwoPhaseHandler<'suggestMembers', EmptyResult> = {
  record: () => ({}),
  async complete({ backend: { firestore }, memberId, now }) {
    const candidates = rankSuggestions(await findSuggestionSignals(firestore, memberId, now));
    return { suggestions: await selectEligible(firestore, memberId, candidates) };
  },
};
