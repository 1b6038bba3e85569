import type { Firestore } from 'firebase-admin/firestore';

import type { Backend } from '@/functions/src/backend';
import {
  COLLECTION_NAMES,
  listCollectionRules,
  type MemberPage,
  readMemberPage,
} from '@/functions/src/services/account/memberDocuments';
import { findSignInRecord } from '@/functions/src/services/account/signInRecord';
import { createDownloadLink } from '@/functions/src/services/downloadLinks';
import { readPhotoFile } from '@/functions/src/services/photos/photoFiles';
import { readDocument } from '@/functions/src/store/read';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { CommandResult } from '@/shared/commands/table';
import type { CollectionName } from '@/shared/store/collections';

export const DATA_EXPORT_FUNCTION = 'dataExport';

const ABOUT_TEXT = [
  'This is what Valisa stores about you.',
  'Times are milliseconds since 1 January 1970, UTC. Amounts are in the smallest unit of their currency.',
  'The address of each photo works for as long as this link does.',
];

export function createDataExport(unit: UnitOfWork, memberId: string): CommandResult<'createDataExport'> {
  return {
    url: createDownloadLink(unit, { ownerId: memberId, functionName: DATA_EXPORT_FUNCTION, parameters: {} }),
  };
}

/** Names each field, because the record also holds the password hash. */
async function readSignInDetails(backend: Backend, memberId: string): Promise<object | null> {
  const record = await findSignInRecord(backend, memberId);
  if (!record) return null;
  const { email, emailVerified, displayName, metadata, providerData } = record;
  return { email, emailVerified, displayName, ...metadata.toJSON(), providers: providerData };
}

async function* iterateExportedDocuments(
  firestore: Firestore,
  collection: CollectionName,
  memberId: string,
  exportUrl: string,
): AsyncGenerator<object> {
  for (const rule of listCollectionRules(collection)) {
    const { onExport } = rule;
    if (onExport === 'omit') continue;
    let afterPath: string | null = null;
    do {
      const page: MemberPage<CollectionName> = await readMemberPage(firestore, rule, memberId, afterPath);
      yield* page.matches.map((match) => ({
        path: match.snapshot.ref.path,
        ...(onExport === 'include' ? match.document : onExport(match)),
        ...(collection === 'photos' && { url: `${exportUrl}&photoId=${match.document.id}` }),
      }));
      afterPath = page.lastPath;
    } while (afterPath);
  }
}

function formatJson(value: unknown): string {
  return JSON.stringify(value, null, 2);
}

/** Yields one JSON object in chunks, with an array for each collection in which the member has documents. */
export async function* generateDataExport(
  backend: Backend,
  memberId: string,
  exportUrl: string,
): AsyncGenerator<string> {
  yield `{\n"about": ${formatJson(ABOUT_TEXT)},\n"signIn": ${formatJson(await readSignInDetails(backend, memberId))}`;
  for (const collection of COLLECTION_NAMES) {
    let isArrayOpen = false;
    for await (const document of iterateExportedDocuments(
      backend.firestore,
      collection,
      memberId,
      exportUrl,
    )) {
      yield (isArrayOpen ? ', ' : `,\n"${collection}": [`) + formatJson(document);
      isArrayOpen = true;
    }
    if (isArrayOpen) yield ']';
  }
  yield '\n}\n';
}

/** Returns the full-size JPEG, or null unless `memberId` uploaded the photo. */
export async function readExportedPhoto(
  backend: Backend,
  memberId: string,
  photoId: string,
): Promise<Uint8Array | null> {
  const photo = await readDocument(backend.firestore, 'photos', photoId);
  return photo?.ownerId === memberId ? readPhotoFile(backend, photoId, 'full') : null;
}
