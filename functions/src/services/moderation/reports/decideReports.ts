import { notifyMember } from '@/functions/src/services/inbox/notifyMember';
import { takeDownListing } from '@/functions/src/services/listings/takeDownListing';
import { writeAuditEntry } from '@/functions/src/services/moderation/auditLog';
import { requireCaseForModerator } from '@/functions/src/services/moderation/conflictOfInterest';
import { startJob } from '@/functions/src/services/moderation/jobs';
import { detachPhotos } from '@/functions/src/services/photos/attachments';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { EmptyResult } from '@/shared/commands/definition';
import type { CommandInput } from '@/shared/commands/table';
import { getListingOwnerId } from '@/shared/listings/listing';
import type { ReportCase, ReportOutcome } from '@/shared/moderation/documents';
import { isListingTarget } from '@/shared/moderation/reports';
import { throwRefusal } from '@/shared/refusals';

/** Takes an open case out of the queue. A job then resolves its reports, however many there are. */
export async function resolveReportCase(
  unit: UnitOfWork,
  { id, status, content }: ReportCase,
  outcome: ReportOutcome,
  reason: string,
): Promise<void> {
  if (status !== 'open') throwRefusal('reportCaseResolved');
  unit.update('reportCases', id, {
    status: 'resolved',
    decision: { outcome, reason },
    content: content && { ...content, photoIds: [] },
  });
  unit.delete('reportQueue', id);
  await detachPhotos(unit, content?.photoIds ?? [], `reportCases/${id}`);
  startJob(unit, 'resolveReports', id);
}

export async function dismissReports(
  unit: UnitOfWork,
  moderatorId: string,
  { caseId, reason }: CommandInput<'dismissReports'>,
): Promise<EmptyResult> {
  const reportCase = await requireCaseForModerator(unit, moderatorId, {
    collection: 'reportCases',
    id: caseId,
  });
  await resolveReportCase(unit, reportCase, 'dismissed', reason);
  // The entry does not name the target, who may be a moderator and is never told of dismissed reports.
  writeAuditEntry(unit, {
    action: 'dismissReports',
    moderatorId,
    memberIds: [],
    subjectPath: `reportCases/${caseId}`,
    summary: null,
    reason,
  });
  return {};
}

export async function takeDownReportedListing(
  unit: UnitOfWork,
  moderatorId: string,
  { caseId, reason }: CommandInput<'takeDownReportedListing'>,
): Promise<EmptyResult> {
  const reportCase = await requireCaseForModerator(unit, moderatorId, {
    collection: 'reportCases',
    id: caseId,
  });
  const { targetType, targetId, memberIds } = reportCase;
  if (!isListingTarget(targetType)) throwRefusal('targetNotListing');

  await resolveReportCase(unit, reportCase, 'takenDown', reason);
  const listing = await takeDownListing(unit, targetType, targetId);
  await notifyMember(unit, getListingOwnerId(listing), {
    topic: 'account',
    title: 'A moderator took your listing down',
    body: `“${listing.title}”: ${reason}`,
    link: '/listings/mine',
  });
  writeAuditEntry(unit, {
    action: 'takeDownListing',
    moderatorId,
    memberIds,
    subjectPath: `reportCases/${caseId}`,
    summary: listing.title,
    reason,
  });
  return {};
}
