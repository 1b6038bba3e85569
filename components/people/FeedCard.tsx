import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MemberAvatar } from '@/components/people/MemberAvatar';
import { OfferCard } from '@/components/trips/OfferCard';
import { TripCard } from '@/components/trips/TripCard';
import { RetryNotice, Skeleton, SkeletonGroup, Text, Touchable } from '@/components/ui';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import { useMemberCard } from '@/hooks/people/useMemberCard';
import { useNow } from '@/hooks/useNow';
import { formatAge } from '@/shared/calendar/format';
import type { FeedEntry } from '@/shared/people/documents';
import { isFeedItemVisible, isOffer } from '@/shared/people/feedItem';

const ENTRY_LABELS = { trips: 'New trip', offers: 'New item for sale' };

/** Reads its item live, so an edit or a removal shows before the trigger has reached this feed. */
export function FeedCard({ entry }: { entry: FeedEntry }): ReactElement | null {
  const { data: item, isLoading, error, retry } = useLiveDocument(entry.itemCollection, entry.itemId);
  const { name } = useMemberCard(entry.authorId);
  const now = useNow();
  if (!isLoading && !error && !isFeedItemVisible(item)) return null;

  function renderItem(): ReactElement {
    if (item) return isOffer(item) ? <OfferCard offer={item} /> : <TripCard trip={item} />;
    if (error) return <RetryNotice message={error} onRetry={retry} />;
    return (
      <SkeletonGroup>
        <Skeleton className="h-28 rounded-md" />
      </SkeletonGroup>
    );
  }

  return (
    <View className="gap-1">
      <Touchable
        role="link"
        onPress={() => router.push(`/people/${entry.authorId}`)}
        className="min-h-touch flex-row items-center gap-2"
      >
        <MemberAvatar memberId={entry.authorId} size="small" />
        <View className="flex-1">
          <Text variant="label">{name}</Text>
          <Text variant="caption" tone="secondary">
            {ENTRY_LABELS[entry.itemCollection]} · {formatAge(entry.createdAt, now)}
          </Text>
        </View>
      </Touchable>
      {renderItem()}
    </View>
  );
}
