import type { ReactElement } from 'react';

import { EditProfileScreen } from '@/components/account/profile/EditProfileScreen';
import { DocumentView } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import { useMemberCard } from '@/hooks/people/useMemberCard';
import { useIsOffline } from '@/hooks/useIsOffline';
import { REFUSALS } from '@/shared/refusals';

export default function EditProfileRoute(): ReactElement {
  const memberId = useMemberId();
  const { user } = useMemberCard(memberId);
  const document = useLiveDocument('profiles', memberId);
  const isOffline = useIsOffline();
  // The form keeps its first values, so a stale saved copy would overwrite an edit made on another device.
  const isStale = !document.isSynced && !isOffline && !document.error;
  return (
    <DocumentView
      document={isStale ? { ...document, data: null, isLoading: true } : document}
      screenTitle="Edit profile"
      notFound={{ title: 'No profile', message: REFUSALS.notFound }}
    >
      {(profile) => user && <EditProfileScreen user={user} profile={profile} />}
    </DocumentView>
  );
}
