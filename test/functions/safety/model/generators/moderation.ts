import type { moderationCommands } from '@/shared/moderation/commands';
import { type Dispute, DISPUTE_DECISIONS, REPORT_TARGET_TYPES } from '@/shared/moderation/documents';
import { targetDealInDelivery } from '@/test/functions/safety/model/generators/deals';
import {
  defineTarget,
  type GeneratorTable,
  pickModeratorId,
  pickPartyId,
  REASON,
  targetMember,
} from '@/test/functions/safety/model/generators/generator';
import type { World } from '@/test/functions/safety/model/world';

const targetOpenDispute = defineTarget('disputes', ({ status }) => status === 'open');
const targetProposedWithdrawal = defineTarget(
  'disputes',
  ({ status, dealId }, { store }) =>
    status === 'open' && Boolean(store.find('deals', dealId)?.disputeWithdrawalBy),
);
const targetOpenCase = defineTarget('reportCases', ({ status }) => status === 'open');
const targetSuspension = defineTarget('suspensions');

function buildPartyCall(dispute: Dispute, world: World): [string, { disputeId: string }] {
  return [pickPartyId(world, dispute), { disputeId: dispute.id }];
}

const caseDecisionGenerator = targetOpenCase(3, ({ id }, world) => [
  pickModeratorId(world),
  { caseId: id, reason: REASON },
]);

export const moderationGenerators: GeneratorTable<typeof moderationCommands> = {
  openDispute: targetDealInDelivery(6, (deal, world) => [
    pickPartyId(world, deal),
    { dealId: deal.id, reason: REASON },
  ]),
  addDisputeStatement: targetOpenDispute(2, (dispute, world) => [
    pickPartyId(world, dispute),
    { disputeId: dispute.id, text: 'I was there on time.' },
  ]),
  concedeDispute: targetOpenDispute(3, buildPartyCall),
  proposeDisputeWithdrawal: targetOpenDispute(6, buildPartyCall),
  acceptDisputeWithdrawal: targetProposedWithdrawal(14, buildPartyCall),
  dismissDisputeWithdrawal: targetProposedWithdrawal(8, buildPartyCall),
  decideDispute: targetOpenDispute(7, ({ id }, world) => [
    pickModeratorId(world),
    { disputeId: id, decision: world.random.pickItem(DISPUTE_DECISIONS), reason: REASON },
  ]),
  submitReport: targetMember(6, ({ id }, { random, store }) => {
    const targetType = random.pickItem(REPORT_TARGET_TYPES);
    const target = random.pickItem(store.list(`${targetType}s`));
    return target && [id, { targetType, targetId: target.id, category: 'scam' }];
  }),
  dismissReports: caseDecisionGenerator,
  takeDownReportedListing: caseDecisionGenerator,
  suspendMember: targetOpenCase(3, ({ id, memberIds }, world) => [
    pickModeratorId(world),
    {
      memberId: world.random.pickItem(memberIds) ?? 'nobody',
      source: { collection: 'reportCases', id },
      reason: REASON,
    },
  ]),
  liftSuspension: targetSuspension(3, ({ id }, world) => [
    pickModeratorId(world),
    { memberId: id, reason: REASON },
  ]),
};
