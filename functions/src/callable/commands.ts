import { GrpcStatus } from 'firebase-admin/firestore';
import { type CallableRequest, HttpsError, type HttpsFunction, onCall } from 'firebase-functions/https';
import * as z from 'zod';

import type { FunctionRuntime } from '@/functions/src/backend';
import type { Caller } from '@/functions/src/commands/access';
import { executeCommand } from '@/functions/src/commands/executeCommand';
import { parseJson } from '@/functions/src/services/paypal/responses';
import { hasGrpcStatus } from '@/functions/src/store/hasGrpcStatus';
import type { CallableName } from '@/shared/commands/definition';
import { LIMITS, SECOND_MS } from '@/shared/limits';
import { createRefusal, type Refusal, RefusalError, throwRefusal } from '@/shared/refusals';

const MAX_COMMAND_BYTES = 64 * 1024;
/** Leaves room for base64 and for a photo just over the limit, which then gets the refusal that names it. */
const MAX_PHOTO_COMMAND_BYTES = 2 * LIMITS.photoBytes;

const bodySchema = z.object({ data: z.unknown() });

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

/**
 * firebase-functions decodes a body recursively before the handler runs. Deep nesting or an unknown "@type" then
 * ends in `internal`, and the latter also logs the value. Commands are plain JSON, so it gets an empty body instead.
 */
function skipBodyDecoding(callable: HttpsFunction): HttpsFunction {
  const handleRequest = (...[request, response]: Parameters<HttpsFunction>): ReturnType<HttpsFunction> => {
    request.body = { data: null };
    return callable(request, response);
  };
  return Object.assign(handleRequest, callable);
}

function readCommand({ rawRequest }: CallableRequest, maxBytes: number): unknown {
  // Despite its type, `rawBody` is undefined for a request without a body.
  const rawBody = (rawRequest.rawBody as Buffer | undefined) ?? Buffer.alloc(0);
  if (rawBody.length > maxBytes) throwRefusal('requestTooLarge');
  return bodySchema.safeParse(parseJson(rawBody.toString())).data?.data;
}

export function createCommandCallables({
  secrets,
  getBackend,
}: FunctionRuntime): Record<CallableName, unknown> {
  async function handleRequest(request: CallableRequest, maxBytes: number): Promise<object> {
    try {
      return await executeCommand(getBackend(), getCaller(request), readCommand(request, maxBytes));
    } catch (error) {
      if (error instanceof RefusalError) throw createHttpsError(error.refusal);
      if (hasGrpcStatus(error, GrpcStatus.ABORTED)) throw createHttpsError(createRefusal('serverBusy'));
      throw error;
    }
  }

  return {
    command: skipBodyDecoding(
      onCall({ secrets, memory: '512MiB' }, (request) => handleRequest(request, MAX_COMMAND_BYTES)),
    ),
    photoCommand: skipBodyDecoding(
      onCall({ secrets, memory: '2GiB', concurrency: 4 }, (request) =>
        handleRequest(request, MAX_PHOTO_COMMAND_BYTES),
      ),
    ),
  };
}
