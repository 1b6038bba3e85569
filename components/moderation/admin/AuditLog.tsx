import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ViewCaseButton } from '@/components/moderation/admin/ViewCaseButton';
import { Card, EmptyState, PagedList, Tag, Text } from '@/components/ui';
import { useLiveList } from '@/hooks/data/useLiveList';
import { useMemberCard } from '@/hooks/people/useMemberCard';
import { formatDateTime } from '@/shared/calendar/format';
import { AUDIT_ACTION_LABELS } from '@/shared/moderation/auditActions';
import type { AuditEntry } from '@/shared/moderation/documents';
import { buildAuditLogQuery } from '@/shared/moderation/queries';

function MemberTag({ memberId }: { memberId: string }): ReactElement {
  return <Tag icon="person-outline" label={useMemberCard(memberId).name} />;
}

function AuditEntryCard({ entry }: { entry: AuditEntry }): ReactElement {
  const moderator = useMemberCard(entry.moderatorId);
  const [collection = '', id = ''] = entry.subjectPath.split('/');
  return (
    <Card>
      <View className="gap-0.5">
        <Text variant="bodyStrong">{AUDIT_ACTION_LABELS[entry.action]}</Text>
        <Text variant="caption" tone="secondary">
          {entry.moderatorId ? moderator.name : 'The operator'} · {formatDateTime(entry.createdAt)}
        </Text>
      </View>
      {entry.summary ? (
        <Text variant="small" tone="secondary">
          {entry.summary}
        </Text>
      ) : null}
      {entry.reason ? <Text selectable>{entry.reason}</Text> : null}
      {entry.memberIds.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {entry.memberIds.map((memberId) => (
            <MemberTag key={memberId} memberId={memberId} />
          ))}
        </View>
      )}
      <ViewCaseButton collection={collection} id={id} />
    </Card>
  );
}

export function AuditLog(): ReactElement {
  return (
    <PagedList
      list={useLiveList(buildAuditLogQuery())}
      getKey={({ id }) => id}
      renderItem={(entry) => <AuditEntryCard entry={entry} />}
      empty={
        <EmptyState
          icon="reader-outline"
          title="Nothing logged yet"
          message="Every decision is recorded here with its reason."
        />
      }
    />
  );
}
