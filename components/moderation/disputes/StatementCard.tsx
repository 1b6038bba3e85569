import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MemberLine } from '@/components/moderation/MemberLine';
import { PrivatePhotoThumbnail } from '@/components/photos/PrivatePhotoThumbnail';
import { Card, Text } from '@/components/ui';
import type { Dispute, DisputeStatement } from '@/shared/moderation/documents';

interface StatementCardProps {
  dispute: Dispute;
  statement: Omit<DisputeStatement, 'id' | 'disputeId'>;
}

export function StatementCard({ dispute, statement }: StatementCardProps): ReactElement {
  const { ownerId, text, photoIds, createdAt } = statement;
  return (
    <Card>
      <MemberLine
        memberId={ownerId}
        caption={ownerId === dispute.buyerId ? 'Buyer' : 'Traveler'}
        createdAt={createdAt}
      />
      <Text selectable>{text}</Text>
      {photoIds.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {photoIds.map((photoId, index) => (
            <PrivatePhotoThumbnail key={photoId} photoId={photoId} label={`Photo ${index + 1}`} />
          ))}
        </View>
      )}
    </Card>
  );
}
