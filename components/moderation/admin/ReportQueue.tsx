import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CaseHeading } from '@/components/moderation/admin/CaseHeading';
import {
  Card,
  EmptyState,
  Notice,
  PagedList,
  RetryNotice,
  Skeleton,
  SkeletonGroup,
  Tag,
} from '@/components/ui';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import { useLiveList } from '@/hooks/data/useLiveList';
import { buildReportQueueQuery } from '@/shared/moderation/queries';
import { REPORT_CATEGORY_LABELS } from '@/shared/moderation/reports';
import { formatCount } from '@/shared/text/formatCount';

function ReportCaseCard({ caseId }: { caseId: string }): ReactElement {
  const { data: reportCase, isLoading, error, retry } = useLiveDocument('reportCases', caseId);
  if (error) return <RetryNotice message={error} onRetry={retry} />;
  if (isLoading) {
    return (
      <SkeletonGroup>
        <Skeleton className="h-28 rounded-md" />
      </SkeletonGroup>
    );
  }
  // The rules hide a case from the member whom it is about.
  if (!reportCase)
    return <Notice tone="neutral" icon="lock-closed-outline" message="This case is for another moderator." />;

  return (
    <Card onPress={() => router.push(`/admin/reports/${caseId}`)}>
      <CaseHeading reportCase={reportCase} />
      <View className="flex-row flex-wrap gap-2">
        <Tag tone="danger" icon="flag-outline" label={formatCount(reportCase.reportCount, 'report')} />
        {reportCase.categories.map((category) => (
          <Tag key={category} label={REPORT_CATEGORY_LABELS[category]} />
        ))}
      </View>
    </Card>
  );
}

export function ReportQueue(): ReactElement {
  return (
    <PagedList
      list={useLiveList(buildReportQueueQuery())}
      getKey={({ id }) => id}
      renderItem={({ id }) => <ReportCaseCard caseId={id} />}
      empty={
        <EmptyState
          icon="flag-outline"
          title="No open reports"
          message="Reported members, listings and deals wait here, oldest first."
        />
      }
    />
  );
}
