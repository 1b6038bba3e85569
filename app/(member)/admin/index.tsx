import { router, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { AuditLog } from '@/components/moderation/admin/AuditLog';
import { DisputeQueue } from '@/components/moderation/admin/DisputeQueue';
import { ReportQueue } from '@/components/moderation/admin/ReportQueue';
import { SuspendedMembers } from '@/components/moderation/admin/SuspendedMembers';
import { Books } from '@/components/money/admin/Books';
import { MoneyInQueue } from '@/components/money/admin/MoneyInQueue';
import { MoneyOutQueue } from '@/components/money/admin/MoneyOutQueue';
import { Screen, SegmentedControl } from '@/components/ui';
import { type AdminSegmentName, useAdminSegments } from '@/hooks/moderation/useAdminSegments';

const SEGMENT_CONTENTS: Record<AdminSegmentName, ComponentType> = {
  reports: ReportQueue,
  disputes: DisputeQueue,
  moneyIn: MoneyInQueue,
  moneyOut: MoneyOutQueue,
  books: Books,
  suspended: SuspendedMembers,
  log: AuditLog,
};

export default function AdminRoute(): ReactElement {
  const { segment } = useLocalSearchParams<{ segment?: string }>();
  const segments = useAdminSegments();
  const segmentName = segments.find(({ value }) => value === segment)?.value ?? 'reports';
  const SegmentContent = SEGMENT_CONTENTS[segmentName];
  return (
    <Screen title="Admin" body="fixed">
      <SegmentedControl
        label="Admin sections"
        segments={segments}
        value={segmentName}
        onChange={(value) => router.setParams({ segment: value })}
        className="mx-4 my-2"
      />
      <SegmentContent />
    </Screen>
  );
}
