import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { CaseReference } from '@/shared/moderation/documents';
import { getReportId } from '@/shared/moderation/reports';
import { throwRefusal } from '@/shared/refusals';
import type { DocumentOf } from '@/shared/store/collections';

/** Refuses a moderator who is one of the members that the decision concerns. */
export function assertNoConflictOfInterest(moderatorId: string, memberIds: readonly string[]): void {
  if (memberIds.includes(moderatorId)) throwRefusal('conflictOfInterest');
}

/** Reads a dispute or a report case, and refuses a moderator who is its party, its target or one of its reporters. */
export async function requireCaseForModerator<Name extends CaseReference['collection']>(
  unit: UnitOfWork,
  moderatorId: string,
  { collection, id }: { collection: Name; id: string },
): Promise<DocumentOf<Name>> {
  const [moderationCase, ownReport] = await Promise.all([
    unit.require(collection, id),
    collection === 'reportCases' ? unit.get('reports', getReportId(id, moderatorId)) : null,
  ]);
  if (ownReport) throwRefusal('conflictOfInterest');
  assertNoConflictOfInterest(moderatorId, moderationCase.memberIds);
  return moderationCase;
}
