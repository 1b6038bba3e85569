import { eraseAccount } from '@/functions/src/services/account/eraseAccount';
import { cancelUnfundedDeals } from '@/functions/src/services/deals/cancelUnfundedDeals';
import { findMoneyDeletionBlocker } from '@/functions/src/services/money/memberAccount';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { DeletionBlocker } from '@/shared/account/commands';
import { buildEscrowDealQuery } from '@/shared/account/queries';
import type { EmptyResult } from '@/shared/commands/definition';
import type { CommandResult } from '@/shared/commands/table';
import { MINUTE_MS } from '@/shared/limits';
import { createRefusal, RefusalError } from '@/shared/refusals';

/** Gives the command's own run of the erasure time to finish before the sweep takes it over. */
const RESUME_DELAY_MS = MINUTE_MS;

async function findDeletionBlocker(unit: UnitOfWork, memberId: string): Promise<DeletionBlocker | null> {
  const [[deal], moneyBlocker] = await Promise.all([
    unit.query(buildEscrowDealQuery(memberId)),
    findMoneyDeletionBlocker(unit, memberId),
  ]);
  if (!deal) return moneyBlocker;
  const message =
    deal.state === 'disputed'
      ? `Your deal for “${deal.title}” is in dispute. It has to be settled first.`
      : `Your deal for “${deal.title}” is funded, and its money is still in escrow. Finish that deal first.`;
  return { message, link: `/deals/${deal.id}` };
}

export async function checkAccountDeletion(
  unit: UnitOfWork,
  memberId: string,
): Promise<CommandResult<'checkAccountDeletion'>> {
  return { blocker: await findDeletionBlocker(unit, memberId) };
}

/**
 * Checks for money, cancels the unfunded deals and removes the profile in one transaction, so a racing
 * payment either blocks the deletion or finds its deal cancelled. The rest is erased after the commit.
 */
export async function deleteAccount(unit: UnitOfWork, memberId: string): Promise<EmptyResult> {
  const blocker = await findDeletionBlocker(unit, memberId);
  if (blocker)
    throw new RefusalError({ ...createRefusal('deletionBlocked', blocker.message), link: blocker.link });

  unit.delete('users', memberId);
  unit.delete('profiles', memberId);
  await cancelUnfundedDeals(unit, { memberId }, 'memberUnavailable');
  unit.set('accountDeletions', {
    id: memberId,
    completedSteps: [],
    cursor: null,
    resumeAt: unit.now + RESUME_DELAY_MS,
    createdAt: unit.now,
    deleteAt: null,
  });
  unit.afterCommit(() => eraseAccount(unit.backend, unit.now, memberId));
  return {};
}
