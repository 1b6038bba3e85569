import { router } from 'expo-router';
import { useEffect } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useMemberId } from '@/contexts/MemberIdContext';
import { notifierStore } from '@/services/inbox/notifierStore';

/** Keeps the signed-in member registered with the Notifier, when the entry point hands one in. */
export function useNotifierRegistration(): void {
  const memberId = useMemberId();
  const { notifier } = useDependencies();

  useEffect(() => {
    if (!notifier) return undefined;
    // After a failed registration the member still has the inbox and the badges.
    const pendingRegistration = notifier
      .register(memberId, (link) => router.navigate(link))
      .catch(() => null);
    void pendingRegistration.then((registration) => notifierStore.setState({ registration }));
    return () => void pendingRegistration.then((registration) => registration?.unregister());
  }, [notifier, memberId]);
}
