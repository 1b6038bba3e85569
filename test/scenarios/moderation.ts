import type { CommandPayload } from '@/shared/commands/table';
import type { ReportTargetType } from '@/shared/moderation/documents';
import type { CommandClient } from '@/test/support/commandClient';

/** Resolves to the dispute's id. */
export async function openDispute(
  party: CommandClient,
  dealId: string,
  overrides?: Partial<CommandPayload<'openDispute'>>,
) {
  const input = { dealId, reason: 'The other side has stopped answering.', ...overrides };
  return (await party.runCommand('openDispute', input)).disputeId;
}

export async function withdrawDispute(proposer: CommandClient, otherParty: CommandClient, disputeId: string) {
  await proposer.runCommand('proposeDisputeWithdrawal', { disputeId });
  await otherParty.runCommand('acceptDisputeWithdrawal', { disputeId });
}

/** Resolves to the id of the case that the report belongs to. */
export async function submitReport(
  reporter: CommandClient,
  targetType: ReportTargetType,
  targetId: string,
  overrides?: Partial<CommandPayload<'submitReport'>>,
) {
  return (await reporter.runCommand('submitReport', { targetType, targetId, category: 'scam', ...overrides }))
    .caseId;
}

/** Has `reporter` report the member and `moderator` suspend them. The three must be different members. */
export async function suspendMember(
  moderator: CommandClient,
  reporter: CommandClient,
  memberId: string,
  reason = 'Asked buyers to pay outside escrow.',
) {
  const id = await submitReport(reporter, 'user', memberId);
  await moderator.runCommand('suspendMember', {
    memberId,
    source: { collection: 'reportCases', id },
    reason,
  });
}
