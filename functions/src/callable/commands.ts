import { GrpcStatus } from 'firebase-admin/firestore';
import { type CallableRequest, HttpsError, onCall } from 'firebase-functions/https';

import type { FunctionRuntime } from '@/functions/src/backend';
import type { Caller } from '@/functions/src/commands/access';
import { executeCommand } from '@/functions/src/commands/executeCommand';
import type { CallableName } from '@/shared/commands/definition';
import { LIMITS, SECOND_MS } from '@/shared/limits';
import { createRefusal, type Refusal, RefusalError } from '@/shared/refusals';

const MAX_COMMAND_BYTES = 64 * 1024;
/** Leaves room for base64 and for a photo just over the limit, which then gets the refusal that names it. */
const MAX_PHOTO_COMMAND_BYTES = 2 * LIMITS.photoBytes;

function getCaller({ auth }: CallableRequest): Caller | null {
  if (!auth) return null;
  return {
    memberId: auth.uid,
    hasModeratorClaim: auth.token.moderator === true,
    signInAge: Date.now() - auth.token.auth_time * SECOND_MS,
  };
}

/** The client SDK appends the HTTP status to an error's message, so the refusal travels in `details`. */
function createHttpsError(refusal: Refusal): HttpsError {
  return new HttpsError('failed-precondition', refusal.code, refusal);
}

function isContentionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === GrpcStatus.ABORTED;
}

export function createCommandCallables({
  secrets,
  getBackend,
}: FunctionRuntime): Record<CallableName, unknown> {
  async function handleRequest(request: CallableRequest, maxBytes: number): Promise<object> {
    if (request.rawRequest.rawBody.length > maxBytes)
      throw createHttpsError(createRefusal('requestTooLarge'));
    try {
      return await executeCommand(getBackend(), getCaller(request), request.data);
    } catch (error) {
      if (error instanceof RefusalError) throw createHttpsError(error.refusal);
      if (isContentionError(error)) throw createHttpsError(createRefusal('serverBusy'));
      throw error;
    }
  }

  return {
    command: onCall({ secrets, memory: '512MiB' }, (request) => handleRequest(request, MAX_COMMAND_BYTES)),
    photoCommand: onCall({ secrets, memory: '2GiB', concurrency: 4 }, (request) =>
      handleRequest(request, MAX_PHOTO_COMMAND_BYTES),
    ),
  };
}
