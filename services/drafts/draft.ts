import * as z from 'zod';

import type { Refusal } from '@/shared/refusals';

/** The stored format. A later release must keep reading version 1. */
export const draftSchema = z.object({
  version: z.literal(1),
  /** Also the command id, which makes the draft publish exactly once. */
  id: z.string(),
  memberId: z.string(),
  commandName: z.enum(['publishRequest', 'publishOffer', 'publishTrip']),
  title: z.string(),
  /** The form's values as typed. */
  values: z.record(z.string(), z.unknown()),
  /** The validated command input, set when the member submits. */
  input: z.record(z.string(), z.unknown()).nullable(),
  photoIds: z.array(z.string()),
  /** `queued` awaits a connection. `sent` got no answer, so the server may already have published it. */
  status: z.enum(['editing', 'queued', 'sent', 'refused']),
  refusal: z.custom<Refusal>().nullable(),
  updatedAt: z.number(),
});

export type Draft = z.infer<typeof draftSchema>;
export type DraftCommandName = Draft['commandName'];

export function isSubmitted({ status }: Draft): boolean {
  return status === 'queued' || status === 'sent';
}
