import type { ReactElement } from 'react';

import { EditProfileScreen } from '@/components/account/profile/EditProfileScreen';
import { DocumentView } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import { useMemberCard } from '@/hooks/people/useMemberCard';
import { REFUSALS } from '@/shared/refusals';

export default function EditProfileRoute(): ReactElement {
  const memberId = useMemberId();
  const { user } = useMemberCard(memberId);
  const document = useLiveDocument('profiles', memberId);
  return (
    <DocumentView
      document={document}
      screenTitle="Edit profile"
      notFound={{ title: 'No profile', message: REFUSALS.notFound }}
    >
      {(profile) => user && <EditProfileScreen user={user} profile={profile} />}
    </DocumentView>
  );
}
