import { AppleButtonStandIn } from '@/dev/signIn/AppleButtonStandIn';
import type { AppleSignIn } from '@/services/account/appleSignIn';

const APPLE_ID_CLAIMS = { sub: 'stand-in-apple-id', email: 'alex@example.com', email_verified: true };

/** Approves at once, as one fixed Apple ID. The Auth emulator accepts plain JSON claims as an identity token. */
export const appleSignInStandIn: AppleSignIn = {
  Button: AppleButtonStandIn,
  isAvailable: () => Promise.resolve(true),
  requestCredential: (hashedNonce) =>
    Promise.resolve({
      identityToken: JSON.stringify({ ...APPLE_ID_CLAIMS, nonce: hashedNonce }),
      authorizationCode: 'stand-in-authorization-code',
      fullName: 'Alex Appleseed',
    }),
  // The Auth emulator does not implement revocation.
  revokeAuthorization: () => Promise.resolve(),
};
