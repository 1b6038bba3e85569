import type { ReactElement } from 'react';

import { NewProfileScreen } from '@/components/account/profile/NewProfileScreen';
import { DocumentSkeleton, Screen, showToast } from '@/components/ui';
import { useSignOutOnDeletion } from '@/hooks/account/useSignOutOnDeletion';

function showDeletionToast(): void {
  showToast('Your account is deleted', 'success');
}

/** Shown for a sign-in without a profile, which belongs to a new account or to one that was just deleted. */
export function ProfileSetup(): ReactElement {
  const { isPending } = useSignOutOnDeletion(showDeletionToast);
  if (!isPending) return <NewProfileScreen />;
  return (
    <Screen header="none">
      <DocumentSkeleton />
    </Screen>
  );
}
