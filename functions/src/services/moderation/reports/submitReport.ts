import {
  readReportTarget,
  type TargetDetails,
} from '@/functions/src/services/moderation/reports/readReportTarget';
import { attachPhotos } from '@/functions/src/services/photos/attachments';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { CommandInput, CommandResult } from '@/shared/commands/table';
import type { ReportCase, ReportTarget } from '@/shared/moderation/documents';
import { buildOpenReportCaseQuery } from '@/shared/moderation/queries';
import { getReportId } from '@/shared/moderation/reports';
import { throwRefusal } from '@/shared/refusals';

async function openReportCase(unit: UnitOfWork, target: ReportTarget & TargetDetails): Promise<ReportCase> {
  const id = unit.createId();
  const reportCase: ReportCase = {
    ...target,
    id,
    reportCount: 0,
    categories: [],
    status: 'open',
    decision: null,
    createdAt: unit.now,
  };
  unit.set('reportCases', reportCase);
  unit.set('reportQueue', { id, createdAt: unit.now });

  // The moderator still sees the reported photos if the owner edits or deletes the listing.
  const [ownerId] = target.memberIds;
  if (ownerId && target.content) {
    await attachPhotos(unit, target.content.photoIds, {
      ownerId,
      documentPath: `reportCases/${id}`,
      audience: 'public',
    });
  }
  return reportCase;
}

export async function submitReport(
  unit: UnitOfWork,
  reporterId: string,
  { category, reason, ...target }: CommandInput<'submitReport'>,
): Promise<CommandResult<'submitReport'>> {
  const details = await readReportTarget(unit, reporterId, target);
  const [openCase] = await unit.query(buildOpenReportCaseQuery(target.targetType, target.targetId));
  if (openCase && (await unit.get('reports', getReportId(openCase.id, reporterId))))
    throwRefusal('alreadyReported');

  const reportCase = openCase ?? (await openReportCase(unit, { ...target, ...details }));
  unit.update('reportCases', reportCase.id, {
    reportCount: reportCase.reportCount + 1,
    categories: [...new Set([...reportCase.categories, category])],
  });
  unit.set('reports', {
    ...target,
    id: getReportId(reportCase.id, reporterId),
    caseId: reportCase.id,
    reporterId,
    targetTitle: details.content?.title ?? null,
    category,
    reason,
    status: 'open',
    reply: null,
    createdAt: unit.now,
  });
  return { caseId: reportCase.id };
}
