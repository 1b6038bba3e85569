import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FollowCountsRow } from '@/components/people/profile/FollowCountsRow';
import { RetryNotice, Tag, Text } from '@/components/ui';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';

/** The part of a profile that depends on its visibility. Mount it only for a viewer who may read it. */
export function MemberAbout({ memberId }: { memberId: string }): ReactElement {
  const { data: profile, error, retry } = useLiveDocument('profiles', memberId);
  const { bio = '', interests = [] } = profile ?? {};
  return (
    <View className="gap-3">
      <FollowCountsRow memberId={memberId} />
      {error !== null && <RetryNotice message={error} onRetry={retry} />}
      {bio !== '' && <Text>{bio}</Text>}
      {interests.length > 0 && (
        <View role="group" aria-label="Interests" className="flex-row flex-wrap gap-2">
          {interests.map((interest) => (
            <Tag key={interest} label={interest} tone="info" />
          ))}
        </View>
      )}
    </View>
  );
}
