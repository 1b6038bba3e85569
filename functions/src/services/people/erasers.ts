import type { MemberDocument } from '@/functions/src/services/account/dataRule';
import { unblockMember } from '@/functions/src/services/people/blocks';
import { deleteFollow } from '@/functions/src/services/people/followRecords';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';

/** Also corrects the other member's counts. */
export function eraseFollow(unit: UnitOfWork, { document }: MemberDocument<'follows'>): Promise<void> {
  return deleteFollow(unit, document.followerId, document.followeeId);
}

/** Also removes the deleted member from the block list of the block's owner. */
export async function eraseReceivedBlock(
  unit: UnitOfWork,
  { document }: MemberDocument<'blocks'>,
): Promise<void> {
  await unblockMember(unit, document.ownerId, { memberId: document.blockedId });
}
