import type { TwoPhaseHandler } from '@/functions/src/commands/handler';
import { notifyParty } from '@/functions/src/services/deals/announceEvent';
import { applyDealAction, assertActionAllowed } from '@/functions/src/services/deals/applyDealAction';
import {
  hashCode,
  matchesHandoverSecret,
  replaceHandoverSecret,
} from '@/functions/src/services/deals/handoverSecret';
import { requirePartyDeal } from '@/functions/src/services/deals/partyDeal';
import { updateDeal } from '@/functions/src/services/deals/updateDeal';
import { hashToken } from '@/functions/src/services/tokens';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { EmptyResult } from '@/shared/commands/definition';
import type { CommandInput, CommandResult } from '@/shared/commands/table';
import type { Deal, HandoverSecret } from '@/shared/deals/documents';
import { areCodesLocked, isCodeVoided } from '@/shared/deals/guards';
import { throwRefusal } from '@/shared/refusals';

type CodeRefusal = 'handoverCodeWrong' | 'handoverCodeVoided' | 'handoverCodesLocked';

/** Reads a deal and its secret, and refuses unless `memberId` may take `action`. */
async function requireHandover(
  unit: UnitOfWork,
  dealId: string,
  memberId: string,
  action: 'issueHandoverCode' | 'confirmHandover',
): Promise<{ deal: Deal; secret: HandoverSecret | null }> {
  const { deal, role } = await requirePartyDeal(unit, dealId, memberId);
  assertActionAllowed(unit, deal, action, role);
  return { deal, secret: await unit.get('handoverSecrets', dealId) };
}

function findAttemptLimitRefusal(deal: Deal): CodeRefusal | null {
  if (areCodesLocked(deal)) return 'handoverCodesLocked';
  return isCodeVoided(deal) ? 'handoverCodeVoided' : null;
}

async function recordWrongAttempt(unit: UnitOfWork, deal: Deal): Promise<CodeRefusal> {
  const updatedDeal = await updateDeal(unit, deal.id, {
    wrongAttemptsOnCode: deal.wrongAttemptsOnCode + 1,
    wrongAttemptsOnDeal: deal.wrongAttemptsOnDeal + 1,
  });
  if (areCodesLocked(updatedDeal)) {
    const title = `The traveler typed ${updatedDeal.wrongAttemptsOnDeal} wrong codes, so only your QR works now`;
    notifyParty(unit, deal, deal.buyerId, { title });
  }
  return findAttemptLimitRefusal(updatedDeal) ?? 'handoverCodeWrong';
}

export async function issueHandoverCode(
  unit: UnitOfWork,
  memberId: string,
  { dealId }: CommandInput<'issueHandoverCode'>,
): Promise<CommandResult<'issueHandoverCode'>> {
  const { deal, secret } = await requireHandover(unit, dealId, memberId, 'issueHandoverCode');
  await applyDealAction(unit, dealId, 'issueHandoverCode', 'buyer');
  return replaceHandoverSecret(unit, deal, secret);
}

export async function allowHandoverCodes(
  unit: UnitOfWork,
  memberId: string,
  { dealId }: CommandInput<'allowHandoverCodes'>,
): Promise<EmptyResult> {
  const { role } = await requirePartyDeal(unit, dealId, memberId);
  await applyDealAction(unit, dealId, 'allowCodes', role);
  return {};
}

export async function confirmHandoverByToken(
  unit: UnitOfWork,
  memberId: string,
  { dealId, token }: CommandInput<'confirmHandoverByToken'>,
): Promise<EmptyResult> {
  const { secret } = await requireHandover(unit, dealId, memberId, 'confirmHandover');
  if (!matchesHandoverSecret(unit, secret, 'tokenHash', hashToken(token))) throwRefusal('handoverQrMismatch');
  await applyDealAction(unit, dealId, 'confirmHandover', 'traveler');
  return {};
}

/** A wrong code is refused after the commit, because a refusal inside the transaction would roll back its count. */
export const confirmHandoverByCode: TwoPhaseHandler<
  'confirmHandoverByCode',
  { refusalCode: CodeRefusal | null }
> = {
  async record(unit, memberId, { dealId, code }) {
    const { deal, secret } = await requireHandover(unit, dealId, memberId, 'confirmHandover');
    const limitRefusal = findAttemptLimitRefusal(deal);
    if (limitRefusal) throwRefusal(limitRefusal);

    if (!matchesHandoverSecret(unit, secret, 'codeHash', hashCode(unit, dealId, code))) {
      return { refusalCode: await recordWrongAttempt(unit, deal) };
    }
    await applyDealAction(unit, dealId, 'confirmHandover', 'traveler');
    return { refusalCode: null };
  },
  complete: (_context, { refusalCode }) => (refusalCode ? throwRefusal(refusalCode) : {}),
};
