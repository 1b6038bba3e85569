import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { MemberAvatar } from '@/components/people/MemberAvatar';
import { Card, ListStatus, Section, SegmentedControl, Stars, Text } from '@/components/ui';
import { useLiveList } from '@/hooks/data/useLiveList';
import { useMemberCard } from '@/hooks/people/useMemberCard';
import { useListPreview } from '@/hooks/data/useListPreview';
import { formatDate } from '@/shared/calendar/format';
import type { DealRole, Rating } from '@/shared/deals/documents';
import { buildLatestRatingQuery, buildRoleRatingsQuery } from '@/shared/people/queries';

const ROLE_SEGMENTS = [
  { value: 'traveler', label: 'As traveler' },
  { value: 'buyer', label: 'As buyer' },
] as const;

function RatingCard({ rating }: { rating: Rating }): ReactElement {
  const { name } = useMemberCard(rating.fromId);
  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <MemberAvatar memberId={rating.fromId} size="small" />
        <View className="flex-1">
          <Text variant="label">{name}</Text>
          <Text variant="caption" tone="secondary">
            {formatDate(rating.createdAt)}
          </Text>
        </View>
        <Stars value={rating.stars} />
      </View>
      {rating.text !== '' && <Text variant="small">{rating.text}</Text>}
    </Card>
  );
}

/** Opens on the role in which the member was last rated. */
export function MemberReviews({ memberId }: { memberId: string }): ReactElement {
  const [latestRating] = useLiveList(buildLatestRatingQuery(memberId)).items;
  const [selectedRole, setSelectedRole] = useState<DealRole>();
  const role = selectedRole ?? latestRating?.toRole ?? 'traveler';
  const ratings = useListPreview(useLiveList(buildRoleRatingsQuery(memberId, role)));
  return (
    <Section title="Reviews">
      <SegmentedControl label="Reviews" segments={ROLE_SEGMENTS} value={role} onChange={setSelectedRole} />
      {ratings.items.map((rating) => (
        <RatingCard key={rating.id} rating={rating} />
      ))}
      <ListStatus list={ratings} empty={<Text tone="secondary">No reviews as a {role} yet.</Text>} />
    </Section>
  );
}
