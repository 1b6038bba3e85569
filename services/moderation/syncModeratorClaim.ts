import { getFirebase } from '@/services/firebase';

/** Refreshes the ID token if its claim disagrees with the member's role. By itself that takes up to an hour. */
export async function syncModeratorClaim(hasModeratorRole: boolean): Promise<void> {
  const { auth } = getFirebase();
  await auth.authStateReady();
  const user = auth.currentUser;
  if (!user) return;
  const { claims } = await user.getIdTokenResult();
  const hasModeratorClaim = claims.moderator === true;
  if (hasModeratorClaim !== hasModeratorRole) await user.getIdToken(true);
}
