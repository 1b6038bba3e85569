import type { ReactElement } from 'react';

import { OwnReportCard } from '@/components/moderation/reports/OwnReportCard';
import { EmptyState, PagedList, Screen } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveList } from '@/hooks/data/useLiveList';
import { buildMyReportsQuery } from '@/shared/moderation/queries';

export default function MyReportsRoute(): ReactElement {
  const reports = useLiveList(buildMyReportsQuery(useMemberId()));
  return (
    <Screen title="My reports" body="fixed">
      <PagedList
        list={reports}
        getKey={({ id }) => id}
        renderItem={(report) => <OwnReportCard report={report} />}
        empty={
          <EmptyState
            icon="flag-outline"
            title="No reports"
            message="If a member, a listing or a deal seems wrong, tap Report on it. Our answer appears here."
          />
        }
      />
    </Screen>
  );
}
