import * as AppleAuthentication from 'expo-apple-authentication';
import Constants from 'expo-constants';
import type { ComponentType } from 'react';

import { getFirebase } from '@/services/firebase';
import { throwRefusal } from '@/shared/refusals';

export const APPLE_PROVIDER_ID = 'apple.com';

const REVOKE_TOKEN_URL = 'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken';

interface AppleCredential {
  identityToken: string;
  /** Needed to revoke Apple's token when the account is deleted. */
  authorizationCode: string;
  /** Apple sends the name only on the first sign-in. */
  fullName: string | null;
}

/** Apple's side of the sign-in. An entry point hands one in. */
export interface AppleSignIn {
  Button: ComponentType<AppleAuthentication.AppleAuthenticationButtonProps>;
  isAvailable(): Promise<boolean>;
  /** Resolves to null when the member cancels. */
  requestCredential(hashedNonce: string): Promise<AppleCredential | null>;
  /** `idToken` is the Firebase ID token of the account, which must still exist. */
  revokeAuthorization(authorizationCode: string, idToken: string): Promise<void>;
}

export const nativeAppleSignIn: AppleSignIn = {
  Button: AppleAuthentication.AppleAuthenticationButton,
  isAvailable: () => AppleAuthentication.isAvailableAsync(),

  async requestCredential(hashedNonce) {
    const { FULL_NAME, EMAIL } = AppleAuthentication.AppleAuthenticationScope;
    try {
      const { identityToken, authorizationCode, fullName } = await AppleAuthentication.signInAsync({
        nonce: hashedNonce,
        requestedScopes: [FULL_NAME, EMAIL],
      });
      if (!identityToken || !authorizationCode)
        throw new Error('Apple returned no identityToken or authorizationCode');
      const name = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
      return { identityToken, authorizationCode, fullName: name || null };
    } catch (error) {
      if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') return null;
      throw error;
    }
  },

  // The SDK's `revokeAccessToken` accepts only an access token, which Apple's native dialog does not return.
  async revokeAuthorization(authorizationCode, idToken) {
    const response = await fetch(`${REVOKE_TOKEN_URL}?key=${getFirebase().settings.firebase.apiKey}`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'X-Ios-Bundle-Identifier': Constants.expoConfig?.ios?.bundleIdentifier ?? '',
      },
      body: JSON.stringify({
        providerId: APPLE_PROVIDER_ID,
        tokenType: 'CODE',
        token: authorizationCode,
        idToken,
      }),
    });
    if (!response.ok) throwRefusal('appleRevocationFailed');
  },
};
