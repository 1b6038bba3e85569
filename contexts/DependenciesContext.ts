import { type ComponentType, createContext, use } from 'react';

import type { AppSettings } from '@/config/settings';
import type { AppleSignIn } from '@/services/account/appleSignIn';
import type { Notifier } from '@/shared/inbox/notifier';

/** The parts that an entry point hands to the shell. */
export interface AppDependencies {
  settings: AppSettings;
  appleSignIn: AppleSignIn;
  notifier?: Pick<Notifier, 'register'>;
  /** Rendered at the end of the Welcome screen. */
  WelcomeFooter?: ComponentType;
}

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies() was called outside AppShell');
  return dependencies;
}
