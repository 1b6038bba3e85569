/** These tests go through the callable on the running stack, with ID tokens that predate the decision. */
import { expect, test } from 'vitest';

import { setMemberRole } from '@/scripts/moderators/setMemberRole';
import { expectRefusal } from '@/test/functions/support/fixtures';
import { publishRequest } from '@/test/scenarios/listings';
import { suspendMember } from '@/test/scenarios/moderation';
import { createMember } from '@/test/support/account';
import { adminAuth, adminFirestore } from '@/test/support/admin';

test('a suspended member is refused at once, with their old token', async () => {
  const [moderator, reporter, member] = await Promise.all([
    createMember({ isModerator: true }),
    createMember(),
    createMember(),
  ]);
  const oldToken = await member.authUser.getIdToken();
  await suspendMember(moderator, reporter, member.id);

  await expectRefusal(publishRequest(member), 'accountSuspended');
  expect(await member.authUser.getIdToken()).toBe(oldToken);
});

test('a removed moderator is refused at once, with their old token', async () => {
  const [moderator, reporter, member] = await Promise.all([
    createMember({ isModerator: true }),
    createMember(),
    createMember(),
  ]);
  await suspendMember(moderator, reporter, member.id);
  await setMemberRole(
    { auth: adminAuth, firestore: adminFirestore },
    { email: moderator.email, role: 'member', reason: 'Left the team.' },
  );

  await expectRefusal(
    moderator.runCommand('liftSuspension', { memberId: member.id, reason: 'Appeal upheld.' }),
    'moderatorRequired',
  );
  expect((await moderator.authUser.getIdTokenResult()).claims.moderator).toBe(true);
});
