import { LIFETIMES_MS } from '@/dev/standIns/paypal/lifetimes';
import { createResourceId } from '@/dev/standIns/paypal/state';

export interface TokenStore {
  /** Returns the body of an OAuth token response. */
  issueToken: () => object;
  isAuthorized: (authorizationHeader: string | undefined) => boolean;
  expireTokens: () => void;
}

export function createTokenStore(now: () => number): TokenStore {
  const expiryByHeader = new Map<string, number>();
  return {
    issueToken() {
      const token = `A21${createResourceId()}`;
      expiryByHeader.set(`Bearer ${token}`, now() + LIFETIMES_MS.accessToken);
      return { access_token: token, token_type: 'Bearer', expires_in: LIFETIMES_MS.accessToken / 1000 };
    },
    isAuthorized: (authorizationHeader = '') => now() < (expiryByHeader.get(authorizationHeader) ?? 0),
    expireTokens: () => {
      expiryByHeader.clear();
    },
  };
}
