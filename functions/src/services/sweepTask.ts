import { logger } from 'firebase-functions/logger';

import type { Backend } from '@/functions/src/backend';
import { iteratePages } from '@/functions/src/store/read';
import { SECOND_MS } from '@/shared/limits';
import type { CollectionName, DocumentOf } from '@/shared/store/collections';
import type { QuerySpec } from '@/shared/store/query';

/** Keeps one task's backlog from starving the tasks after it. The next sweep continues the backlog. */
const TASK_TIMEOUT_MS = 30 * SECOND_MS;

/** Resolves to the number of failures. It never rejects. */
export type SweepTask = (backend: Backend, now: number) => Promise<number>;

interface SweepTaskDefinition<Name extends CollectionName> {
  name: string;
  buildQuery: (now: number) => QuerySpec<Name>;
  /** `document` was read outside a transaction, so read it again before changing it. */
  processDocument: (backend: Backend, now: number, document: DocumentOf<Name>) => Promise<unknown>;
}

/** Creates a task that pages through the due documents. A document that fails is logged and skipped. */
export function createSweepTask<Name extends CollectionName>(
  definition: SweepTaskDefinition<Name>,
): SweepTask {
  return async (backend, now) => {
    const deadline = Date.now() + TASK_TIMEOUT_MS;
    let failureCount = 0;

    function recordFailure(error: unknown, documentId?: string): void {
      failureCount += 1;
      logger.error('Sweep task failed', error, { task: definition.name, documentId });
    }

    try {
      for await (const page of iteratePages(backend.firestore, definition.buildQuery(now))) {
        for (const document of page) {
          if (Date.now() > deadline) return failureCount;
          await definition
            .processDocument(backend, now, document)
            .catch((error: unknown) => recordFailure(error, document.id));
        }
      }
    } catch (error) {
      recordFailure(error);
    }
    return failureCount;
  };
}
