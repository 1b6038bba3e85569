import { z } from 'zod';

import { type CommandTable, emptySchema } from '../commands/definition';
import { LIMITS } from '../limits';
import { countrySchema } from '../places/place';
import { idSchema } from '../store/id';
import { createOptionalTextSchema, createRequiredTextSchema } from '../text/schemas';
import { interestsSchema } from './interests';

const visibilitySchema = z.enum(['public', 'followers']);
export type Visibility = z.infer<typeof visibilitySchema>;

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
} satisfies CommandTable;
