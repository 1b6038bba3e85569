import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppProviders } from '@/components/shell/AppProviders';
import type { AppDependencies } from '@/contexts/DependenciesContext';

const routes = require.context('../../app', true, /\.tsx$/);

// UiProvider hides the splash screen once the fonts have loaded.
void SplashScreen.preventAutoHideAsync();

/** The whole app. An entry point mounts it after `connectFirebase`. */
export function AppShell({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  return (
    <AppProviders dependencies={dependencies}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
