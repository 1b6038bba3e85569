import type { ReactElement } from 'react';

import { CaseMembers } from '@/components/moderation/admin/CaseMembers';
import { CaseReports } from '@/components/moderation/admin/CaseReports';
import { ReportDecisions } from '@/components/moderation/admin/ReportDecisions';
import { ReportedContentCard } from '@/components/moderation/admin/ReportedContentCard';
import { Notice, Screen } from '@/components/ui';
import { useHasReported } from '@/hooks/moderation/useHasReported';
import type { ReportCase, ReportOutcome } from '@/shared/moderation/documents';
import { REFUSALS } from '@/shared/refusals';

const OUTCOME_TITLES: Record<ReportOutcome, string> = {
  dismissed: 'Decided: dismissed',
  takenDown: 'Decided: taken down',
  suspended: 'Decided: suspension',
};

export function ReportCaseScreen({ reportCase }: { reportCase: ReportCase }): ReactElement {
  const { id, targetType, memberIds, status, decision } = reportCase;
  const isReporter = useHasReported(id);
  return (
    // The key resets the scroll offset, so that the decision is in view when it arrives.
    <Screen
      key={status}
      title="Report"
      footer={status === 'open' && !isReporter ? <ReportDecisions reportCase={reportCase} /> : null}
    >
      {decision && (
        <Notice
          icon="shield-checkmark-outline"
          title={OUTCOME_TITLES[decision.outcome]}
          message={decision.reason}
        />
      )}
      {!decision && isReporter && <Notice tone="warning" message={REFUSALS.conflictOfInterest} />}
      <ReportedContentCard reportCase={reportCase} />
      <CaseReports reportCase={reportCase} />
      <CaseMembers
        source={{ collection: 'reportCases', id }}
        targetType={targetType}
        memberIds={memberIds}
        canSuspend={!isReporter}
      />
    </Screen>
  );
}
