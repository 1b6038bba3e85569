import { notifyMember } from '@/functions/src/services/inbox/notifyMember';
import { writeAuditEntry } from '@/functions/src/services/moderation/auditLog';
import { requireCaseForModerator } from '@/functions/src/services/moderation/conflictOfInterest';
import { startJob } from '@/functions/src/services/moderation/jobs';
import { resolveReportCase } from '@/functions/src/services/moderation/reports/decideReports';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { EmptyResult } from '@/shared/commands/definition';
import type { CommandInput } from '@/shared/commands/table';
import type { CaseReference } from '@/shared/moderation/documents';
import { throwRefusal } from '@/shared/refusals';

const NOTIFICATION_TITLES = {
  suspendMember: 'Your account is suspended',
  liftSuspension: 'Your suspension is lifted',
};

interface SuspensionDecision {
  moderatorId: string;
  memberId: string;
  source: CaseReference;
  reason: string;
}

async function applyDecision(
  unit: UnitOfWork,
  action: 'suspendMember' | 'liftSuspension',
  { moderatorId, memberId, source, reason }: SuspensionDecision,
): Promise<void> {
  unit.update('users', memberId, { suspended: action === 'suspendMember' });
  startJob(unit, 'syncSuspension', memberId);
  await notifyMember(unit, memberId, {
    topic: 'account',
    title: NOTIFICATION_TITLES[action],
    body: reason,
    link: '/profile',
  });
  writeAuditEntry(unit, {
    action,
    moderatorId,
    memberIds: [memberId],
    subjectPath: `${source.collection}/${source.id}`,
    summary: null,
    reason,
  });
}

/** A suspension needs a case about the member. Without one, a reporter or a party could decide their own matter. */
export async function suspendMember(
  unit: UnitOfWork,
  moderatorId: string,
  { memberId, source, reason }: CommandInput<'suspendMember'>,
): Promise<EmptyResult> {
  const { memberIds } = await requireCaseForModerator(unit, moderatorId, source);
  if (!memberIds.includes(memberId)) throwRefusal('notFound');
  const user = await unit.require('users', memberId);
  if (user.suspended) throwRefusal('memberAlreadySuspended');

  unit.set('suspensions', { id: memberId, ownerId: memberId, source, reason, createdAt: unit.now });
  await applyDecision(unit, 'suspendMember', { moderatorId, memberId, source, reason });

  const reportCase = source.collection === 'reportCases' ? await unit.get('reportCases', source.id) : null;
  if (reportCase?.status === 'open') await resolveReportCase(unit, reportCase, 'suspended', reason);

  return {};
}

export async function liftSuspension(
  unit: UnitOfWork,
  moderatorId: string,
  { memberId, reason }: CommandInput<'liftSuspension'>,
): Promise<EmptyResult> {
  const [suspension] = await Promise.all([
    unit.get('suspensions', memberId),
    unit.require('users', memberId),
  ]);
  const { source } = suspension ?? throwRefusal('memberNotSuspended');
  await requireCaseForModerator(unit, moderatorId, source);

  unit.delete('suspensions', memberId);
  await applyDecision(unit, 'liftSuspension', { moderatorId, memberId, source, reason });
  return {};
}
