import * as z from 'zod';

import { LIMITS } from '../limits';
import { normalizeEmail } from './normalizeEmail';
import { accountRefusals } from './refusals';

/** The limits of Firebase Auth. */
const MAX_EMAIL_LENGTH = 255;
const MAX_PASSWORD_LENGTH = 4096;

const email = z
  .string()
  .overwrite(normalizeEmail)
  .max(MAX_EMAIL_LENGTH, accountRefusals.invalidEmail)
  .regex(z.regexes.html5Email, accountRefusals.invalidEmail)
  // The HTML standard also accepts a domain without a dot.
  .regex(/@.+\./, accountRefusals.invalidEmail);

// A password is never trimmed or normalized.
const password = z.string().min(1, 'Enter your password');
const newPassword = z
  .string()
  .min(LIMITS.minPasswordLength, `Use at least ${LIMITS.minPasswordLength} characters`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH.toLocaleString('en')} characters`);

export const signInSchema = z.object({ email, password });
export const signUpSchema = z.object({ email, newPassword });
export const passwordResetSchema = z.object({ email });
export const reauthenticationSchema = z.object({ password });
export const emailChangeSchema = reauthenticationSchema.extend({ email });
export const passwordChangeSchema = reauthenticationSchema
  .extend({ newPassword })
  .refine((values) => values.newPassword !== values.password, {
    path: ['newPassword'],
    message: 'Choose a password that differs from your current one',
  });
