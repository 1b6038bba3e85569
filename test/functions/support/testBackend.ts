import { randomBytes } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';

import type { Backend } from '@/functions/src/backend';
import { runSweep } from '@/functions/src/services/sweep';
import { readDocument } from '@/functions/src/store/read';
import { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { NotificationEvent } from '@/shared/inbox/notifier';
import type { CollectionName } from '@/shared/store/collections';
import { decodeSnapshot } from '@/shared/store/decodeSnapshot';
import type { MemoryFirestore } from '@/test/functions/support/memoryFirestore';
import { createTestMember, type TestMemberOptions } from '@/test/functions/support/testMember';
import { startStandIn } from '@/test/paypal/startStandIn';
import { SAMPLE_OPERATOR_SETTINGS } from '@/test/samples/operatorSettings';
import { clearEmulatorProject, readEmulatorVersions } from '@/test/support/firestoreEmulator';

const HANDOVER_CODE_KEY = randomBytes(32).toString('base64');
const PAYOUT_KEY = randomBytes(32).toString('base64');

interface TestBackendOptions {
  /** Replaces the Firestore emulator. */
  memory?: MemoryFirestore;
  startTime?: number;
}

/**
 * Builds the real services in this process, over an empty emulator project of their own,
 * with their own PayPal stand-in and a clock that moves only through `advanceTime`.
 */
export async function createTestBackend({ memory, startTime = Date.now() }: TestBackendOptions = {}) {
  const projectId = `demo-${randomBytes(8).toString('hex')}`;
  const app = initializeApp({ projectId }, projectId);
  let now = startTime;
  const paypal = await startStandIn({ now: () => now, timeoutMs: 3000 });
  const notifications: { userId: string; event: NotificationEvent }[] = [];

  const backend: Backend = {
    firestore: memory ? (memory as unknown as Firestore) : getFirestore(app),
    auth: getAuth(app),
    paypal: paypal.client,
    notifier: { send: async (userId, event) => void notifications.push({ userId, event }) },
    getTime: async () => now,
    settings: {
      functionsUrl: `${paypal.url}/functions`,
      appUrls: ['valisa://'],
      handoverCodeKey: HANDOVER_CODE_KEY,
      payoutKeys: [PAYOUT_KEY],
      operator: SAMPLE_OPERATOR_SETTINGS,
    },
  };

  return {
    projectId,
    backend,
    paypal: paypal.controls,
    notifications,
    getTime: () => now,
    advanceTime: (milliseconds: number) => void (now += milliseconds),
    createMember: (options?: TestMemberOptions) => createTestMember(backend, options),
    runSweep: () => runSweep(backend, now),
    runUnit: <Result>(work: (unit: UnitOfWork) => Result | Promise<Result>) =>
      UnitOfWork.run(backend, now, work),
    readDocument: <Name extends CollectionName>(collection: Name, id: string) =>
      readDocument(backend.firestore, collection, id),
    async readCollection<Name extends CollectionName>(collection: Name) {
      const { docs } = await backend.firestore.collectionGroup(collection).get();
      return docs.map((snapshot) => decodeSnapshot<Name>(snapshot));
    },
    /** Returns, by path, a value that changes whenever the document does. */
    readVersions: async (): Promise<Map<string, unknown>> =>
      memory ? new Map(memory.documents) : readEmulatorVersions(projectId),
    async dispose() {
      await paypal.close();
      if (!memory) await Promise.all([backend.firestore.terminate(), clearEmulatorProject(projectId)]);
      await deleteApp(app);
    },
  };
}

export type TestBackend = Awaited<ReturnType<typeof createTestBackend>>;
