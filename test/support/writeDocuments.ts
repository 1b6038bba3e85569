import type { Firestore } from 'firebase-admin/firestore';

const WRITE_BATCH_SIZE = 500;

/** Writes `documentsByPath` in batches, without commands. */
export async function writeDocuments(firestore: Firestore, documentsByPath: Record<string, object>) {
  const entries = Object.entries(documentsByPath);
  for (let start = 0; start < entries.length; start += WRITE_BATCH_SIZE) {
    const batch = firestore.batch();
    for (const [path, fields] of entries.slice(start, start + WRITE_BATCH_SIZE)) {
      batch.set(firestore.doc(path), fields);
    }
    await batch.commit();
  }
}
