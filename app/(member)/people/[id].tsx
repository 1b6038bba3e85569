import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MemberProfileScreen } from '@/components/people/profile/MemberProfileScreen';
import { DocumentView } from '@/components/ui';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';

export default function MemberProfileRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const document = useLiveDocument('users', id);
  return (
    <DocumentView
      document={document}
      screenTitle="Member"
      notFound={{ title: 'Member not found', message: 'They have left Valisa, or the link is wrong.' }}
    >
      {(user) => <MemberProfileScreen key={user.id} user={user} />}
    </DocumentView>
  );
}
