import { useEffect } from 'react';

import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import { signOutDeletedMember } from '@/services/account/currentUser';

/**
 * Signs out once the account is deleted. It follows the server's record rather than the command's reply,
 * so it also works after a lost reply and on the member's other devices.
 */
export function useSignOutOnDeletion(onSignedOut: () => void): { isPending: boolean } {
  const { data: deletion, isLoading } = useLiveDocument('accountDeletions', useMemberId());
  const isDeleted = deletion !== null;

  useEffect(() => {
    if (isDeleted) void signOutDeletedMember().then(onSignedOut);
  }, [isDeleted, onSignedOut]);

  return { isPending: isLoading || isDeleted };
}
