import { eraseAccount } from '@/functions/src/services/account/eraseAccount';
import { createSweepTask, type SweepTask } from '@/functions/src/services/sweepTask';
import { buildInterruptedDeletionsQuery } from '@/shared/account/queries';

export const accountSweepTasks: SweepTask[] = [
  createSweepTask({
    name: 'resumeAccountDeletions',
    buildQuery: buildInterruptedDeletionsQuery,
    processDocument: (backend, now, deletion) => eraseAccount(backend, now, deletion.id),
  }),
];
