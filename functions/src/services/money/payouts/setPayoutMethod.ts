import { notifyMember } from '@/functions/src/services/inbox/notifyMember';
import { decryptPayoutRef, savePayoutRef } from '@/functions/src/services/money/payouts/payoutSecrets';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { EmptyResult } from '@/shared/commands/definition';
import type { CommandInput } from '@/shared/commands/table';
import { DURATIONS, HOUR_MS } from '@/shared/limits';
import { listOfferedMethods } from '@/shared/money/methods';
import type { OperatorSettings } from '@/shared/money/operatorSettings';
import { maskPayoutRef } from '@/shared/money/payoutRef';
import { getAddressFamily } from '@/shared/money/payoutRefCrypto';
import { throwFieldRefusal } from '@/shared/refusals';

function assertOffered(
  settings: OperatorSettings,
  { method, accountId, reference }: CommandInput<'setPayoutMethod'>,
): void {
  if (!listOfferedMethods(settings).includes(method)) throwFieldRefusal('method', 'accountUnavailable');
  if (method !== 'crypto') return;
  const account = settings.accounts.find(({ id }) => id === accountId);
  if (account?.method !== 'crypto') throwFieldRefusal('accountId', 'accountUnavailable');
  if (getAddressFamily(account.address) !== getAddressFamily(reference)) {
    throwFieldRefusal('reference', 'wrongNetwork', account.network);
  }
}

export async function setPayoutMethod(
  unit: UnitOfWork,
  memberId: string,
  input: CommandInput<'setPayoutMethod'>,
): Promise<EmptyResult> {
  assertOffered(unit.backend.settings.operator, input);
  const { method, accountId, reference, holderName } = input;
  const destination = holderName ? `${holderName}\n${reference}` : reference;
  const [previous, secret] = await Promise.all([
    unit.get('payoutMethods', memberId),
    unit.get('payoutSecrets', memberId),
  ]);
  const isUnchanged =
    secret && previous?.accountId === accountId && decryptPayoutRef(unit, secret) === destination;
  if (isUnchanged) return {};

  savePayoutRef(unit, { id: memberId, ownerId: memberId }, destination);
  const usableAt = previous ? unit.now + DURATIONS.payoutMethodChangeDelay : null;
  unit.set('payoutMethods', {
    id: memberId,
    method,
    accountId,
    maskedRef: maskPayoutRef(method, reference),
    usableAt,
  });
  if (previous) {
    await notifyMember(unit, memberId, {
      topic: 'account',
      title: 'Your payout method was changed',
      body: `Withdrawals start in ${DURATIONS.payoutMethodChangeDelay / HOUR_MS} hours. If this was not you, change your password and the payout method now.`,
      link: '/wallet/payout-method',
    });
  }
  return {};
}
