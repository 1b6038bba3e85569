import type { ReactElement } from 'react';

import { MemberLine } from '@/components/moderation/MemberLine';
import { Card, ListStatus, Section, Text } from '@/components/ui';
import { useLiveList } from '@/hooks/data/useLiveList';
import type { ReportCase } from '@/shared/moderation/documents';
import { buildCaseReportsQuery } from '@/shared/moderation/queries';
import { REPORT_CATEGORY_LABELS } from '@/shared/moderation/reports';
import { formatCount } from '@/shared/text/formatCount';

export function CaseReports({ reportCase }: { reportCase: ReportCase }): ReactElement {
  const reports = useLiveList(buildCaseReportsQuery(reportCase.id));
  return (
    <Section
      title="Reports"
      description={`From ${formatCount(reportCase.reportCount, 'member')}. Only moderators see who.`}
    >
      {reports.items.map(({ id, reporterId, category, reason, createdAt }) => (
        <Card key={id}>
          <MemberLine memberId={reporterId} caption="Reporter" createdAt={createdAt} />
          <Text variant="bodyStrong">{REPORT_CATEGORY_LABELS[category]}</Text>
          {reason ? <Text selectable>{reason}</Text> : null}
        </Card>
      ))}
      <ListStatus list={reports} />
    </Section>
  );
}
