import { notifyMember } from '@/functions/src/services/inbox/notifyMember';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import { buildOpenCaseReportsQuery } from '@/shared/moderation/queries';

/** The reason for a sanction is written for the sanctioned member, so reporters get these replies instead. */
const SANCTION_REPLIES = {
  takenDown: 'We took the listing down. Thank you for telling us.',
  suspended: 'We suspended an account over this. Thank you for telling us.',
};

/** Resolves one page of the reports in a decided case, and tells their reporters. Returns how many it changed. */
export async function resolveReportsBatch(unit: UnitOfWork, caseId: string): Promise<number> {
  const { decision } = await unit.require('reportCases', caseId);
  if (!decision) throw new Error(`Report case ${caseId} has no decision`);
  const reply = decision.outcome === 'dismissed' ? decision.reason : SANCTION_REPLIES[decision.outcome];

  const reports = await unit.query(buildOpenCaseReportsQuery(caseId));
  for (const { id } of reports) unit.update('reports', id, { status: 'resolved', reply });
  await Promise.all(
    reports.map(({ reporterId }) =>
      notifyMember(unit, reporterId, {
        topic: 'account',
        title: 'A moderator reviewed your report',
        body: reply,
        link: '/reports',
      }),
    ),
  );
  return reports.length;
}
