import { notifyMember } from '@/functions/src/services/inbox/notifyMember';
import { writeAuditEntry } from '@/functions/src/services/moderation/auditLog';
import { requireCaseForModerator } from '@/functions/src/services/moderation/conflictOfInterest';
import { startJob } from '@/functions/src/services/moderation/jobs';
import { resolveReportCase } from '@/functions/src/services/moderation/reports/decideReports';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { EmptyResult } from '@/shared/commands/definition';
import type { CommandInput } from '@/shared/commands/table';
import { throwRefusal } from '@/shared/refusals';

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

  unit.update('users', memberId, { suspended: true });
  unit.set('suspensions', { id: memberId, ownerId: memberId, source, reason, createdAt: unit.now });
  startJob(unit, 'syncSuspension', memberId);

  const reportCase = source.collection === 'reportCases' ? await unit.get('reportCases', source.id) : null;
  if (reportCase?.status === 'open') await resolveReportCase(unit, reportCase, 'suspended', reason);

  await notifyMember(unit, memberId, {
    topic: 'account',
    title: 'Your account is suspended',
    body: reason,
    link: '/profile',
  });
  writeAuditEntry(unit, {
    action: 'suspendMember',
    moderatorId,
    memberIds: [memberId],
    subjectPath: `${source.collection}/${source.id}`,
    summary: null,
    reason,
  });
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

  unit.update('users', memberId, { suspended: false });
  unit.delete('suspensions', memberId);
  startJob(unit, 'syncSuspension', memberId);

  await notifyMember(unit, memberId, {
    topic: 'account',
    title: 'Your suspension is lifted',
    body: reason,
    link: '/profile',
  });
  writeAuditEntry(unit, {
    action: 'liftSuspension',
    moderatorId,
    memberIds: [memberId],
    subjectPath: `${source.collection}/${source.id}`,
    summary: null,
    reason,
  });
  return {};
}
