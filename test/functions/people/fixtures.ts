import { getRelationId } from '@/shared/people/relationId';
import { test as baseTest } from '@/test/functions/support/fixtures';
import type { TestBackend } from '@/test/functions/support/testBackend';
import type { TestMember } from '@/test/functions/support/testMember';

export const test = baseTest.extend<{ ana: TestMember; kenji: TestMember }>({
  ana: async ({ server }, provide) =>
    provide(await server.createMember({ displayName: 'Ana', interests: ['Café'] })),
  kenji: async ({ server }, provide) =>
    provide(await server.createMember({ displayName: 'Kenji', interests: ['CAFE'] })),
});

export function readFollow(server: TestBackend, follower: TestMember, followee: TestMember) {
  return server.readDocument('follows', getRelationId(follower.id, followee.id));
}

export async function readCounts(server: TestBackend, member: TestMember) {
  const { followerCount = 0, followingCount = 0 } =
    (await server.readDocument('followCounts', member.id)) ?? {};
  return { followerCount, followingCount };
}

export async function readInbox(server: TestBackend, member: TestMember) {
  return (await server.readCollection('inboxItems')).filter(({ ownerId }) => ownerId === member.id);
}

export function markSuspended(server: TestBackend, member: TestMember) {
  return server.runUnit((unit) => unit.patch('users', member.id, { suspended: true }));
}
