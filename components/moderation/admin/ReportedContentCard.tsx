import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PhotoPager } from '@/components/listings/detail/PhotoPager';
import { CaseHeading } from '@/components/moderation/admin/CaseHeading';
import { Button, Card, Text } from '@/components/ui';
import { getListingPath } from '@/shared/listings/listing';
import type { ReportCase } from '@/shared/moderation/documents';
import { isListingTarget } from '@/shared/moderation/reports';

/** The target as it was at the first report. */
export function ReportedContentCard({ reportCase }: { reportCase: ReportCase }): ReactElement {
  const { targetType, targetId, content, status } = reportCase;
  return (
    <Card>
      <CaseHeading reportCase={reportCase} />
      {content?.description ? <Text selectable>{content.description}</Text> : null}
      {content && content.photoIds.length > 0 && (
        <View className="overflow-hidden rounded-sm">
          <PhotoPager photoIds={content.photoIds} />
        </View>
      )}
      {status === 'open' && isListingTarget(targetType) && (
        <Button
          label="See the listing as it is now"
          variant="secondary"
          isCompact
          onPress={() => router.push(`/${getListingPath({ kind: targetType, id: targetId })}`)}
        />
      )}
    </Card>
  );
}
