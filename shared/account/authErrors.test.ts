import { AuthErrorCodes } from 'firebase/auth';
import { expect, test } from 'vitest';

import { convertAuthError } from './authErrors';

test('no Firebase Auth error shows its code or message', () => {
  for (const code of Object.values(AuthErrorCodes)) {
    const error = Object.assign(new Error(`Firebase: Error (${code}).`), { code });
    expect(convertAuthError(error).message).not.toMatch(/auth\/|firebase/i);
  }
});

test.each([
  [AuthErrorCodes.INVALID_LOGIN_CREDENTIALS, 'wrongCredentials'],
  [AuthErrorCodes.INVALID_PASSWORD, 'wrongCredentials'],
  [AuthErrorCodes.USER_DELETED, 'wrongCredentials'],
  [AuthErrorCodes.EMAIL_EXISTS, 'emailInUse'],
  [AuthErrorCodes.WEAK_PASSWORD, 'weakPassword'],
  [AuthErrorCodes.TOO_MANY_ATTEMPTS_TRY_LATER, 'tooManyAttempts'],
  [AuthErrorCodes.NETWORK_REQUEST_FAILED, 'signInUnreachable'],
  [AuthErrorCodes.USER_DISABLED, 'signInDisabled'],
  [AuthErrorCodes.INTERNAL_ERROR, 'signInFailed'],
])('%s becomes the refusal %s', (code, expectedCode) => {
  expect(convertAuthError({ code }).code).toBe(expectedCode);
});

test('an error without a code becomes the general refusal', () => {
  expect(convertAuthError(new TypeError('Network request failed')).code).toBe('signInFailed');
});
