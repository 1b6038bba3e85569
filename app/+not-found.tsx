import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, Screen } from '@/components/ui';

export default function NotFoundRoute(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        title="This page does not exist"
        message="The link may be mistyped or out of date."
        action={{ label: 'Go to Explore', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
