import { applyDealAction } from '@/functions/src/services/deals/applyDealAction';
import { continueCancellation } from '@/functions/src/services/deals/cancelUnfundedDeals';
import { openOverdueDispute } from '@/functions/src/services/moderation/disputes/openDispute';
import { createSweepTask, type SweepTask } from '@/functions/src/services/sweepTask';
import { UnitOfWork } from '@/functions/src/store/unitOfWork';
import { buildDealCancellationsQuery, buildDueDealsQuery } from '@/shared/deals/queries';
import { getDealTimer } from '@/shared/deals/timer';

async function runDealTimer(unit: UnitOfWork, dealId: string): Promise<void> {
  const timer = getDealTimer(await unit.require('deals', dealId));
  if (!timer || timer.at > unit.now) return;
  if (timer.action === 'openDispute') await openOverdueDispute(unit, dealId);
  else await applyDealAction(unit, dealId, timer.action, 'system', { cancelReason: timer.cancelReason });
}

export const dealSweepTasks: SweepTask[] = [
  createSweepTask({
    name: 'continueDealCancellations',
    buildQuery: buildDealCancellationsQuery,
    processDocument: (backend, now, { id }) => continueCancellation(backend, now, id),
  }),
  createSweepTask({
    name: 'runDealTimers',
    buildQuery: buildDueDealsQuery,
    processDocument: (backend, now, deal) =>
      UnitOfWork.run(backend, now, (unit) => runDealTimer(unit, deal.id)),
  }),
];
