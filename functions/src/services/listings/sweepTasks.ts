import { cancelUnfundedDeals } from '@/functions/src/services/deals/cancelUnfundedDeals';
import { notifyMember } from '@/functions/src/services/inbox/notifyMember';
import { createSweepTask, type SweepTask } from '@/functions/src/services/sweepTask';
import { UnitOfWork } from '@/functions/src/store/unitOfWork';
import { UNFUNDED_STATES } from '@/shared/deals/states';
import { getListingPath } from '@/shared/listings/listing';
import { buildDueRequestsQuery } from '@/shared/listings/queries';

/** Closes a request whose deadline has ended, unless a funded deal holds it. */
async function expireRequest(unit: UnitOfWork, requestId: string): Promise<void> {
  const request = await unit.get('requests', requestId);
  if (!request?.timerAt || request.timerAt > unit.now) return;
  unit.update('requests', requestId, { timerAt: null });

  const matchedDeal = request.matchedDealId ? await unit.get('deals', request.matchedDealId) : null;
  if (matchedDeal && !UNFUNDED_STATES.includes(matchedDeal.state)) return;

  unit.update('requests', requestId, { state: 'closed' });
  await cancelUnfundedDeals(unit, { requestId }, 'requestExpired');
  await notifyMember(unit, request.buyerId, {
    topic: 'deals',
    title: 'Your request reached its deadline',
    body: `“${request.title}” no longer takes offers. You can post it again.`,
    link: `/${getListingPath(request)}`,
  });
}

export const listingSweepTasks: SweepTask[] = [
  createSweepTask({
    name: 'expireRequests',
    buildQuery: buildDueRequestsQuery,
    processDocument: (backend, now, { id }) =>
      UnitOfWork.run(backend, now, (unit) => expireRequest(unit, id)),
  }),
];
