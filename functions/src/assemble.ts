import type { SecretParam } from 'firebase-functions/params';

import type { Backend, FunctionRuntime } from '@/functions/src/backend';
import { createCommandCallables } from '@/functions/src/callable/commands';
import { createAccountEndpoints } from '@/functions/src/http/account';
import { createMoneyEndpoints } from '@/functions/src/http/money';
import { createPhotoEndpoint } from '@/functions/src/http/photo';
import { createPingEndpoint } from '@/functions/src/http/ping';
import { createSweepSchedule } from '@/functions/src/scheduled/sweep';
import { createChatTriggers } from '@/functions/src/triggers/chat';
import { createPeopleTriggers } from '@/functions/src/triggers/people';

interface FunctionsOptions {
  secrets: SecretParam[];
  /** Called once per process, on the first invocation. */
  createBackend: () => Backend;
}

/** Creates every deployed function, keyed by its deployed name. */
export function createFunctions({ secrets, createBackend }: FunctionsOptions): Record<string, unknown> {
  let backend: Backend | undefined;
  const runtime: FunctionRuntime = { secrets, getBackend: () => (backend ??= createBackend()) };

  return {
    ...createCommandCallables(runtime),
    ...createAccountEndpoints(runtime),
    ...createMoneyEndpoints(runtime),
    ...createChatTriggers(runtime),
    ...createPeopleTriggers(runtime),
    photo: createPhotoEndpoint(runtime),
    ping: createPingEndpoint(),
    sweep: createSweepSchedule(runtime),
  };
}
