import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders } from '@/components/shell/AppProviders';
import type { AppDependencies } from '@/contexts/DependenciesContext';

const routes = require.context('../../app', true, /\.tsx$/);

/** The whole app. An entry point mounts it after `connectFirebase`. */
export function AppShell({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  return (
    <AppProviders dependencies={dependencies}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
