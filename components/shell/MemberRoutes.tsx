import type { ReactElement } from 'react';

import { ProfileSetup } from '@/components/account/ProfileSetup';
import { AppStack } from '@/components/shell/AppStack';
import { DocumentSkeleton, ErrorState, Screen } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';

/** The signed-in screens. Profile setup stands in their place until the member has a profile. */
export function MemberRoutes(): ReactElement {
  const { data: user, isLoading, error, retry } = useLiveDocument('users', useMemberId());
  if (user) return <AppStack />;
  if (!isLoading && !error) return <ProfileSetup />;
  return (
    <Screen header="none">
      {error ? <ErrorState message={error} onRetry={retry} /> : <DocumentSkeleton />}
    </Screen>
  );
}
