import type { Backend } from '@/functions/src/backend';
import { UnitOfWork } from '@/functions/src/store/unitOfWork';

/** Runs `processBatch` in one transaction after another, until it resolves to true or has run `maxBatchCount` times. */
export async function runBatches(
  backend: Backend,
  now: number,
  maxBatchCount: number,
  processBatch: (unit: UnitOfWork) => Promise<boolean>,
): Promise<void> {
  for (let batchCount = 0; batchCount < maxBatchCount; batchCount += 1) {
    const isComplete = await UnitOfWork.run(backend, now, processBatch);
    if (isComplete) return;
  }
}
