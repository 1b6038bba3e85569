import * as AppleAuthentication from 'expo-apple-authentication';

export interface AppleCredential {
  identityToken: string;
  /** Needed to revoke Apple's token when the account is deleted. */
  authorizationCode: string;
  /** Apple sends the name only on the first sign-in. */
  fullName: string | null;
}

/** Apple's sign-in dialog. An entry point hands one in. */
export interface AppleSignIn {
  isAvailable(): Promise<boolean>;
  /** Resolves to null when the member cancels. */
  requestCredential(hashedNonce: string): Promise<AppleCredential | null>;
}

export const nativeAppleSignIn: AppleSignIn = {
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
};
