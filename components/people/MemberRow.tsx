import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MemberAvatar } from '@/components/people/MemberAvatar';
import { ListRow } from '@/components/ui';
import { useMemberCard } from '@/hooks/people/useMemberCard';
import { formatRating } from '@/shared/people/formatRating';
import { getCountryName } from '@/shared/places/countries';

interface MemberRowProps {
  memberId: string;
  /** Shown before the rating, in place of the member's country. */
  caption?: string;
}

/** A member's avatar, name and rating. It opens their profile. */
export function MemberRow({ memberId, caption }: MemberRowProps): ReactElement {
  const { user, name } = useMemberCard(memberId);
  return (
    <ListRow
      title={name}
      subtitle={user ? `${caption ?? getCountryName(user.country)} · ${formatRating(user)}` : caption}
      leading={<MemberAvatar memberId={memberId} />}
      onPress={user ? () => router.push(`/people/${memberId}`) : undefined}
    />
  );
}
