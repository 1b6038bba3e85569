import assert from 'node:assert';

import { addDays, getUtcDay } from '@/shared/calendar/day';
import type { TestBackend } from '@/test/functions/support/testBackend';
import { type PlayableState, playDeal } from '@/test/scenarios/deals';

/** Plays a deal on a request that is due tomorrow, before any timer of the deal. */
export async function setUpRequestDeal(server: TestBackend, state: PlayableState) {
  const [buyer, traveler] = await Promise.all([server.createMember(), server.createMember()]);
  const deadline = addDays(getUtcDay(server.getTime()), 1);
  const dealId = await playDeal(buyer, traveler, state, { request: { deadline } });
  const [request] = await server.readCollection('requests');
  assert(request);

  return {
    buyer,
    dealId,
    requestId: request.id,
    /** Moves the clock to `offsetMs` after the end of the deadline. */
    advanceToDeadline: (offsetMs = 0) =>
      server.advanceTime(request.deadlineEndsAt + offsetMs - server.getTime()),
    readStates: async () => ({
      request: (await server.readDocument('requests', request.id))?.state,
      deal: (await server.readDocument('deals', dealId))?.state,
    }),
  };
}
