import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import { getReportId } from '@/shared/moderation/reports';

/** True when the signed-in member is one of the reporters in the case. */
export function useHasReported(caseId: string): boolean {
  return useLiveDocument('reports', getReportId(caseId, useMemberId())).data !== null;
}
