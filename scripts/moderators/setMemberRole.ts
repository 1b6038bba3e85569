import { type Auth, FirebaseAuthError, type UserRecord } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { Backend } from '@/functions/src/backend';
import { readDocument } from '@/functions/src/store/read';
import { ScriptError } from '@/scripts/runScript';
import type { User } from '@/shared/account/documents';
import type { AuditEntry } from '@/shared/moderation/documents';

export interface RoleChange {
  email: string;
  role: User['role'];
  reason: string;
}

async function getAccountByEmail(auth: Auth, email: string): Promise<UserRecord> {
  try {
    return await auth.getUserByEmail(email);
  } catch (error) {
    const isMissing = error instanceof FirebaseAuthError && error.code === 'auth/user-not-found';
    throw isMissing ? new ScriptError(`No account has the e-mail address ${email}.`) : error;
  }
}

async function writeRole(
  firestore: Firestore,
  memberId: string,
  { role, reason }: RoleChange,
): Promise<void> {
  const userReference = firestore.collection('users').doc(memberId);
  const entryReference = firestore.collection('auditEntries').doc();
  const entry: AuditEntry = {
    id: entryReference.id,
    action: role === 'moderator' ? 'grantModerator' : 'removeModerator',
    moderatorId: null,
    memberIds: [memberId],
    subjectPath: userReference.path,
    summary: null,
    reason,
    createdAt: Date.now(),
  };
  await firestore.batch().update(userReference, { role }).create(entryReference, entry).commit();
}

/**
 * Sets the custom claim and the member's document, and logs the change. Access needs both, so a run that
 * fails halfway grants nothing, and a second run completes it. Returns false when there was nothing to change.
 */
export async function setMemberRole(
  { auth, firestore }: Pick<Backend, 'auth' | 'firestore'>,
  change: RoleChange,
): Promise<boolean> {
  const { email, role } = change;
  const isGrant = role === 'moderator';
  const { uid, emailVerified, customClaims } = await getAccountByEmail(auth, email);
  const user = await readDocument(firestore, 'users', uid);
  if (!user) throw new ScriptError(`${email} has not finished Profile setup.`);
  if (user.role === role && (customClaims?.moderator === true) === isGrant) return false;

  // Anyone can sign up with an address that is not theirs.
  if (isGrant && !emailVerified)
    throw new ScriptError(`${email} is not verified. Its owner can verify it in Settings.`);
  if (isGrant && user.suspended) throw new ScriptError(`${email} is suspended. Lift the suspension first.`);

  // The claim comes first, because the app refreshes its token when it sees the document change.
  await auth.setCustomUserClaims(uid, { ...customClaims, moderator: isGrant });
  await writeRole(firestore, uid, change);
  return true;
}
