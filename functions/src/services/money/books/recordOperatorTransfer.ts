import { getEntryId, postEntry } from '@/functions/src/services/money/ledger/postEntry';
import { writeAuditEntry } from '@/functions/src/services/moderation/auditLog';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { EmptyResult } from '@/shared/commands/definition';
import type { CommandInput } from '@/shared/commands/table';
import { formatAmount } from '@/shared/money/amount';
import { creditAccount, debitAccount, type LedgerAccount } from '@/shared/money/ledger';
import { listCurrencyAccounts } from '@/shared/money/methods';
import { EXTERNAL_ACCOUNT_ID } from '@/shared/money/operatorSettings';
import { throwRefusal } from '@/shared/refusals';

function getLedgerAccount(unit: UnitOfWork, accountId: string, currency: string): LedgerAccount {
  if (accountId === EXTERNAL_ACCOUNT_ID) return { type: 'capital', holderId: null };
  const accounts = listCurrencyAccounts(unit.backend.settings.operator, currency);
  if (!accounts.some(({ id }) => id === accountId)) throwRefusal('accountUnavailable');
  return { type: 'cash', holderId: accountId };
}

/** Books money that the operator has moved between their accounts. It changes nothing that members are owed. */
export async function recordOperatorTransfer(
  unit: UnitOfWork,
  moderatorId: string,
  { currency, fromAccountId, toAccountId, amount, fee, reason }: CommandInput<'recordOperatorTransfer'>,
): Promise<EmptyResult> {
  const source = getLedgerAccount(unit, fromAccountId, currency);
  const destination = getLedgerAccount(unit, toAccountId, currency);
  const key = unit.createId();
  const subject = {
    key,
    memberIds: [],
    currency,
    dealId: null,
    paymentId: null,
    payoutId: null,
    description: reason,
    reference: null,
  };
  await postEntry(unit, 'operator_transfer', subject, [
    creditAccount(source.type, source.holderId, amount + fee),
    debitAccount(destination.type, destination.holderId, amount),
    debitAccount('fees', null, fee),
  ]);
  writeAuditEntry(unit, {
    action: 'recordOperatorTransfer',
    moderatorId,
    memberIds: [],
    subjectPath: `ledgerEntries/${getEntryId('operator_transfer', key)}`,
    summary: formatAmount(amount, currency),
    reason,
  });
  return {};
}
