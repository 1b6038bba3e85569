import { Hono } from 'hono';
import * as z from 'zod';

import { moveDevClock, readClockOffset } from '@/dev/standIns/clock';

const clockChangeSchema = z.object({ offsetMs: z.int() });

/** Lets a developer read and move the dev clock, to try the timers. */
export function createClockRoutes(): Hono {
  return new Hono()
    .get('/', (context) => context.json({ offsetMs: readClockOffset() }))
    .post('/', async (context) => {
      const change = clockChangeSchema.safeParse(await context.req.json().catch(() => null));
      if (!change.success) return context.text('Expected {"offsetMs": <integer to add>}.', 400);
      await moveDevClock(change.data.offsetMs);
      return context.json({ offsetMs: readClockOffset() });
    });
}
