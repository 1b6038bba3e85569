import * as z from 'zod';

import { type CommandTable, emptySchema } from '../commands/definition';
import { idSchema } from '../store/id';

export const photoCommands = {
  /** The phone makes the id, `${memberId}_${uuid}`, so that a draft can refer to a photo before it is uploaded. */
  uploadPhoto: {
    access: 'signedIn',
    input: z.object({ photoId: idSchema, base64: z.string() }),
    result: emptySchema,
    rateLimit: 'photos',
    skipsReceipt: true,
    callable: 'photoCommand',
  },
} satisfies CommandTable;
