import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { type AppDependencies, DependenciesContext } from '@/contexts/DependenciesContext';
import { MemberIdContext } from '@/contexts/MemberIdContext';
import { useSession } from '@/hooks/useSession';

const routes = require.context('../../app', true, /\.tsx$/);

/** The whole app. An entry point mounts it after `connectFirebase`. */
export function AppShell({ dependencies }: { dependencies: AppDependencies }): ReactElement | null {
  const memberId = useSession();
  if (memberId === undefined) return null;
  return (
    <DependenciesContext value={dependencies}>
      <MemberIdContext value={memberId}>
        <ExpoRoot context={routes} />
      </MemberIdContext>
    </DependenciesContext>
  );
}
