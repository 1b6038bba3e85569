import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import type { User } from '@/shared/account/documents';

interface MemberCard {
  user: User | null;
  /** Always displayable, also while loading and after the account has been deleted. */
  name: string;
}

/** Other documents store only a member's id, so that a rename or a deletion shows everywhere at once. */
export function useMemberCard(memberId: string | null): MemberCard {
  const { data: user, isLoading, error } = useLiveDocument('users', memberId);
  const isLoaded = memberId !== null && !isLoading && !error;
  return { user, name: user?.displayName ?? (isLoaded ? 'Former member' : 'Member') };
}
