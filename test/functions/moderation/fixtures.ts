import { test as dealTest } from '@/test/functions/deals/fixtures';
import type { TestBackend } from '@/test/functions/support/testBackend';
import type { TestMember } from '@/test/functions/support/testMember';
import { playDeal } from '@/test/scenarios/deals';
import { publishRequest } from '@/test/scenarios/listings';
import { openDispute, submitReport } from '@/test/scenarios/moderation';

export const REASON = 'The evidence supports this decision.';

interface ModerationFixtures {
  moderator: TestMember;
  /** A dispute that `buyer` opened on a `purchased` deal with `traveler`. */
  dispute: { dealId: string; disputeId: string };
  /** A request of `buyer` that `otherMember` reported. */
  reportedRequest: { requestId: string; caseId: string };
}

export const test = dealTest.extend<ModerationFixtures>({
  moderator: async ({ server }, provide) => provide(await server.createMember({ isModerator: true })),
  dispute: async ({ buyer, traveler }, provide) => {
    const dealId = await playDeal(buyer, traveler, 'purchased');
    await provide({ dealId, disputeId: await openDispute(buyer, dealId) });
  },
  reportedRequest: async ({ buyer, otherMember }, provide) => {
    const requestId = await publishRequest(buyer);
    await provide({ requestId, caseId: await submitReport(otherMember, 'request', requestId) });
  },
});

export function listNotifications(server: TestBackend, member: TestMember) {
  return server.notifications.filter(({ userId }) => userId === member.id).map(({ event }) => event);
}
