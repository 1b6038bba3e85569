import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DecisionButton } from '@/components/moderation/DecisionButton';
import type { ReportCase } from '@/shared/moderation/documents';
import { isListingTarget } from '@/shared/moderation/reports';

export function ReportDecisions({ reportCase }: { reportCase: ReportCase }): ReactElement {
  const caseId = reportCase.id;
  return (
    <View className="flex-row flex-wrap gap-2">
      <DecisionButton
        label="Dismiss"
        variant="secondary"
        className="grow"
        commandName="dismissReports"
        buildInput={(reason) => ({ caseId, reason })}
        title="Dismiss this case?"
        message="Nothing changes for the reported member, and they are not told."
        reasonHint="Everyone who reported will read this."
        successMessage="Case dismissed"
      />
      {isListingTarget(reportCase.targetType) && (
        <DecisionButton
          label="Take down"
          variant="danger"
          className="grow"
          commandName="takeDownReportedListing"
          buildInput={(reason) => ({ caseId, reason })}
          title="Take this listing down?"
          message="It is removed for good, and its unpaid deals are cancelled. Funded deals go on."
          reasonHint="Its owner will read this. Do not say who reported it."
          successMessage="Listing taken down"
          isDestructive
        />
      )}
    </View>
  );
}
