import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DeliveryFailure } from '@/components/chat/DeliveryFailure';
import { PrivatePhotoThumbnail } from '@/components/photos/PrivatePhotoThumbnail';
import { joinClasses, Text } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useMemberCard } from '@/hooks/people/useMemberCard';
import { formatTime } from '@/shared/calendar/format';
import type { MemberContent } from '@/shared/chat/documents';
import { hasDeliveryFailed } from '@/shared/chat/outboxEntry';
import type { MessageRow } from '@/shared/chat/rows';

function MessageStatus({ row }: { row: MessageRow }): ReactElement | null {
  const { message, outboxEntry, isLastInGroup } = row;
  if (outboxEntry && hasDeliveryFailed(outboxEntry)) {
    return <DeliveryFailure key={outboxEntry.id} entry={outboxEntry} />;
  }
  if (!isLastInGroup) return null;
  return (
    <Text variant="caption" tone="quiet" className="px-1">
      {outboxEntry?.delivery.status === 'sending' ? 'Sending…' : formatTime(message.createdAt)}
    </Text>
  );
}

/** A text or a photo, on its sender's side of the thread. */
export function MemberMessage({ row, content }: { row: MessageRow; content: MemberContent }): ReactElement {
  const { senderId } = row.message;
  const isOwn = senderId === useMemberId();
  const { name } = useMemberCard(senderId);

  return (
    <View
      className={joinClasses(
        'gap-1 px-4',
        isOwn ? 'items-end' : 'items-start',
        row.isLastInGroup ? 'pb-3' : 'pb-1',
      )}
    >
      {content.kind === 'photo' ? (
        <View>
          <PrivatePhotoThumbnail
            key={content.photoId}
            photoId={content.photoId}
            label={isOwn ? 'Your photo' : `Photo from ${name}`}
            className="h-56 w-56 rounded-md"
          />
        </View>
      ) : (
        <View
          accessible
          role="group"
          aria-label={`${isOwn ? 'You' : name}: ${content.text}`}
          className={joinClasses(
            'max-w-[85%] rounded-md px-3.5 py-2',
            isOwn ? 'bg-accent' : 'bg-fill',
            row.isLastInGroup && (isOwn ? 'rounded-br-xs' : 'rounded-bl-xs'),
          )}
        >
          <Text selectable tone={isOwn ? 'page' : 'ink'}>
            {content.text}
          </Text>
        </View>
      )}
      <MessageStatus row={row} />
    </View>
  );
}
