import { randomBytes, randomUUID } from 'node:crypto';

import type { Backend } from '@/functions/src/backend';
import type { Caller } from '@/functions/src/commands/access';
import { executeCommand } from '@/functions/src/commands/executeCommand';
import type { CommandPayload } from '@/shared/commands/table';
import type { CommandClient } from '@/test/support/commandClient';

export interface TestMemberOptions extends Partial<CommandPayload<'saveProfile'>> {
  id?: string;
  isModerator?: boolean;
}

export interface TestMember extends CommandClient {
  /** The member's token claims. A test may change them. */
  caller: Caller;
}

export async function createTestMember(
  backend: Backend,
  options: TestMemberOptions = {},
): Promise<TestMember> {
  const { id = randomBytes(14).toString('hex'), isModerator = false, ...profile } = options;
  const caller = { memberId: id, hasModeratorClaim: isModerator, signInAge: 0 };
  const member: TestMember = {
    id,
    caller,
    runCommand: (name, input, commandId = randomUUID()) =>
      executeCommand(backend, caller, { name, commandId, input }) as Promise<never>,
  };

  await member.runCommand('saveProfile', { displayName: 'Test Member', country: 'PT', ...profile });
  if (isModerator) await backend.firestore.doc(`users/${id}`).update({ role: 'moderator' });
  return member;
}
