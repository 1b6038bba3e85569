import type { ComponentProps, ReactElement } from 'react';

import { Avatar } from '@/components/ui';
import { useMemberCard } from '@/hooks/people/useMemberCard';
import { usePhotoSource } from '@/hooks/photos/usePhotoSource';

interface MemberAvatarProps extends Pick<ComponentProps<typeof Avatar>, 'size'> {
  memberId: string;
}

export function MemberAvatar({ memberId, size }: MemberAvatarProps): ReactElement {
  const { user, name } = useMemberCard(memberId);
  return <Avatar name={name} size={size} source={usePhotoSource(user?.avatarUrl ?? null, 'thumbnail')} />;
}
