import { hasAccount } from '@/functions/src/services/inbox/hasAccount';
import { deleteFollow } from '@/functions/src/services/people/followRecords';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { EmptyResult } from '@/shared/commands/definition';
import type { CommandInput } from '@/shared/commands/table';
import { LIMITS } from '@/shared/limits';
import { getRelationId } from '@/shared/people/relationId';
import { throwRefusal } from '@/shared/refusals';

export async function blockMember(
  unit: UnitOfWork,
  ownerId: string,
  { memberId: blockedId }: CommandInput<'blockMember'>,
): Promise<EmptyResult> {
  if (ownerId === blockedId) throwRefusal('ownProfile');
  const [blockList, isMember] = await Promise.all([
    unit.get('blockLists', ownerId),
    hasAccount(unit, blockedId),
  ]);
  if (!isMember) throwRefusal('notFound');
  const blockedIds = blockList?.blockedIds ?? [];
  if (blockedIds.includes(blockedId)) return {};
  if (blockedIds.length >= LIMITS.blockedMemberCount) throwRefusal('blockListFull');

  unit.set('blocks', { id: getRelationId(ownerId, blockedId), ownerId, blockedId, createdAt: unit.now });
  unit.set('blockLists', { id: ownerId, blockedIds: [...blockedIds, blockedId] });
  // Sequential, because both calls change the same two `followCounts` documents.
  await deleteFollow(unit, ownerId, blockedId);
  await deleteFollow(unit, blockedId, ownerId);
  return {};
}

export async function unblockMember(
  unit: UnitOfWork,
  ownerId: string,
  { memberId: blockedId }: CommandInput<'unblockMember'>,
): Promise<EmptyResult> {
  const blockList = await unit.get('blockLists', ownerId);
  unit.delete('blocks', getRelationId(ownerId, blockedId));
  if (blockList) {
    unit.update('blockLists', ownerId, { blockedIds: blockList.blockedIds.filter((id) => id !== blockedId) });
  }
  return {};
}
