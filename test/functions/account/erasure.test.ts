import { expect, onTestFinished, vi } from 'vitest';

import { UnitOfWork } from '@/functions/src/store/unitOfWork';
import { HOUR_MS, LIMITS } from '@/shared/limits';
import { seedMessages } from '@/test/functions/account/seedMessages';
import { deliverMessageTriggers, readChatSummary } from '@/test/functions/chat/messageTrigger';
import { expectRefusal, test } from '@/test/functions/support/fixtures';
import type { TestBackend } from '@/test/functions/support/testBackend';
import type { TestMember } from '@/test/functions/support/testMember';
import { sendText } from '@/test/scenarios/chat';
import { makeOffer, playDeal } from '@/test/scenarios/deals';
import { publishRequest } from '@/test/scenarios/listings';
import { suspendMember } from '@/test/scenarios/moderation';
import { SAMPLE_PAYOUT_METHODS } from '@/test/scenarios/money';
import { uploadPhoto } from '@/test/scenarios/photos';

/** Commits the deletion, and fails its erasure at the first step. */
async function deleteAccountDuringAuthOutage(server: TestBackend, member: TestMember) {
  vi.spyOn(server.backend.auth, 'getUsers').mockRejectedValueOnce(new Error('Firebase Auth is unavailable'));
  await member.runCommand('deleteAccount', {});
}

async function runLaterSweep(server: TestBackend) {
  server.advanceTime(HOUR_MS);
  expect(await server.runSweep()).toEqual({ failureCount: 0 });
}

async function countTextMessages(server: TestBackend) {
  return (await server.readCollection('messages')).filter(({ kind }) => kind === 'text').length;
}

test('a traveler’s deletion cancels their agreed deal and reopens the buyer’s request', async ({
  server,
}) => {
  const [buyer, traveler] = [await server.createMember(), await server.createMember()];
  const dealId = await playDeal(buyer, traveler, 'agreed');

  await traveler.runCommand('deleteAccount', {});

  expect(await server.readDocument('deals', dealId)).toMatchObject({
    state: 'cancelled',
    cancelReason: 'memberUnavailable',
  });
  expect(await server.readCollection('requests')).toMatchObject([{ state: 'open' }]);
});

test('the other party keeps a past deal, their receipt and the stars they received', async ({ server }) => {
  const [buyer, traveler] = [await server.createMember(), await server.createMember()];
  const dealId = await playDeal(buyer, traveler, 'delivered', {
    request: { photos: [await uploadPhoto(buyer)] },
  });
  await buyer.runCommand('rateDeal', { dealId, stars: 4, text: 'Thanks from Ana' });

  await buyer.runCommand('deleteAccount', {});

  const deal = await server.readDocument('deals', dealId);
  expect(deal).toMatchObject({ state: 'delivered', total: 12_000, handoverPlace: 'Removed', photoId: null });
  expect(await server.readCollection('photos')).toMatchObject([{ id: deal?.proofUrl }]);
  expect(await server.readCollection('ratings')).toMatchObject([{ stars: 4, text: '' }]);
});

test('the other member keeps their own messages in a shared thread', async ({ server }) => {
  const [member, other] = [await server.createMember(), await server.createMember()];
  await sendText(other, { recipientId: member.id }, 'Question');
  await sendText(member, { recipientId: other.id }, 'Answer');
  await deliverMessageTriggers(server);

  await member.runCommand('deleteAccount', {});

  const messages = (await server.readCollection('messages')).sort(
    (left, right) => left.createdAt - right.createdAt,
  );
  expect(messages).toMatchObject([{ text: 'Question' }, { text: 'Message removed', senderId: null }]);
  expect(await readChatSummary(server, other.id)).toMatchObject({ preview: 'Message removed' });
});

test('deletion corrects the follow counts of other members', async ({ server }) => {
  const [member, other] = [await server.createMember(), await server.createMember()];
  await member.runCommand('followMember', { memberId: other.id });
  await other.runCommand('followMember', { memberId: member.id });

  await member.runCommand('deleteAccount', {});

  expect(await server.readCollection('followCounts')).toEqual([
    { id: other.id, followerCount: 0, followingCount: 0 },
  ]);
});

test('a suspended member can delete their account', async ({ server }) => {
  const [member, reporter] = [await server.createMember(), await server.createMember()];
  await suspendMember(await server.createMember({ isModerator: true }), reporter, member.id);

  await member.runCommand('deleteAccount', {});

  expect(await server.readCollection('suspensions')).toEqual([]);
});

test('the token of a deleted account creates nothing', async ({ server }) => {
  const member = await server.createMember();
  await member.runCommand('deleteAccount', {});

  await expectRefusal(
    member.runCommand('saveProfile', { displayName: 'Ana', country: 'PT' }),
    'accountDeleted',
  );
  await expectRefusal(uploadPhoto(member), 'accountDeleted');
  await expectRefusal(member.runCommand('setPayoutMethod', SAMPLE_PAYOUT_METHODS.bank), 'accountDeleted');
  await expectRefusal(publishRequest(member), 'accountDeleted');
});

test('the sweep removes a sign-in that the command could not', async ({ server }) => {
  const member = await server.createMember();
  await server.backend.auth.createUser({ uid: member.id });
  await deleteAccountDuringAuthOutage(server, member);
  expect((await server.backend.auth.listUsers()).users).toHaveLength(1);

  await runLaterSweep(server);

  expect((await server.backend.auth.listUsers()).users).toEqual([]);
});

test('the sweep resumes an erasure that failed between two pages', async ({ server }) => {
  const member = await server.createMember();
  await seedMessages(server, member.id, 2 * LIMITS.queryLimit);
  // The first page holds the deal thread's messages, and the second the direct thread's.
  const { setAtPath } = UnitOfWork.prototype;
  const writeSpy = vi.spyOn(UnitOfWork.prototype, 'setAtPath').mockImplementation(function (
    this: UnitOfWork,
    path,
    fields,
  ) {
    if (path.startsWith('threads/')) throw new Error('Firestore is unavailable');
    setAtPath.call(this, path, fields);
  });
  onTestFinished(() => writeSpy.mockRestore());
  await member.runCommand('deleteAccount', {});
  expect(await countTextMessages(server)).toBe(LIMITS.queryLimit);

  writeSpy.mockRestore();
  await runLaterSweep(server);

  expect(await countTextMessages(server)).toBe(0);
  expect(await server.readDocument('accountDeletions', member.id)).toMatchObject({ resumeAt: null });
});

test('a deal opened on a listing that was not erased yet is cancelled', async ({ server }) => {
  const [buyer, traveler] = [await server.createMember(), await server.createMember()];
  const requestId = await publishRequest(buyer);
  await deleteAccountDuringAuthOutage(server, buyer);
  const { dealId } = await makeOffer(traveler, requestId);

  await runLaterSweep(server);

  expect(await server.readDocument('deals', dealId)).toMatchObject({
    state: 'cancelled',
    pendingProposal: null,
  });
});
