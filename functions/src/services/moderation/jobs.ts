import type { Backend } from '@/functions/src/backend';
import { resolveReportsBatch } from '@/functions/src/services/moderation/reports/resolveReportsBatch';
import { syncSuspensionBatch } from '@/functions/src/services/moderation/suspensions/syncSuspensionBatch';
import { runBatches } from '@/functions/src/store/runBatches';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { ModerationJob } from '@/shared/moderation/documents';

/** Bounds the time that one job takes from a command or a sweep. The next sweep continues the job. */
const MAX_BATCHES_PER_RUN = 10;

/** Changes one page of documents and returns their number. Zero means that the job is complete. */
type BatchProcessor = (unit: UnitOfWork, subjectId: string) => Promise<number>;

const BATCH_PROCESSORS: Record<ModerationJob['kind'], BatchProcessor> = {
  syncSuspension: syncSuspensionBatch,
  resolveReports: resolveReportsBatch,
};

/** Runs each batch in a transaction of its own, and deletes the job in the one that finds nothing left. */
export function runJob(backend: Backend, now: number, job: ModerationJob): Promise<void> {
  return runBatches(backend, now, MAX_BATCHES_PER_RUN, async (unit) => {
    const changedCount = await BATCH_PROCESSORS[job.kind](unit, job.subjectId);
    if (changedCount === 0) unit.delete('moderationJobs', job.id);
    return changedCount === 0;
  });
}

/** Stores a job with the decision that causes it, and runs it after the commit. The sweep resumes it if that fails. */
export function startJob(unit: UnitOfWork, kind: ModerationJob['kind'], subjectId: string): void {
  const job = { id: `${kind}_${subjectId}`, kind, subjectId, createdAt: unit.now };
  unit.set('moderationJobs', job);
  unit.afterCommit(() => runJob(unit.backend, unit.now, job));
}
