import { setTimeout as sleep } from 'node:timers/promises';

import { type DocumentReference, GrpcStatus } from 'firebase-admin/firestore';

import type { Backend } from '@/functions/src/backend';
import { hasGrpcStatus } from '@/functions/src/store/hasGrpcStatus';
import { SECOND_MS } from '@/shared/limits';

/** After this wait, the lock's holder is assumed to have crashed. */
const LOCK_TIMEOUT_MS = 10 * SECOND_MS;
const RETRY_INTERVAL_MS = 150;

/** Resolves to false when the lock already exists. */
async function tryCreateLock(lock: DocumentReference, now: number): Promise<boolean> {
  try {
    await lock.create({ createdAt: now });
    return true;
  } catch (error) {
    if (hasGrpcStatus(error, GrpcStatus.ALREADY_EXISTS)) return false;
    throw error;
  }
}

async function waitForLock(backend: Backend, lock: DocumentReference): Promise<void> {
  let now = await backend.getTime();
  const deadline = now + LOCK_TIMEOUT_MS;
  while (now < deadline && !(await tryCreateLock(lock, now))) {
    await sleep(RETRY_INTERVAL_MS);
    now = await backend.getTime();
  }
}

/**
 * Runs the callers of one `lockId` in turn, so that their transactions do not abort each other.
 * The lock is advisory: `work` also runs when the wait times out, so it must be safe to run concurrently.
 */
export async function runWithLock(
  backend: Backend,
  lockId: string,
  work: () => Promise<void>,
): Promise<void> {
  const lock = backend.firestore.doc(`locks/${lockId}`);
  await waitForLock(backend, lock);
  try {
    await work();
  } finally {
    await lock.delete();
  }
}
