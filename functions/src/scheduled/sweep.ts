import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import type { FunctionRuntime } from '@/functions/src/backend';
import { runSweep } from '@/functions/src/services/sweep';

export function createSweepSchedule({ secrets, getBackend }: FunctionRuntime): ScheduleFunction {
  const options = { schedule: 'every 5 minutes', timeoutSeconds: 290, maxInstances: 1, secrets };
  return onSchedule({ ...options, memory: '512MiB' }, async () => {
    const backend = getBackend();
    await runSweep(backend, await backend.getTime());
  });
}
