import { randomUUID } from 'expo-crypto';
import { FunctionsError, httpsCallableFromURL } from 'firebase/functions';

import { connectionStore, recheckConnection } from '@/services/connection';
import { getFirebase } from '@/services/firebase';
import { findPendingPhotos, pendingPhotos } from '@/services/photos/pendingPhotos';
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

async function callFunction<Name extends CommandName>(
  name: Name,
  input: CommandPayload<Name>,
  commandId: string,
): Promise<CommandOutcome<Name>> {
  const { functions, settings } = getFirebase();
  const callable = httpsCallableFromURL<unknown, CommandResult<Name>>(
    functions,
    `${settings.functionsUrl}/${getCallableName(name)}`,
    { timeout: DURATIONS.clientCommandTimeout },
  );
  try {
    const { data } = await callable({ name, commandId, input });
    return { ok: true, value: data };
  } catch (error) {
    if (error instanceof FunctionsError && error.code === 'functions/failed-precondition') {
      return { ok: false, refusal: error.details as Refusal };
    }
    recheckConnection();
    return { ok: false, refusal: createRefusal('noReply') };
  }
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

  const photos = findPendingPhotos(input);
  for (const [photoId, photo] of photos) {
    if (photo.isUploaded) continue;
    const upload = await callFunction('uploadPhoto', { photoId, base64: photo.base64 }, photoId);
    if (!upload.ok) return upload;
    photo.isUploaded = true;
  }

  const outcome = await callFunction(name, input, commandId);
  if (outcome.ok) for (const [photoId] of photos) pendingPhotos.delete(photoId);
  return outcome;
}
