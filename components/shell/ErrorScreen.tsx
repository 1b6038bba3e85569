import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, Screen } from '@/components/ui';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  function openHome(): void {
    router.replace('/');
    void retry();
  }

  return (
    <Screen header="none">
      <EmptyState
        icon="warning-outline"
        title="Something went wrong"
        message="This screen could not be shown. Your deals and your money are not affected."
        action={{ label: 'Try again', onPress: () => void retry() }}
        secondaryAction={{ label: 'Go to Explore', onPress: openHome }}
      />
    </Screen>
  );
}
