import * as z from 'zod';

import { type CommandTable, emptySchema } from '../commands/definition';
import { idSchema } from '../store/id';

const memberInputSchema = z.object({ memberId: idSchema });

const suggestionSchema = z.object({ memberId: z.string(), reasons: z.array(z.string()) });
export type Suggestion = z.infer<typeof suggestionSchema>;

/** Each command is idempotent. A suspended member can still end follows and block others. */
export const peopleCommands = {
  /** Creates a request when the member's profile is followers-only. */
  followMember: {
    access: 'activeMember',
    input: memberInputSchema,
    result: emptySchema,
    rateLimit: 'follows',
  },
  /** Also withdraws a request. */
  unfollowMember: { access: 'member', input: memberInputSchema, result: emptySchema },
  approveFollower: { access: 'member', input: memberInputSchema, result: emptySchema },
  /** Also declines a request. */
  removeFollower: { access: 'member', input: memberInputSchema, result: emptySchema },
  blockMember: { access: 'member', input: memberInputSchema, result: emptySchema },
  unblockMember: { access: 'member', input: memberInputSchema, result: emptySchema },
  suggestMembers: {
    access: 'member',
    input: emptySchema,
    result: z.object({ suggestions: z.array(suggestionSchema) }),
    skipsReceipt: true,
  },
} satisfies CommandTable;
