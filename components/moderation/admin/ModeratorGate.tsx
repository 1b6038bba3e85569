import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { DocumentSkeleton, EmptyState, ErrorState, Screen } from '@/components/ui';
import { useModeratorAccess } from '@/hooks/moderation/useModeratorAccess';

/** Renders `children` for a moderator. It closes as soon as the role is removed or the account is suspended. */
export function ModeratorGate({ children }: { children: ReactElement }): ReactElement {
  const { status, retry } = useModeratorAccess();
  if (status === 'granted') return children;
  return (
    <Screen title="Admin">
      {status === 'checking' && <DocumentSkeleton />}
      {status === 'failed' && (
        <ErrorState message="We could not confirm that you are a moderator." onRetry={retry} />
      )}
      {status === 'denied' && (
        <EmptyState
          icon="shield-outline"
          title="For moderators only"
          message="To reach a moderator, use Report on a member, a listing or a deal."
          action={{ label: 'Go to Explore', onPress: () => router.replace('/') }}
        />
      )}
    </Screen>
  );
}
