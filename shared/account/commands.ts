import * as z from 'zod';

import { type CommandTable, emptySchema } from '../commands/definition';
import { LIMITS } from '../limits';
import { countrySchema } from '../places/place';
import { idSchema } from '../store/id';
import { createOptionalTextSchema, createRequiredTextSchema } from '../text/schemas';
import { interestsSchema } from './interests';

const visibilitySchema = z.enum(['public', 'followers']);
export type Visibility = z.infer<typeof visibilitySchema>;

/** The money that keeps an account from being deleted, and the route where the member can settle it. */
const deletionBlockerSchema = z.object({ message: z.string(), link: z.string() });
export type DeletionBlocker = z.infer<typeof deletionBlockerSchema>;

/** A suspended member keeps their privacy rights, so no command here needs `activeMember`. */
export const accountCommands = {
  saveProfile: {
    access: 'signedIn',
    input: z.object({
      displayName: createRequiredTextSchema('Name', LIMITS.displayNameLength),
      country: countrySchema,
      avatarUrl: idSchema.nullable().default(null),
      bio: createOptionalTextSchema('Bio', LIMITS.bioLength).default(''),
      interests: interestsSchema.default([]),
    }),
    result: emptySchema,
  },
  setVisibility: {
    access: 'member',
    input: z.object({ visibility: visibilitySchema }),
    result: emptySchema,
  },
  createDataExport: {
    access: 'member',
    input: emptySchema,
    result: z.object({ url: z.string() }),
    skipsReceipt: true,
  },
  checkAccountDeletion: {
    access: 'member',
    input: emptySchema,
    result: z.object({ blocker: deletionBlockerSchema.nullable() }),
    skipsReceipt: true,
  },
  /** Needs no profile, so that someone who abandons Profile setup can still remove their sign-in. */
  deleteAccount: {
    access: 'signedIn',
    input: emptySchema,
    result: emptySchema,
    requiresRecentSignIn: true,
    skipsReceipt: true,
  },
} satisfies CommandTable;
