import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, getDoc, getDocs, limit, query, setLogLevel, where } from 'firebase/firestore';
import { onTestFinished, vi } from 'vitest';

import { readPhoto } from '@/functions/src/services/photos/readPhoto';
import { COMMAND_NAMES } from '@/shared/commands/table';
import { LIMITS } from '@/shared/limits';
import { RefusalError } from '@/shared/refusals';
import type { MemberHistory } from '@/test/functions/account/memberHistory';
import { readDatabase, type StoredDocument } from '@/test/functions/account/readers';
import type { TestBackend } from '@/test/functions/support/testBackend';
import type { TestMember } from '@/test/functions/support/testMember';

function ignorePermissionDenied(error: { code?: string }) {
  if (error.code !== 'permission-denied') throw error;
  return null;
}

/** Rules judge a list by its filters, so the narrowest query for a document is the one most likely allowed. */
function buildNarrowestFilters({ fields }: StoredDocument, readerId: string) {
  const entries = Object.entries(fields);
  const equalityFilters = entries
    .filter(([, value]) => typeof value === 'string' || typeof value === 'boolean')
    .map(([field, value]) => where(field, '==', value));
  const membershipFilters = entries
    .filter(([, value]) => Array.isArray(value) && value.includes(readerId))
    .map(([field]) => where(field, 'array-contains', readerId));
  return [...equalityFilters, ...membershipFilters.slice(0, 1)];
}

/** Tries to get and to list every stored document under firestore.rules, and returns what `reader` receives. */
export async function readThroughRules(server: TestBackend, reader: TestMember) {
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: server.projectId,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  onTestFinished(() => environment.cleanup());
  const firestore = environment
    .authenticatedContext(reader.id, { moderator: reader.caller.hasModeratorClaim })
    .firestore();

  const received = [];
  for (const document of await readDatabase(server)) {
    const reference = doc(firestore, document.path);
    const listQuery = query(
      reference.parent,
      ...buildNarrowestFilters(document, reader.id),
      limit(LIMITS.queryLimit),
    );
    const [snapshot, list] = await Promise.all([
      getDoc(reference).catch(ignorePermissionDenied),
      getDocs(listQuery).catch(ignorePermissionDenied),
    ]);
    received.push(
      snapshot?.data(),
      list?.docs.map((match) => match.data()),
    );
  }
  return received;
}

/** Sends every command with the ids of the member's documents, and returns each result or refusal. */
export async function readThroughCommands(reader: TestMember, ids: MemberHistory['ids']) {
  const replies = [];
  // `deleteAccount` would end the reader's access before the remaining commands are sent.
  for (const name of COMMAND_NAMES.filter((candidate) => candidate !== 'deleteAccount')) {
    const reply = await reader.runCommand(name, ids as never).catch((error: unknown) => {
      if (error instanceof RefusalError) return error.refusal;
      throw error;
    });
    replies.push(reply);
  }
  return replies;
}

/** Returns the keys of `photoIds` whose address serves the photo to the ID token of `reader`. */
export async function listReadablePhotos(
  { backend }: TestBackend,
  reader: TestMember,
  photoIds: MemberHistory['photoIds'],
) {
  const claims = { uid: reader.id, moderator: reader.caller.hasModeratorClaim };
  vi.spyOn(backend.auth, 'verifyIdToken').mockResolvedValue(claims as never);
  const readableKeys = [];
  for (const [key, photoId] of Object.entries(photoIds)) {
    if (await readPhoto(backend, photoId, 'full', 'id-token')) readableKeys.push(key);
  }
  return readableKeys;
}
