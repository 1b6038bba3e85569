import type { ReactElement, ReactNode } from 'react';

import { type AppDependencies, DependenciesContext } from '@/contexts/DependenciesContext';
import { MemberIdContext } from '@/contexts/MemberIdContext';
import { useSession } from '@/hooks/useSession';

interface AppProvidersProps {
  dependencies: AppDependencies;
  children: ReactNode;
}

/** Provides the dependencies and the member id. Renders nothing until the stored sign-in has been read. */
export function AppProviders({ dependencies, children }: AppProvidersProps): ReactElement | null {
  const memberId = useSession();
  if (memberId === undefined) return null;
  return (
    <DependenciesContext value={dependencies}>
      <MemberIdContext value={memberId}>{children}</MemberIdContext>
    </DependenciesContext>
  );
}
