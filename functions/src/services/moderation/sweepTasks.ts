import { runJob } from '@/functions/src/services/moderation/jobs';
import { createSweepTask, type SweepTask } from '@/functions/src/services/sweepTask';
import { buildModerationJobsQuery } from '@/shared/moderation/queries';

export const moderationSweepTasks: SweepTask[] = [
  createSweepTask({
    name: 'resumeModerationJobs',
    buildQuery: buildModerationJobsQuery,
    processDocument: runJob,
  }),
];
