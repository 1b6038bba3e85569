import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';

const UPDATED_DOCUMENT_IDS = ['first', 'second', 'third'];

/**
 * The baseline of the command benchmark: a signed-in call with one transaction of 3 reads and 6 writes.
 * It reads three documents in one round trip, rewrites them and creates three more.
 */
export const bareCallable = onCall(async ({ auth }) => {
  if (!auth) throw new HttpsError('unauthenticated', 'The request has no ID token');
  const firestore = getFirestore();
  const collection = firestore.collection(`benchmarks/${auth.uid}/transactions`);

  await firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...UPDATED_DOCUMENT_IDS.map((id) => collection.doc(id)));
    for (const snapshot of snapshots) {
      transaction.set(snapshot.ref, { updatedAt: Date.now() });
      transaction.set(collection.doc(), { createdAt: Date.now() });
    }
  });
  return {};
});
