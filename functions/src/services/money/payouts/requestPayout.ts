import { describePayout, postEntry } from '@/functions/src/services/money/ledger/postEntry';
import { settlePayout } from '@/functions/src/services/money/payouts/settlePayout';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { CommandInput, CommandResult } from '@/shared/commands/table';
import type { Payout } from '@/shared/money/documents';
import { creditAccount, debitAccount } from '@/shared/money/ledger';
import { planWithdrawal } from '@/shared/money/withdrawal';
import { RefusalError, throwRefusal } from '@/shared/refusals';

/** Moves releasable money into a payout, which PayPal sends after the commit or a moderator sends by hand. */
export async function requestPayout(
  unit: UnitOfWork,
  memberId: string,
  { currency, amount, shownFee }: CommandInput<'withdrawBalance'>,
): Promise<CommandResult<'withdrawBalance'>> {
  const [wallet, payoutMethod] = await Promise.all([
    unit.get('wallets', memberId),
    unit.get('payoutMethods', memberId),
  ]);
  const releasable = wallet?.balances[currency]?.releasable ?? 0;
  const request = { payoutMethod, currency, releasable, amount: amount ?? releasable, now: unit.now };
  const plan = planWithdrawal(unit.backend.settings.operator, request);
  if (!plan.ok) throw new RefusalError(plan.refusal);
  if (shownFee !== null && shownFee !== plan.payout.fee) throwRefusal('feeChanged');

  const isManual = plan.payout.method !== 'paypal';
  const payout: Payout = {
    ...plan.payout,
    id: unit.createId(),
    ownerId: memberId,
    currency,
    status: 'pending',
    isManual,
    needsModerator: isManual,
    claimedBy: null,
    providerIssue: null,
    providerRef: null,
    message: null,
    nextCheckAt: isManual ? null : unit.now,
    createdAt: unit.now,
  };
  unit.set('payouts', payout);
  // The payout keeps its own copy, so that a later change of the payout method cannot redirect it.
  unit.set('payoutSecrets', { ...(await unit.require('payoutSecrets', memberId)), id: payout.id });
  await postEntry(unit, 'payout_requested', describePayout(payout), [
    debitAccount('releasable', memberId, payout.amount + payout.fee),
    creditAccount('withdrawing', memberId, payout.amount + payout.fee),
  ]);
  if (!isManual) unit.afterCommit(() => settlePayout(unit.backend, unit.now, payout.id));
  return { payoutId: payout.id };
}
