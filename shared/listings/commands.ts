import * as z from 'zod';

import { type CommandTable, emptySchema } from '../commands/definition';
import { LIMITS } from '../limits';
import { idSchema } from '../store/id';
import { offerInputSchema, requestInputSchema } from './schemas';

export const listingCommands = {
  publishRequest: {
    access: 'activeMember',
    input: requestInputSchema,
    result: z.object({ requestId: idSchema }),
    rateLimit: 'listings',
  },
  editRequest: {
    access: 'activeMember',
    input: requestInputSchema.safeExtend({ requestId: idSchema }),
    result: emptySchema,
  },
  deleteRequest: { access: 'member', input: z.object({ requestId: idSchema }), result: emptySchema },
  publishOffer: {
    access: 'activeMember',
    input: offerInputSchema,
    result: z.object({ offerId: idSchema }),
    rateLimit: 'listings',
  },
  editOffer: {
    access: 'activeMember',
    input: offerInputSchema.safeExtend({
      offerId: idSchema,
      /** The stock when the editor opened, so that units sold since then stay sold. */
      previousQtyAvailable: z.int().min(0).max(LIMITS.quantity),
    }),
    result: emptySchema,
  },
  deleteOffer: { access: 'member', input: z.object({ offerId: idSchema }), result: emptySchema },
} satisfies CommandTable;

export const PUBLISH_COMMAND_NAMES = { request: 'publishRequest', offer: 'publishOffer' } as const;
