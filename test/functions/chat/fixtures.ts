import { test as baseTest } from '@/test/functions/support/fixtures';
import type { TestBackend } from '@/test/functions/support/testBackend';
import type { TestMember } from '@/test/functions/support/testMember';
import { makeOffer } from '@/test/scenarios/deals';
import { publishRequest } from '@/test/scenarios/listings';

interface ChatFixtures {
  sender: TestMember;
  recipient: TestMember;
  /** A `negotiating` deal that `sender` has opened as the traveler. */
  dealId: string;
}

export const test = baseTest.extend<ChatFixtures>({
  sender: async ({ server }, provide) => provide(await server.createMember({ displayName: 'Kenji' })),
  recipient: async ({ server }, provide) => provide(await server.createMember({ displayName: 'Ana' })),
  dealId: async ({ sender, recipient }, provide) => {
    const { dealId } = await makeOffer(sender, await publishRequest(recipient, { title: 'Matcha set' }));
    await provide(dealId);
  },
});

export function storeBlock(server: TestBackend, ownerId: string, blockedId: string) {
  return server.backend.firestore.doc(`blocks/${ownerId}_${blockedId}`).set({ ownerId, blockedId });
}

export function deleteAccountDocuments(server: TestBackend, memberId: string) {
  return server.runUnit((unit) => {
    unit.delete('users', memberId);
    unit.delete('profiles', memberId);
  });
}
