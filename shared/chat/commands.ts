import * as z from 'zod';

import { type CommandTable, emptySchema } from '../commands/definition';
import { LIMITS } from '../limits';
import { idSchema } from '../store/id';
import { createRequiredTextSchema } from '../text/schemas';
import { threadAddressSchema } from './thread';

export const messageTextSchema = createRequiredTextSchema('A message', LIMITS.messageLength);

/** The app chooses `messageId`, so that sending a message again never duplicates it. */
const envelopeSchema = z.object({ thread: threadAddressSchema, messageId: idSchema });
export type MessageEnvelope = z.infer<typeof envelopeSchema>;

// A suspended member may write in existing threads. The handler applies the suspension and the
// `conversations` rate limit only to a message that starts a direct thread.
export const chatCommands = {
  /** For a text that the rules do not let its author write, such as the first of a direct thread. */
  sendTextMessage: {
    access: 'member',
    input: envelopeSchema.extend({ text: messageTextSchema }),
    result: emptySchema,
  },
  sendPhotoMessage: {
    access: 'member',
    input: envelopeSchema.extend({ photoId: idSchema }),
    result: emptySchema,
  },
} satisfies CommandTable;
