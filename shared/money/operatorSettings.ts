import { z } from 'zod';

/** The operator's receiving accounts and fees. */
export const operatorSettingsSchema = z.object({});

export type OperatorSettings = z.infer<typeof operatorSettingsSchema>;
