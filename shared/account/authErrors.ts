import * as z from 'zod';

import { createRefusal, type Refusal, RefusalError } from '../refusals';

const codedErrorSchema = z.object({ code: z.string() });

const WRONG_CREDENTIALS = createRefusal('wrongCredentials');
const INVALID_EMAIL = { ...createRefusal('invalidEmail'), field: 'email' };
const WEAK_PASSWORD = { ...createRefusal('weakPassword'), field: 'newPassword' };

/** An unknown e-mail and a wrong password share a refusal, so that sign-in does not reveal who is a member. */
const REFUSAL_BY_ERROR_CODE: Record<string, Refusal> = {
  'auth/invalid-credential': WRONG_CREDENTIALS,
  'auth/user-not-found': WRONG_CREDENTIALS,
  'auth/wrong-password': WRONG_CREDENTIALS,
  'auth/invalid-email': INVALID_EMAIL,
  'auth/invalid-new-email': INVALID_EMAIL,
  'auth/email-already-in-use': { ...createRefusal('emailInUse'), field: 'email' },
  'auth/weak-password': WEAK_PASSWORD,
  'auth/password-does-not-meet-requirements': WEAK_PASSWORD,
  'auth/too-many-requests': createRefusal('tooManyAttempts'),
  'auth/quota-exceeded': createRefusal('tooManyAttempts'),
  'auth/user-disabled': createRefusal('signInDisabled'),
  'auth/user-token-expired': createRefusal('signInExpired'),
  'auth/invalid-user-token': createRefusal('signInExpired'),
  'auth/requires-recent-login': createRefusal('recentSignInRequired'),
  'auth/network-request-failed': createRefusal('signInUnreachable'),
  'auth/timeout': createRefusal('signInUnreachable'),
  'auth/operation-not-allowed': createRefusal('signInMethodUnavailable'),
  'auth/admin-restricted-operation': createRefusal('signInMethodUnavailable'),
  'auth/account-exists-with-different-credential': createRefusal('passwordSignInRequired'),
  'auth/user-mismatch': createRefusal('appleIdMismatch'),
};

/** Converts any error from Firebase Auth or Apple's dialog to a refusal. The error's own message is never used. */
export function convertAuthError(error: unknown): Refusal {
  if (error instanceof RefusalError) return error.refusal;
  const errorCode = codedErrorSchema.safeParse(error).data?.code ?? '';
  return REFUSAL_BY_ERROR_CODE[errorCode] ?? createRefusal('signInFailed');
}

export function isCredentialError(error: unknown): boolean {
  return convertAuthError(error).code === 'wrongCredentials';
}
