import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import {
  type OAuthCredential,
  OAuthProvider,
  reauthenticateWithCredential,
  signInWithCredential,
  updateProfile,
} from 'firebase/auth';

import { APPLE_PROVIDER_ID, type AppleSignIn } from '@/services/account/appleSignIn';
import { requireCurrentUser } from '@/services/account/currentUser';
import { getFirebase } from '@/services/firebase';
import { isCredentialError } from '@/shared/account/authErrors';
import { throwRefusal } from '@/shared/refusals';

interface AppleAuthorization {
  credential: OAuthCredential;
  authorizationCode: string;
  fullName: string | null;
}

/** Apple signs the SHA-256 of the nonce into its token, and Firebase checks it against the raw nonce. */
async function requestAuthorization(appleSignIn: AppleSignIn): Promise<AppleAuthorization | null> {
  const rawNonce = randomUUID();
  const response = await appleSignIn.requestCredential(
    await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
  );
  if (!response) return null;
  const { identityToken, authorizationCode, fullName } = response;
  const credential = new OAuthProvider(APPLE_PROVIDER_ID).credential({ idToken: identityToken, rawNonce });
  return { credential, authorizationCode, fullName };
}

/** Firebase rejects an Apple token with the error code of a wrong password. */
function rethrowTokenError(error: unknown): never {
  if (isCredentialError(error)) throwRefusal('signInFailed');
  throw error;
}

/** Does nothing when the member cancels Apple's dialog. */
export async function signInWithApple(appleSignIn: AppleSignIn): Promise<void> {
  const authorization = await requestAuthorization(appleSignIn);
  if (!authorization) return;
  const { user } = await signInWithCredential(getFirebase().auth, authorization.credential).catch(
    rethrowTokenError,
  );
  if (!authorization.fullName) return;

  // Apple never sends the name again, so it is stored for a Profile setup that is finished later.
  await updateProfile(user, { displayName: authorization.fullName });
  await user.reload();
}

/** Resolves to Apple's authorization code, or to null when the member cancels the dialog. */
export async function reauthenticateWithApple(appleSignIn: AppleSignIn): Promise<string | null> {
  const authorization = await requestAuthorization(appleSignIn);
  if (!authorization) return null;
  await reauthenticateWithCredential(await requireCurrentUser(), authorization.credential).catch(
    rethrowTokenError,
  );
  return authorization.authorizationCode;
}
