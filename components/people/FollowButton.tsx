import type { ReactElement } from 'react';

import { MemberCommandButton, type MemberCommandButtonProps } from '@/components/people/MemberCommandButton';
import { MemberConfirmButton } from '@/components/people/MemberConfirmButton';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useMemberCard } from '@/hooks/people/useMemberCard';
import { useOwnFollow } from '@/hooks/people/useOwnFollow';

type FollowButtonProps = Pick<MemberCommandButtonProps, 'memberId' | 'isCompact' | 'className'>;

export function FollowButton(props: FollowButtonProps): ReactElement | null {
  const viewerId = useMemberId();
  const { user, name } = useMemberCard(props.memberId);
  const { data: follow, isLoading } = useOwnFollow(props.memberId);
  if (!user || user.id === viewerId) return null;
  const needsApproval = user.visibility === 'followers';

  if (follow?.status === 'approved') {
    const confirmation = {
      title: `Unfollow ${name}?`,
      message: needsApproval
        ? 'You will need their approval to follow them again.'
        : 'Their trips and offers will leave your feed.',
      confirmLabel: 'Unfollow',
    };
    return (
      <MemberConfirmButton
        {...props}
        commandName="unfollowMember"
        label="Following"
        variant="secondary"
        confirmation={confirmation}
      />
    );
  }
  if (follow && needsApproval) {
    const confirmation = {
      title: 'Withdraw your request?',
      message: `${name} has not answered yet. You can ask again later.`,
      confirmLabel: 'Withdraw',
    };
    return (
      <MemberConfirmButton
        {...props}
        commandName="unfollowMember"
        label="Requested"
        variant="secondary"
        confirmation={confirmation}
      />
    );
  }
  return <MemberCommandButton {...props} commandName="followMember" label="Follow" isDisabled={isLoading} />;
}
