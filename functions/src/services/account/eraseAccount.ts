import type { Backend } from '@/functions/src/backend';
import {
  COLLECTION_NAMES,
  type CollectionRule,
  listCollectionRules,
  readMemberPage,
} from '@/functions/src/services/account/memberDocuments';
import { findSignInRecord } from '@/functions/src/services/account/signInRecord';
import { runBatches } from '@/functions/src/store/runBatches';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import { DAY_MS } from '@/shared/limits';
import type { CollectionName } from '@/shared/store/collections';

/** Bounds the time that one erasure takes from a command or a sweep. The next sweep continues it. */
const MAX_PAGES_PER_RUN = 100;
/** The deletion record refuses the member's ID tokens, so it must outlast them. They are valid for an hour. */
const RECORD_RETENTION_MS = DAY_MS;

const ERASURE_RULES = COLLECTION_NAMES.flatMap(listCollectionRules).filter(
  ({ onDelete }) => onDelete !== 'keep',
);

function getStepName({ collection, field }: CollectionRule<CollectionName>): string {
  return `${collection}.${field}`;
}

/** Erases one page and records the progress in the same transaction. Resolves to true once nothing is left. */
async function eraseNextPage(unit: UnitOfWork, memberId: string): Promise<boolean> {
  const { completedSteps, cursor } = await unit.require('accountDeletions', memberId);
  const rule = ERASURE_RULES.find((candidate) => !completedSteps.includes(getStepName(candidate)));
  if (!rule) {
    unit.update('accountDeletions', memberId, { resumeAt: null, deleteAt: unit.now + RECORD_RETENTION_MS });
    return true;
  }

  const step = getStepName(rule);
  const afterPath = cursor?.step === step ? cursor.documentPath : null;
  const { matches, lastPath } = await readMemberPage(unit.backend.firestore, rule, memberId, afterPath);
  for (const match of matches) {
    if (typeof rule.onDelete === 'function') await rule.onDelete(unit, match);
    else unit.delete(rule.collection, match.document.id);
  }

  const progress = lastPath
    ? { cursor: { step, documentPath: lastPath } }
    : { cursor: null, completedSteps: [...completedSteps, step] };
  unit.update('accountDeletions', memberId, progress);
  return false;
}

/** Starts or continues the erasure that `deleteAccount` recorded. It is idempotent. */
export async function eraseAccount(backend: Backend, now: number, memberId: string): Promise<void> {
  if (await findSignInRecord(backend, memberId)) await backend.auth.deleteUser(memberId);

  await runBatches(backend, now, MAX_PAGES_PER_RUN, (unit) => eraseNextPage(unit, memberId));
}
