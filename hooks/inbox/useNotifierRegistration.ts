import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { notifierStore } from '@/services/inbox/notifierStore';

/** Keeps the signed-in member registered with the Notifier, when the entry point hands one in. */
export function useNotifierRegistration(): void {
  const memberId = useMemberId();
  const { notifier } = useDependencies();
  const pathname = usePathname();
  const isAppActive = useIsAppActive();
  const visibleLink = useRef<string | null>(null);

  useEffect(() => {
    visibleLink.current = isAppActive ? pathname : null;
  }, [isAppActive, pathname]);

  useEffect(() => {
    if (!notifier) return undefined;
    // After a failed registration the member still has the inbox and the badges.
    const pendingRegistration = notifier
      .register(memberId, {
        openLink: (link) => router.navigate(link),
        isLinkVisible: (link) => link === visibleLink.current,
      })
      .catch(() => null);
    void pendingRegistration.then((registration) => notifierStore.setState({ registration }));
    return () => void pendingRegistration.then((registration) => registration?.unregister());
  }, [notifier, memberId]);
}
