import { Hono } from 'hono';

import type { NotificationEvent } from '@/shared/inbox/notifier';

const MAX_EVENTS_PER_MEMBER = 20;

/** Queues the notifications that functions send, until the member's app drains them. */
export function createOutboxRoutes(): Hono {
  const eventsByUserId = new Map<string, NotificationEvent[]>();
  return new Hono()
    .post('/:userId', async (context) => {
      const userId = context.req.param('userId');
      const event = await context.req.json<NotificationEvent>();
      eventsByUserId.set(
        userId,
        [...(eventsByUserId.get(userId) ?? []), event].slice(-MAX_EVENTS_PER_MEMBER),
      );
      return context.json(event, 201);
    })
    .post('/:userId/drain', (context) => {
      const userId = context.req.param('userId');
      const events = eventsByUserId.get(userId) ?? [];
      eventsByUserId.delete(userId);
      return context.json(events);
    });
}
