import { DATA_EXPORT_FUNCTION, generateDataExport } from '@/functions/src/services/account/dataExport';
import { findDownloadGrant } from '@/functions/src/services/downloadLinks';
import type { TestBackend } from '@/test/functions/support/testBackend';
import type { CommandClient } from '@/test/support/commandClient';

/** Reads every document. The paths are discovered from the database, not from a list of collections. */
export async function readDatabase({ backend: { firestore }, readVersions }: TestBackend) {
  const paths = [...(await readVersions()).keys()];
  const snapshots = await firestore.getAll(...paths.map((path) => firestore.doc(path)));
  return snapshots.map((snapshot) => ({
    collection: snapshot.ref.parent.id,
    path: snapshot.ref.path,
    fields: snapshot.data() ?? {},
  }));
}

export type StoredDocument = Awaited<ReturnType<typeof readDatabase>>[number];

/** Returns the sorted names of the collections in which a document's path or fields contain `text`. */
export function listCollectionsContaining(documents: StoredDocument[], text: string) {
  const matches = documents.filter((document) => JSON.stringify(document).includes(text));
  return [...new Set(matches.map(({ collection }) => collection))].sort();
}

export function findExportGrant({ backend }: TestBackend, url: string) {
  return findDownloadGrant(backend, DATA_EXPORT_FUNCTION, new URL(url).searchParams.get('token'));
}

export async function readDataExport(server: TestBackend, member: CommandClient) {
  const { url } = await member.runCommand('createDataExport', {});
  const grant = await findExportGrant(server, url);
  if (!grant) throw new Error('createDataExport returned a URL without a grant');
  const chunks = await Array.fromAsync(generateDataExport(server.backend, grant.ownerId, url));
  return JSON.parse(chunks.join(''));
}
