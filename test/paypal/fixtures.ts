import { onTestFinished } from 'vitest';

import { startStandIn, type RunningStandIn, type StartOptions } from '@/test/paypal/startStandIn';

interface TestStandIn extends RunningStandIn {
  advanceClock: (durationMs: number) => void;
}

/** Starts a stand-in with its own clock, and closes it when the current test finishes. */
export async function setUpStandIn(options?: StartOptions): Promise<TestStandIn> {
  let currentTime = Date.UTC(2027, 0, 1);
  const standIn = await startStandIn({ now: () => currentTime, ...options });
  onTestFinished(standIn.close);
  return {
    ...standIn,
    advanceClock(durationMs) {
      currentTime += durationMs;
    },
  };
}
