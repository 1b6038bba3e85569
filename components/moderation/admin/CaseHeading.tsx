import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useMemberCard } from '@/hooks/people/useMemberCard';
import { formatDateTime } from '@/shared/calendar/format';
import type { ReportCase } from '@/shared/moderation/documents';
import { REPORT_TARGET_NOUNS } from '@/shared/moderation/reports';

/** What was reported, and when the first report came. */
export function CaseHeading({ reportCase }: { reportCase: ReportCase }): ReactElement {
  const { targetType, targetId, content, createdAt } = reportCase;
  const { name } = useMemberCard(targetType === 'user' ? targetId : null);
  return (
    <View className="gap-0.5">
      <Text variant="caption" tone="secondary">
        Reported {REPORT_TARGET_NOUNS[targetType]} · {formatDateTime(createdAt)}
      </Text>
      <Text variant="heading" isHeading={false}>
        {content?.title ?? name}
      </Text>
    </View>
  );
}
