import { assertNotBlocked } from '@/functions/src/services/people/blockGuard';
import { notifyApprovedFollower, notifyFollowee } from '@/functions/src/services/people/followNotifications';
import {
  buildPendingFollow,
  createApprovedFollow,
  deleteFollow,
} from '@/functions/src/services/people/followRecords';
import { hasAccount } from '@/functions/src/services/inbox/hasAccount';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { EmptyResult } from '@/shared/commands/definition';
import type { CommandInput } from '@/shared/commands/table';
import { getRelationId } from '@/shared/people/relationId';
import { throwRefusal } from '@/shared/refusals';

export async function followMember(
  unit: UnitOfWork,
  followerId: string,
  { memberId: followeeId }: CommandInput<'followMember'>,
): Promise<EmptyResult> {
  if (followerId === followeeId) throwRefusal('ownProfile');
  const [followee, follow] = await Promise.all([
    unit.require('users', followeeId),
    unit.get('follows', getRelationId(followerId, followeeId)),
    assertNotBlocked(unit, followerId, followeeId),
  ]);
  if (followee.suspended) throwRefusal('memberUnavailable');
  if (follow?.status === 'approved') return {};

  if (followee.visibility === 'public') {
    await createApprovedFollow(unit, followerId, followeeId);
    await notifyFollowee(unit, followerId, followeeId, 'approved');
  } else if (!follow) {
    unit.set('follows', buildPendingFollow(followerId, followeeId, unit.now));
    await notifyFollowee(unit, followerId, followeeId, 'pending');
  }
  return {};
}

export async function unfollowMember(
  unit: UnitOfWork,
  followerId: string,
  { memberId: followeeId }: CommandInput<'unfollowMember'>,
): Promise<EmptyResult> {
  await deleteFollow(unit, followerId, followeeId);
  return {};
}

export async function approveFollower(
  unit: UnitOfWork,
  followeeId: string,
  { memberId: followerId }: CommandInput<'approveFollower'>,
): Promise<EmptyResult> {
  const [follow, hasFollowerAccount] = await Promise.all([
    unit.get('follows', getRelationId(followerId, followeeId)),
    hasAccount(unit, followerId),
  ]);
  if (!follow || !hasFollowerAccount) throwRefusal('followRequestWithdrawn');
  if (follow.status === 'approved') return {};

  await createApprovedFollow(unit, followerId, followeeId);
  await notifyApprovedFollower(unit, followerId, followeeId);
  return {};
}

export async function removeFollower(
  unit: UnitOfWork,
  followeeId: string,
  { memberId: followerId }: CommandInput<'removeFollower'>,
): Promise<EmptyResult> {
  await deleteFollow(unit, followerId, followeeId);
  return {};
}
