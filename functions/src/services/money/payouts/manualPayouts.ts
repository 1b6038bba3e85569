import {
  completePayout,
  dispatchPayout,
  failPayout,
} from '@/functions/src/services/money/payouts/payoutOutcome';
import { assertNoPayoutRef, decryptPayoutRef } from '@/functions/src/services/money/payouts/payoutSecrets';
import { requestPayout } from '@/functions/src/services/money/payouts/requestPayout';
import { returnRefund } from '@/functions/src/services/money/refunds/closeRefund';
import { writeAuditEntry } from '@/functions/src/services/moderation/auditLog';
import { assertNoConflictOfInterest } from '@/functions/src/services/moderation/conflictOfInterest';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { EmptyResult } from '@/shared/commands/definition';
import type { CommandInput, CommandResult } from '@/shared/commands/table';
import type { AuditEntry } from '@/shared/moderation/documents';
import { formatAmount } from '@/shared/money/amount';
import type { Payout, Refund } from '@/shared/money/documents';
import { throwRefusal } from '@/shared/refusals';

function describeForAudit(
  { id, ownerId, amount, currency }: Payout | Refund,
  collection: 'payouts' | 'refunds' = 'payouts',
): Pick<AuditEntry, 'memberIds' | 'subjectPath' | 'summary'> {
  return {
    memberIds: [ownerId],
    subjectPath: `${collection}/${id}`,
    summary: formatAmount(amount, currency),
  };
}

function formatSentReason(transferRef: string): string {
  return `Sent with the reference ${transferRef}`;
}

async function requireManualPayout(unit: UnitOfWork, moderatorId: string, payoutId: string): Promise<Payout> {
  const payout = await unit.require('payouts', payoutId);
  if (!payout.isManual) throwRefusal('notFound');
  assertNoConflictOfInterest(moderatorId, [payout.ownerId]);
  return payout;
}

function assertClaimedBy(payout: Payout, moderatorId: string): void {
  if (payout.status !== 'pending') throwRefusal('payoutFinished');
  if (payout.claimedBy === null) throwRefusal('payoutNotClaimed');
  if (payout.claimedBy !== moderatorId) throwRefusal('payoutClaimedByOther');
}

/** A claim never expires, since its holder may have sent the money. It ends when they stop being a moderator. */
async function isClaimedByOther(
  unit: UnitOfWork,
  { claimedBy }: Payout,
  moderatorId: string,
): Promise<boolean> {
  if (claimedBy === null || claimedBy === moderatorId) return false;
  const claimant = await unit.get('users', claimedBy);
  return claimant?.role === 'moderator' && !claimant.suspended;
}

/** Reserves a payout for one moderator and returns its full destination. Each call is logged. */
export async function claimPayout(
  unit: UnitOfWork,
  moderatorId: string,
  { payoutId }: CommandInput<'claimPayout'>,
): Promise<CommandResult<'claimPayout'>> {
  const payout = await requireManualPayout(unit, moderatorId, payoutId);
  if (payout.status !== 'pending') throwRefusal('payoutFinished');
  if (await isClaimedByOther(unit, payout, moderatorId)) throwRefusal('payoutClaimedByOther');
  unit.update('payouts', payoutId, { claimedBy: moderatorId });
  writeAuditEntry(unit, { ...describeForAudit(payout), action: 'claimPayout', moderatorId, reason: null });
  if (payout.method === 'paypal') return { payoutRef: null };
  return { payoutRef: decryptPayoutRef(unit, await unit.require('payoutSecrets', payoutId)) };
}

export async function markPayoutSent(
  unit: UnitOfWork,
  moderatorId: string,
  { payoutId, transferRef }: CommandInput<'markPayoutSent'>,
): Promise<EmptyResult> {
  assertClaimedBy(await requireManualPayout(unit, moderatorId, payoutId), moderatorId);
  await assertNoPayoutRef(unit, payoutId, transferRef);
  const payout = unit.update('payouts', payoutId, { providerRef: transferRef });
  await dispatchPayout(unit, payout, 0);
  await completePayout(unit, payout);
  writeAuditEntry(unit, {
    ...describeForAudit(payout),
    action: 'markPayoutSent',
    moderatorId,
    reason: formatSentReason(transferRef),
  });
  return {};
}

/** Puts back in the member's wallet a payout that could not be sent, or that was sent and came back. */
export async function markPayoutFailed(
  unit: UnitOfWork,
  moderatorId: string,
  { payoutId, reason }: CommandInput<'markPayoutFailed'>,
): Promise<EmptyResult> {
  const payout = await requireManualPayout(unit, moderatorId, payoutId);
  if (payout.status !== 'sent') assertClaimedBy(payout, moderatorId);
  await assertNoPayoutRef(unit, payout.status === 'sent' ? payout.ownerId : payoutId, reason);
  await failPayout(unit, payout, reason);
  writeAuditEntry(unit, { ...describeForAudit(payout), action: 'markPayoutFailed', moderatorId, reason });
  return {};
}

/** Withdraws the balance of a suspended member, who cannot, to that member's own payout method. */
export async function payOutBalance(
  unit: UnitOfWork,
  moderatorId: string,
  { memberId, currency, reason }: CommandInput<'payOutBalance'>,
): Promise<CommandResult<'payOutBalance'>> {
  const member = await unit.require('users', memberId);
  if (!member.suspended) throwRefusal('payoutNeedsSuspension');
  const { payoutId } = await requestPayout(unit, memberId, { currency, amount: null, shownFee: null });
  const payout = await unit.require('payouts', payoutId);
  writeAuditEntry(unit, { ...describeForAudit(payout), action: 'payOutBalance', moderatorId, reason });
  return { payoutId };
}

/** Records that a moderator has sent the money of a deleted account back to its sender. */
export async function markRefundReturned(
  unit: UnitOfWork,
  moderatorId: string,
  { refundId, transferRef }: CommandInput<'markRefundReturned'>,
): Promise<EmptyResult> {
  const refund = await unit.require('refunds', refundId);
  if (refund.dealId)
    assertNoConflictOfInterest(moderatorId, (await unit.require('deals', refund.dealId)).memberIds);
  if (refund.status !== 'awaiting_moderator') throwRefusal('payoutFinished');
  await returnRefund(unit, refund, transferRef);
  writeAuditEntry(unit, {
    ...describeForAudit(refund, 'refunds'),
    action: 'markRefundReturned',
    moderatorId,
    reason: formatSentReason(transferRef),
  });
  return {};
}
