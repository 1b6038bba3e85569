import { randomUUID } from 'expo-crypto';
import { FunctionsError, httpsCallableFromURL } from 'firebase/functions';

import { connectionStore, recheckConnection } from '@/services/connection';
import { getFirebase } from '@/services/firebase';
import { findPendingPhotos, pendingPhotos } from '@/services/photos/pendingPhotos';
import { sessionStore } from '@/services/session';
import {
  type CommandName,
  type CommandPayload,
  type CommandResult,
  getCallableName,
} from '@/shared/commands/table';
import { DURATIONS } from '@/shared/limits';
import { createRefusal, type Refusal } from '@/shared/refusals';

export type CommandOutcome<Name extends CommandName> =
  { ok: true; value: CommandResult<Name> } | { ok: false; refusal: Refusal };

export function createId(): string {
  return randomUUID();
}

interface CommandCall<Name extends CommandName> {
  name: Name;
  input: CommandPayload<Name>;
  commandId: string;
  /** The member who was signed in when the command was issued. */
  senderId: string | null | undefined;
}

function getServerRefusal(error: unknown): Refusal | null {
  const isRefusal = error instanceof FunctionsError && error.code === 'functions/failed-precondition';
  return isRefusal ? (error.details as Refusal) : null;
}

async function callFunction<Name extends CommandName>({
  senderId,
  ...envelope
}: CommandCall<Name>): Promise<CommandOutcome<Name>> {
  const { auth, functions, settings } = getFirebase();
  await auth.authStateReady();
  // The member may have signed out during a photo upload. The command must not run as the next member.
  if (auth.currentUser?.uid !== senderId) return { ok: false, refusal: createRefusal('noReply') };

  const callable = httpsCallableFromURL<unknown, CommandResult<Name>>(
    functions,
    `${settings.functionsUrl}/${getCallableName(envelope.name)}`,
    { timeout: DURATIONS.clientCommandTimeout },
  );
  try {
    const { data } = await callable(envelope);
    return { ok: true, value: data };
  } catch (error) {
    const refusal = getServerRefusal(error);
    // The SDK omits an expired ID token that it fails to refresh, so `signInRequired` is a network failure.
    if (refusal && refusal.code !== 'signInRequired') return { ok: false, refusal };
    recheckConnection();
    return { ok: false, refusal: createRefusal('noReply') };
  }
}

async function uploadPhotosAndCall<Name extends CommandName>(
  call: CommandCall<Name>,
): Promise<CommandOutcome<Name>> {
  for (const [photoId, photo] of findPendingPhotos(call.input)) {
    if (photo.isUploaded) continue;
    const input = { photoId, base64: photo.base64 };
    const upload = await callFunction({
      name: 'uploadPhoto',
      input,
      commandId: photoId,
      senderId: call.senderId,
    });
    if (!upload.ok) return upload;
    photo.isUploaded = true;
  }
  return callFunction(call);
}

/**
 * Sends one command, after uploading the pending photos that `input` refers to. It never rejects.
 * The refusal `noReply` means that the command may have run, so a retry must pass the same `commandId`.
 */
export async function sendCommand<Name extends CommandName>(
  name: Name,
  input: CommandPayload<Name>,
  commandId: string = createId(),
): Promise<CommandOutcome<Name>> {
  if (connectionStore.getState().isOffline) return { ok: false, refusal: createRefusal('offline') };

  const call = { name, input, commandId, senderId: sessionStore.getState().memberId };
  const photos = findPendingPhotos(input);
  const hasEarlierUpload = photos.some(([, photo]) => photo.isUploaded);
  let outcome = await uploadPhotosAndCall(call);

  // The upload of an earlier attempt expires after `DURATIONS.unattachedPhoto`.
  if (hasEarlierUpload && !outcome.ok && outcome.refusal.code === 'photoUnavailable') {
    for (const [, photo] of photos) photo.isUploaded = false;
    outcome = await uploadPhotosAndCall(call);
  }
  if (outcome.ok) for (const [photoId] of photos) pendingPhotos.delete(photoId);
  return outcome;
}
