import type { ReactElement } from 'react';

import { ProfileSetup } from '@/components/account/ProfileSetup';
import { NotificationEffects } from '@/components/inbox/NotificationEffects';
import { OfflinePrefetch } from '@/components/offline/OfflinePrefetch';
import { AppStack } from '@/components/shell/AppStack';
import { DocumentSkeleton, ErrorState, Screen, showToast } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import { useDraftPublisher } from '@/hooks/drafts/useDraftPublisher';

function announceDraftDecision({ title }: { title: string }, isPublished: boolean): void {
  if (isPublished) showToast(`“${title}” is published`, 'success');
  else showToast(`“${title}” was not published. Open its draft to see why`, 'danger');
}

/** The signed-in screens. Profile setup stands in their place until the member has a profile. */
export function MemberRoutes(): ReactElement {
  const { data: user, isLoading, error, retry } = useLiveDocument('users', useMemberId());
  const { isRestored } = useDraftPublisher(announceDraftDecision);

  if (user && isRestored) {
    return (
      <>
        <AppStack />
        <NotificationEffects />
        <OfflinePrefetch />
      </>
    );
  }
  if (!user && !isLoading && !error) return <ProfileSetup />;
  return (
    <Screen header="none">
      {error ? <ErrorState message={error} onRetry={retry} /> : <DocumentSkeleton />}
    </Screen>
  );
}
