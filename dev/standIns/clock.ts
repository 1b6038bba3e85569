import * as z from 'zod';

import { requestStandIn } from '@/dev/standIns/request';

export const clockOffsetSchema = z.object({ offsetMs: z.int() });

/** Returns the time that the emulated functions see, in epoch milliseconds. */
export async function readDevClock(): Promise<number> {
  const { offsetMs } = clockOffsetSchema.parse(await requestStandIn('/clock'));
  return Date.now() + offsetMs;
}

export async function moveDevClock(offsetMs: number): Promise<void> {
  await requestStandIn('/clock', { offsetMs });
}
