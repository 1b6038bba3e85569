import type { AppleSignIn } from '@/services/account/appleSignIn';
import { requireCurrentUser } from '@/services/account/currentUser';
import { sendCommand } from '@/services/commands';
import { RefusalError } from '@/shared/refusals';

/** Revokes Apple's token first, because the revocation needs an account that still exists. */
export async function requestAccountDeletion(
  appleSignIn: AppleSignIn,
  appleAuthorizationCode: string | null,
): Promise<void> {
  if (appleAuthorizationCode) {
    const user = await requireCurrentUser();
    await appleSignIn.revokeAuthorization(appleAuthorizationCode, await user.getIdToken());
  }
  const outcome = await sendCommand('deleteAccount', {});
  if (!outcome.ok) throw new RefusalError(outcome.refusal);
}
