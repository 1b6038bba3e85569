import * as z from 'zod';

import type { RateLimitName } from '../limits';

/**
 * Who may run a command. Each level includes the requirements of the one before:
 * `signedIn` needs no profile, `member` may be suspended, `activeMember` may not.
 */
export type CommandAccess = 'signedIn' | 'member' | 'activeMember' | 'moderator';

export type CallableName = 'command' | 'photoCommand';

export interface CommandDefinition {
  access: CommandAccess;
  input: z.ZodType;
  result: z.ZodType<object>;
  /** Counts each successful run against this limit. */
  rateLimit?: RateLimitName;
  /** Requires a sign-in within `DURATIONS.recentSignIn`. */
  requiresRecentSignIn?: true;
  /** Stores no receipt, so a retry runs again. For commands that only read, or whose result is a secret. */
  skipsReceipt?: true;
  /** Defaults to `command`. */
  callable?: CallableName;
}

export type CommandTable = Record<string, CommandDefinition>;

export const emptySchema = z.object({});
export type EmptyResult = z.infer<typeof emptySchema>;
