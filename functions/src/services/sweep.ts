import type { Backend } from '@/functions/src/backend';
import { accountSweepTasks } from '@/functions/src/services/account/sweepTasks';
import { dealSweepTasks } from '@/functions/src/services/deals/sweepTasks';
import { listingSweepTasks } from '@/functions/src/services/listings/sweepTasks';
import { moderationSweepTasks } from '@/functions/src/services/moderation/sweepTasks';
import { moneySweepTasks } from '@/functions/src/services/money/sweepTasks';
import { tripSweepTasks } from '@/functions/src/services/trips/sweepTasks';

/** Money comes first, so that a payment that has arrived funds its deal before a timer can cancel it. */
const SWEEP_TASKS = [
  ...moneySweepTasks,
  ...dealSweepTasks,
  ...listingSweepTasks,
  ...tripSweepTasks,
  ...moderationSweepTasks,
  ...accountSweepTasks,
];

/** Runs every timer that is due at `now`, and finishes interrupted work. */
export async function runSweep(backend: Backend, now: number): Promise<{ failureCount: number }> {
  let failureCount = 0;
  for (const runTask of SWEEP_TASKS) failureCount += await runTask(backend, now);
  return { failureCount };
}
