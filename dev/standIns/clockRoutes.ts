import { Hono } from 'hono';

import { clockOffsetSchema } from '@/dev/standIns/clock';

/** Reads and moves `clock`. Its offset lives in this server because each function has its own process. */
export function createClockRoutes(clock: { offsetMs: number }): Hono {
  return new Hono()
    .get('/', (context) => context.json(clock))
    .post('/', async (context) => {
      const change = clockOffsetSchema.safeParse(await context.req.json().catch(() => null));
      if (!change.success) return context.text('Expected {"offsetMs": <integer to add>}.', 400);
      clock.offsetMs += change.data.offsetMs;
      return context.json(clock);
    });
}
