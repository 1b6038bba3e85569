import { useMemberId } from '@/contexts/MemberIdContext';
import { useBlockedMemberIds } from '@/hooks/people/useBlockedMemberIds';
import { useOwnFollow } from '@/hooks/people/useOwnFollow';
import type { User } from '@/shared/account/documents';
import { getProfileAccess, type ProfileAccess } from '@/shared/people/profileAccess';

export function useProfileAccess(user: User): ProfileAccess {
  const id = useMemberId();
  const hasBlocked = useBlockedMemberIds().has(user.id);
  const { data: follow } = useOwnFollow(user.id);
  return getProfileAccess(user, { id, hasBlocked, followStatus: follow?.status ?? null });
}
