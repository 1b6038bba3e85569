import { z } from 'zod';

import { type CommandTable, emptySchema } from '../commands/definition';
import { LIMITS } from '../limits';
import { countrySchema } from '../places/place';
import { idSchema } from '../store/id';
import { createOptionalTextSchema, createRequiredTextSchema } from '../text/schemas';

export const visibilitySchema = z.enum(['public', 'followers']);
export type Visibility = z.infer<typeof visibilitySchema>;

export const accountCommands = {
  saveProfile: {
    access: 'signedIn',
    input: z.object({
      displayName: createRequiredTextSchema('Name', LIMITS.displayNameLength),
      country: countrySchema,
      avatarUrl: idSchema.nullable().default(null),
      bio: createOptionalTextSchema('Bio', LIMITS.bioLength).default(''),
      interests: z
        .array(createRequiredTextSchema('An interest', LIMITS.interestLength))
        .max(LIMITS.interestCount, `Choose at most ${LIMITS.interestCount} interests`)
        .default([]),
    }),
    result: emptySchema,
  },
} satisfies CommandTable;
