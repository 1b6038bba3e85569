import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Notice, Tag, Text } from '@/components/ui';
import { useMemberCard } from '@/hooks/people/useMemberCard';
import { formatDate } from '@/shared/calendar/format';
import type { Report } from '@/shared/moderation/documents';
import { REPORT_CATEGORY_LABELS } from '@/shared/moderation/reports';

/** A report as its reporter reads it, with the moderator's reply. */
export function OwnReportCard({ report }: { report: Report }): ReactElement {
  const { name } = useMemberCard(report.targetType === 'user' ? report.targetId : null);
  return (
    <Card>
      <View className="items-start gap-1">
        {report.status === 'open' ? (
          <Tag label="Waiting for a moderator" tone="warning" />
        ) : (
          <Tag label="Reviewed" tone="success" />
        )}
        <Text variant="bodyStrong">{report.targetTitle ?? name}</Text>
        <Text variant="small" tone="secondary">
          {REPORT_CATEGORY_LABELS[report.category]} · {formatDate(report.createdAt)}
        </Text>
      </View>
      {report.reason ? <Text>{report.reason}</Text> : null}
      {report.reply ? (
        <Notice tone="neutral" icon="shield-checkmark-outline" title="Our answer" message={report.reply} />
      ) : null}
    </Card>
  );
}
