import { expect } from 'vitest';

import { setMemberRole } from '@/scripts/moderators/setMemberRole';
import type { User } from '@/shared/account/documents';
import { REASON, test } from '@/test/functions/moderation/fixtures';
import { expectRefusal } from '@/test/functions/support/fixtures';
import type { TestBackend } from '@/test/functions/support/testBackend';
import { suspendMember } from '@/test/scenarios/moderation';

const EMAIL = 'ana@example.com';

function createAuthUser(server: TestBackend, uid: string, emailVerified = true) {
  return server.backend.auth.createUser({ uid, email: EMAIL, emailVerified });
}

function setRole(server: TestBackend, role: User['role']) {
  return setMemberRole(server.backend, { email: EMAIL, role, reason: REASON });
}

async function readRole(server: TestBackend) {
  const { uid, customClaims } = await server.backend.auth.getUserByEmail(EMAIL);
  return {
    hasClaim: customClaims?.moderator === true,
    role: (await server.readDocument('users', uid))?.role,
  };
}

test('granting sets the claim and the document', async ({ server, buyer }) => {
  await createAuthUser(server, buyer.id);
  await setRole(server, 'moderator');
  expect(await readRole(server)).toEqual({ hasClaim: true, role: 'moderator' });
});

test('removing clears the claim and the document', async ({ server, buyer }) => {
  await createAuthUser(server, buyer.id);
  await setRole(server, 'moderator');
  await setRole(server, 'member');
  expect(await readRole(server)).toEqual({ hasClaim: false, role: 'member' });
});

test('a repeated grant is logged once', async ({ server, buyer }) => {
  await createAuthUser(server, buyer.id);
  expect([await setRole(server, 'moderator'), await setRole(server, 'moderator')]).toEqual([true, false]);
  expect(await server.readCollection('auditEntries')).toMatchObject([
    { action: 'grantModerator', moderatorId: null, memberIds: [buyer.id], reason: REASON },
  ]);
});

test('a second run completes a grant that set only the claim', async ({ server, buyer }) => {
  await createAuthUser(server, buyer.id);
  await server.backend.auth.setCustomUserClaims(buyer.id, { moderator: true });
  await setRole(server, 'moderator');
  expect(await readRole(server)).toEqual({ hasClaim: true, role: 'moderator' });
});

test('an unknown e-mail address is named in the error', async ({ server }) => {
  await expect(setRole(server, 'moderator')).rejects.toThrow(`No account has the e-mail address ${EMAIL}.`);
});

test('an account without a profile is refused', async ({ server }) => {
  await createAuthUser(server, 'member1');
  await expect(setRole(server, 'moderator')).rejects.toThrow('has not finished Profile setup');
});

test('an unverified e-mail address is refused', async ({ server, buyer }) => {
  await createAuthUser(server, buyer.id, false);
  await expect(setRole(server, 'moderator')).rejects.toThrow('is not verified');
});

test('a suspended member is refused', async ({ server, moderator, otherMember, buyer }) => {
  await createAuthUser(server, buyer.id);
  await suspendMember(moderator, otherMember, buyer.id);
  await expect(setRole(server, 'moderator')).rejects.toThrow('is suspended');
});

test.for([
  ['decideDispute', { disputeId: 'dispute1', decision: 'refund', reason: REASON }],
  ['dismissReports', { caseId: 'case1', reason: REASON }],
  ['takeDownReportedListing', { caseId: 'case1', reason: REASON }],
  [
    'suspendMember',
    { memberId: 'member1', source: { collection: 'reportCases', id: 'case1' }, reason: REASON },
  ],
  ['liftSuspension', { memberId: 'member1', reason: REASON }],
] as const)('%s needs the moderator role', async ([name, input], { buyer }) => {
  await expectRefusal(buyer.runCommand(name, input), 'moderatorRequired');
});
