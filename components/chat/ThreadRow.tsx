import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MemberMessage } from '@/components/chat/MemberMessage';
import { TermCard } from '@/components/deals/TermCard';
import { Text } from '@/components/ui';
import { formatTime } from '@/shared/calendar/format';
import type { ChatRow } from '@/shared/chat/rows';
import type { Deal } from '@/shared/deals/documents';

function DaySeparator({ label }: { label: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-4 pb-3 pt-1">
      <View className="h-px flex-1 bg-line" />
      <Text variant="captionStrong" tone="quiet">
        {label}
      </Text>
      <View className="h-px flex-1 bg-line" />
    </View>
  );
}

function EventLine({ text, createdAt }: { text: string; createdAt: number }): ReactElement {
  return (
    <View className="items-center px-6 pb-3">
      <View className="rounded-md bg-accent-wash px-3 py-1.5">
        <Text variant="captionStrong" tone="accent" className="text-center">
          {text} · {formatTime(createdAt)}
        </Text>
      </View>
    </View>
  );
}

export function ThreadRow({ row, deal }: { row: ChatRow; deal: Deal | null }): ReactElement {
  if (row.type === 'day') return <DaySeparator label={row.label} />;
  const { message } = row;
  if (message.kind === 'event') return <EventLine text={message.text} createdAt={message.createdAt} />;
  if (message.kind === 'proposal') {
    return (
      <View className="px-4 pb-3">{deal && <TermCard deal={deal} proposalId={message.proposalId} />}</View>
    );
  }
  return <MemberMessage row={row} content={message} />;
}
