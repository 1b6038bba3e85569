import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CommandButton } from '@/components/commands/CommandButton';
import { MemberAvatar } from '@/components/people/MemberAvatar';
import { Card, Icon, RouteLine, showToast, Tag, Text, Touchable } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useCommand } from '@/hooks/commands/useCommand';
import { useLiveList } from '@/hooks/data/useLiveList';
import { useMemberCard } from '@/hooks/people/useMemberCard';
import { formatShortDay } from '@/shared/calendar/format';
import type { ItemRequest } from '@/shared/listings/documents';
import { formatRating } from '@/shared/people/formatRating';
import type { Trip } from '@/shared/trips/documents';
import { buildRequestInvitationsQuery } from '@/shared/trips/queries';
import { formatWeight, getRemainingGrams } from '@/shared/trips/weight';

interface TripMatchProps {
  trip: Trip;
  request: ItemRequest;
}

function InviteButton({ trip, request }: TripMatchProps): ReactElement {
  const { name } = useMemberCard(trip.travelerId);
  const invitations = useLiveList(buildRequestInvitationsQuery(request.buyerId, request.id));
  const command = useCommand('inviteTraveler');

  async function inviteTraveler(): Promise<void> {
    if (await command.run({ requestId: request.id, tripId: trip.id }))
      showToast(`We asked ${name} for an offer`, 'success');
  }

  if (invitations.items.some(({ tripId }) => tripId === trip.id))
    return <Tag label="Invited" tone="success" icon="checkmark" />;
  return (
    <CommandButton
      label="Invite to offer"
      accessibilityLabel={`Invite to offer: ${name}`}
      variant="secondary"
      isCompact
      command={command}
      onPress={() => void inviteTraveler()}
    />
  );
}

/** A trip that matches `request`. The request's buyer can invite its traveler. */
export function TripMatchCard({ trip, request }: TripMatchProps): ReactElement {
  const memberId = useMemberId();
  const { user, name } = useMemberCard(trip.travelerId);
  return (
    <Card>
      <Touchable
        role="link"
        onPress={() => router.push(`/trips/${trip.id}`)}
        className="flex-row items-center gap-3"
      >
        <MemberAvatar memberId={trip.travelerId} />
        <View className="flex-1 gap-0.5">
          <Text variant="bodyStrong">{memberId === trip.travelerId ? 'Your trip' : name}</Text>
          <Text variant="small">
            Arrives {formatShortDay(trip.arriveAt)} · {formatWeight(getRemainingGrams(trip))} free
          </Text>
          <RouteLine isCompact from={trip.fromCity} to={trip.toCity} />
          {user && (
            <Text variant="caption" tone="secondary">
              {formatRating(user)}
            </Text>
          )}
        </View>
        <Icon name="chevron-forward" size={16} tone="quiet" />
      </Touchable>
      {memberId === request.buyerId && <InviteButton trip={trip} request={request} />}
    </Card>
  );
}
