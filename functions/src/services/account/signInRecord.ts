import type { UserRecord } from 'firebase-admin/auth';

import type { Backend } from '@/functions/src/backend';

/** Returns the member's record in Firebase Auth, which holds their e-mail, or null once it is deleted. */
export async function findSignInRecord({ auth }: Backend, memberId: string): Promise<UserRecord | null> {
  const { users } = await auth.getUsers([{ uid: memberId }]);
  return users[0] ?? null;
}
