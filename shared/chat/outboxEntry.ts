import * as z from 'zod';

import { threadAddressSchema } from './thread';

/** A message that the sender's device keeps until the server has it. `id` becomes the message's id. */
export const outboxEntrySchema = z.object({
  id: z.string(),
  senderId: z.string(),
  thread: threadAddressSchema,
  content: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('text'), text: z.string() }),
    z.object({ kind: z.literal('photo'), photoId: z.string() }),
  ]),
  createdAt: z.number(),
  delivery: z.discriminatedUnion('status', [
    // `unanswered` is sent again on reconnect. `failed` waits for the sender to retry or discard it.
    z.object({ status: z.enum(['sending', 'sent', 'unanswered']) }),
    z.object({ status: z.literal('failed'), reason: z.string() }),
  ]),
});

export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

export function hasDeliveryFailed({ delivery }: OutboxEntry): boolean {
  return delivery.status === 'failed' || delivery.status === 'unanswered';
}
