import { appendMessage } from '@/functions/src/services/chat/appendMessage';
import { applyDealAction, assertActionAllowed } from '@/functions/src/services/deals/applyDealAction';
import { requirePartyDeal } from '@/functions/src/services/deals/partyDeal';
import { assertTermsPayable, resolveTerms } from '@/functions/src/services/deals/resolveTerms';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { EmptyResult } from '@/shared/commands/definition';
import type { CommandInput, CommandResult } from '@/shared/commands/table';
import type { Deal, DealRole, DealTerms } from '@/shared/deals/documents';
import { getPartyId } from '@/shared/deals/roles';
import { getLatestTerms } from '@/shared/deals/terms';
import { throwRefusal } from '@/shared/refusals';

/** Makes `terms` the deal's pending proposal, superseding the previous one, and returns the proposal's id. */
export async function addProposal(
  unit: UnitOfWork,
  deal: Deal,
  role: DealRole,
  terms: DealTerms,
): Promise<string> {
  const id = unit.createId();
  const proposerId = getPartyId(deal, role);
  await applyDealAction(unit, deal.id, 'propose', role, {
    lastProposalId: id,
    lastProposedBy: role,
    pendingProposal: { ...terms, id },
  });

  if (deal.pendingProposal) unit.patch('termProposals', deal.pendingProposal.id, { status: 'superseded' });
  unit.set('termProposals', {
    ...terms,
    id,
    dealId: deal.id,
    memberIds: deal.memberIds,
    proposerId,
    previousProposalId: deal.lastProposalId,
    status: 'pending',
    createdAt: unit.now,
  });
  appendMessage(unit, `deals/${deal.id}`, proposerId, { kind: 'proposal', proposalId: id });
  return id;
}

export async function proposeTerms(
  unit: UnitOfWork,
  memberId: string,
  input: CommandInput<'proposeTerms'>,
): Promise<CommandResult<'proposeTerms'>> {
  const { deal, role } = await requirePartyDeal(unit, input.dealId, memberId);
  assertActionAllowed(unit, deal, 'propose', role);
  return { proposalId: await addProposal(unit, deal, role, resolveTerms(unit, deal, input)) };
}

/** Refuses unless `proposalId` is the pending proposal, so that nobody answers terms that they have not seen. */
function answerProposal(
  unit: UnitOfWork,
  deal: Deal,
  proposalId: string,
  status: 'accepted' | 'rejected',
): void {
  if (deal.pendingProposal?.id !== proposalId) throwRefusal('proposalNotPending');
  unit.patch('termProposals', proposalId, { status });
}

export async function acceptTerms(
  unit: UnitOfWork,
  memberId: string,
  { dealId, proposalId }: CommandInput<'acceptTerms'>,
): Promise<EmptyResult> {
  const { deal, role } = await requirePartyDeal(unit, dealId, memberId);
  const terms = getLatestTerms(deal);
  answerProposal(unit, deal, proposalId, 'accepted');
  assertTermsPayable(unit, deal, terms);
  await applyDealAction(unit, dealId, 'accept', role, terms);
  return {};
}

export async function rejectTerms(
  unit: UnitOfWork,
  memberId: string,
  { dealId, proposalId }: CommandInput<'rejectTerms'>,
): Promise<EmptyResult> {
  const { deal, role } = await requirePartyDeal(unit, dealId, memberId);
  answerProposal(unit, deal, proposalId, 'rejected');
  await applyDealAction(unit, dealId, 'reject', role);
  return {};
}
