import { isEmptyBalance } from '@/functions/src/services/money/ledger/wallets';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { DeletionBlocker } from '@/shared/account/commands';
import { buildPendingPaymentQuery } from '@/shared/money/queries';

/** False once the member's account is deleted. Their money then goes before a moderator. */
export async function canHoldBalance(unit: UnitOfWork, memberId: string): Promise<boolean> {
  return (await unit.get('users', memberId)) !== null;
}

/** Returns the money that keeps the member's account from being deleted, or null when there is none. */
export async function findMoneyDeletionBlocker(
  unit: UnitOfWork,
  memberId: string,
): Promise<DeletionBlocker | null> {
  const [wallet, [pendingPayment]] = await Promise.all([
    unit.get('wallets', memberId),
    unit.query(buildPendingPaymentQuery(memberId)),
  ]);
  if (pendingPayment) {
    return {
      message: 'A payment on one of your deals is still pending. Let it finish or cancel the deal first.',
      link: `/deals/${pendingPayment.dealId}`,
    };
  }
  const balance = Object.values(wallet?.balances ?? {}).find((candidate) => !isEmptyBalance(candidate));
  if (!balance) return null;
  if (balance.held > 0)
    return { message: 'Money is in escrow on one of your deals. Finish that deal first.', link: '/deals' };
  if (balance.releasable > 0)
    return { message: 'You still have money in your wallet. Withdraw it first.', link: '/wallet' };
  return {
    message: 'A payout or refund is still on its way to you. Wait until it arrives.',
    link: '/wallet',
  };
}
