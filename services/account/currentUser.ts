import { EmailAuthProvider, onIdTokenChanged, signOut, type User } from 'firebase/auth';

import { APPLE_PROVIDER_ID } from '@/services/account/appleSignIn';
import { discardOutbox } from '@/services/chat/outboxStore';
import { discardAllDrafts } from '@/services/drafts/draftStore';
import { getFirebase } from '@/services/firebase';
import { throwRefusal } from '@/shared/refusals';

/** What Firebase Auth stores about the signed-in member. */
export interface SignInDetails {
  email: string | null;
  hasVerifiedEmail: boolean;
  hasPassword: boolean;
  hasAppleId: boolean;
  /** The name that Apple sent with the first sign-in. */
  suggestedName: string | null;
}

function getSignInDetails(user: User): SignInDetails {
  const providerIds = user.providerData.map(({ providerId }) => providerId);
  return {
    email: user.email,
    hasVerifiedEmail: user.emailVerified,
    hasPassword: providerIds.includes(EmailAuthProvider.PROVIDER_ID),
    hasAppleId: providerIds.includes(APPLE_PROVIDER_ID),
    suggestedName: user.displayName,
  };
}

/** The screens start from the saved member id, so Firebase Auth may still be restoring its user. */
export async function requireCurrentUser(): Promise<User> {
  const { auth } = getFirebase();
  await auth.authStateReady();
  return auth.currentUser ?? throwRefusal('signInRequired');
}

/** Calls `listener` now and after each reload of the user. Returns the function that unsubscribes. */
export function watchSignInDetails(listener: (details: SignInDetails | null) => void): () => void {
  return onIdTokenChanged(getFirebase().auth, (user) => listener(user && getSignInDetails(user)));
}

export async function reloadSignInDetails(): Promise<void> {
  const user = await requireCurrentUser();
  await user.reload();
}

/** The session's listener then clears the member's cache. Their drafts and unsent messages stay. */
export function signOutMember(): Promise<void> {
  return signOut(getFirebase().auth);
}

export async function signOutDeletedMember(): Promise<void> {
  await Promise.allSettled([discardAllDrafts(), discardOutbox()]);
  await signOutMember();
}
