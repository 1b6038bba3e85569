import type { Backend } from '@/functions/src/backend';
import { createSweepTask, type SweepTask } from '@/functions/src/services/sweepTask';
import { UnitOfWork } from '@/functions/src/store/unitOfWork';
import { HOUR_MS } from '@/shared/limits';
import type { DocumentOf } from '@/shared/store/collections';
import type { QuerySpec } from '@/shared/store/query';

/** A document is checked again after this share of its age, so that old ones cost little. */
const BACKOFF_RATIO = 0.1;
const MAX_BACKOFF_MS = 6 * HOUR_MS;

type PolledCollection = 'payments' | 'refunds' | 'payouts' | 'chargebacks' | 'reconciliations';

async function postponeCheck(unit: UnitOfWork, collection: PolledCollection, id: string): Promise<void> {
  const document = await unit.get(collection, id);
  if (!document || document.nextCheckAt === null) return;
  const backoffMs = Math.min(Math.round((unit.now - document.createdAt) * BACKOFF_RATIO), MAX_BACKOFF_MS);
  unit.update(collection, id, { nextCheckAt: unit.now + backoffMs });
}

/** Creates a sweep task that repeats `checkDocument`, with backoff, until it clears the document's `nextCheckAt`. */
export function createPollingTask<Name extends PolledCollection>(
  name: string,
  buildQuery: (now: number) => QuerySpec<Name>,
  checkDocument: (backend: Backend, now: number, document: DocumentOf<Name>) => Promise<void>,
): SweepTask {
  return createSweepTask({
    name,
    buildQuery,
    async processDocument(backend, now, document) {
      await UnitOfWork.run(backend, now, (unit) =>
        postponeCheck(unit, buildQuery(now).collection, document.id),
      );
      await checkDocument(backend, now, document);
    },
  });
}
