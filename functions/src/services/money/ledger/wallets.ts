import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import { type Balance, EMPTY_BALANCE } from '@/shared/money/documents';
import { type LedgerEntry, sumCredits } from '@/shared/money/ledger';

function computeChanges({ lines }: LedgerEntry, memberId: string): Balance {
  const memberLines = lines.filter(({ holderId }) => holderId === memberId);
  return {
    held: sumCredits(lines, 'escrow'),
    releasable: sumCredits(memberLines, 'releasable'),
    owedBack: sumCredits(memberLines, 'owedBack'),
    withdrawing: sumCredits(memberLines, 'withdrawing'),
  };
}

function addBalances(first: Balance, second: Balance): Balance {
  return {
    held: first.held + second.held,
    releasable: first.releasable + second.releasable,
    owedBack: first.owedBack + second.owedBack,
    withdrawing: first.withdrawing + second.withdrawing,
  };
}

export function isEmptyBalance(balance: Balance): boolean {
  return Object.values(balance).every((amount) => amount === 0);
}

/** Applies `entry` to the wallet and the statement of a member whom it concerns. */
export async function applyEntryToWallet(
  unit: UnitOfWork,
  entry: LedgerEntry,
  memberId: string,
): Promise<void> {
  const changes = computeChanges(entry, memberId);
  if (isEmptyBalance(changes)) return;

  const { id, kind, currency, dealId, description, createdAt } = entry;
  const wallet = await unit.get('wallets', memberId);
  const balance = addBalances(wallet?.balances[currency] ?? EMPTY_BALANCE, changes);
  if (Object.values(balance).some((amount) => amount < 0)) {
    throw new Error(`Ledger entry ${id} would make a ${currency} balance negative`);
  }
  unit.set('wallets', { id: memberId, balances: { ...wallet?.balances, [currency]: balance } });

  // A payout's progress appears in the payout history instead.
  if (kind === 'payout_completed') return;
  unit.set('statementLines', {
    id: `${id}_${memberId}`,
    ownerId: memberId,
    kind,
    currency,
    changes,
    dealId,
    description,
    createdAt,
  });
}
